/** Scrolls the list under the middle of the smallest screen. */
export async function scrollBy(page, distance) {
  await page.mouse.move(8, 320);
  await page.mouse.wheel(0, distance);
}
