import { Dimensions } from 'react-native';

interface FiberNode {
  return: FiberNode | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** How far above a DOM element its `Text` or `TextInput` can be in React's tree. */
const MAX_FIBER_DEPTH = 6;

/** The limit that the app gave this text, which react-native-web does not pass to the DOM. */
function findMaxScale(element: HTMLElement): number | undefined {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: FiberNode | null = entry?.[1] ?? null;
  for (let depth = 0; fiber && depth < MAX_FIBER_DEPTH; depth++) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return undefined;
}

function scaleNewText(fontScale: number): void {
  const selector = ':is(input, textarea, [dir], [dir] > span):not([data-is-scaled])';
  const sizes = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontSize,
      lineHeight,
      scale: Math.min(fontScale, findMaxScale(element) ?? 1),
    };
  });
  for (const { element, fontSize, lineHeight, scale } of sizes) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (element.tagName !== 'SPAN')
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Imitates the phone's text size setting, which browsers do not have. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
