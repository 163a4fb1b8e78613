const HEADER_CLEARANCE = 130;

/** Scrolls until the visible element with exactly this text is just below the screen's header. */
export function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate((element, clearance) => {
      element.style.scrollMarginTop = `${clearance}px`;
      element.scrollIntoView();
    }, HEADER_CLEARANCE);
}
