import { Dimensions } from 'react-native';

/**
 * Emulates a phone's text size setting. react-native-web always reports a font scale of 1 and never scales text, so
 * this overrides the reported value and enlarges each text element as it is mounted.
 */
export function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.body.querySelectorAll('*')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const maxFontScale = findMaxFontScale(element);
      if (maxFontScale) scaleText(element, Math.min(fontScale, maxFontScale));
    }
  }).observe(document.body, { childList: true, subtree: true });
}

/** Returns the `maxFontSizeMultiplier` of the Text or TextInput that rendered `element`. It is not in the DOM. */
function findMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return undefined;
}

function scaleText(element, scale) {
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
}
