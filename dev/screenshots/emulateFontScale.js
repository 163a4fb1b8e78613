/** Runs in the page, so it can use nothing from this module's scope. */
function observeTextElements(fontScale) {
  // react-native-web gives the outermost element of each Text a dir attribute.
  const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";
  const scaledFontSizes = new WeakMap();

  // These two props never reach the DOM, so they are read from React's fiber of the component.
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleElement({ element, fontSize, lineHeight }) {
    const multiplier = getMultiplier(element);
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    if (lineHeight !== "normal") {
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
    scaledFontSizes.set(element, element.style.fontSize);
  }

  function scaleNewElements() {
    // All sizes are read before any is written, or a nested element would inherit a scaled size.
    [...document.querySelectorAll(TEXT_SELECTOR)]
      .filter((element) => scaledFontSizes.get(element) !== element.style.fontSize)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      })
      .forEach(scaleElement);
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

/** Multiplies the size of page's text by fontScale, as a phone's text size setting does. */
export async function emulateFontScale(page, fontScale) {
  if (fontScale !== 1) {
    await page.addInitScript(observeTextElements, fontScale);
  }
}
