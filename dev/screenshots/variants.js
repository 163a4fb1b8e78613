import { writeFile } from "node:fs/promises";
import path from "node:path";

/** The app is set to follow the system, so the emulated color scheme selects the theme. */
export const COLOR_SCHEMES = { navy: "dark", light: "light" };

const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 24, bottom: 0 };
const FRAME_INTERVAL_MS = 200;
const MAX_FRAME_COUNT = 7;

/** Returns the first frame that equals its predecessor, or the last one if the page keeps moving. */
async function takeStableScreenshot(page, maxFrameCount) {
  let previousFrame;
  for (let frameIndex = 0; frameIndex < maxFrameCount; frameIndex += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (previousFrame?.equals(frame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

/**
 * Applies the first variant (a theme and a size) to page. Returns `capture(name, { isAnimated })`,
 * which saves the page's current state in every variant. isAnimated skips the wait for a still page.
 */
export async function createCapture(page, { variants, outputDirectory }) {
  const session = await page.context().newCDPSession(page);

  async function applyVariant({ theme, viewport }) {
    const insets = viewport.height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS;
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: COLOR_SCHEMES[theme] });
  }

  await applyVariant(variants[0]);

  return async function capture(name, { isAnimated = false } = {}) {
    for (const variant of variants) {
      await applyVariant(variant);
      const image = await takeStableScreenshot(page, isAnimated ? 1 : MAX_FRAME_COUNT);
      await writeFile(path.join(outputDirectory, `${name}.${variant.name}.png`), image);
    }
    await applyVariant(variants[0]);
  };
}
