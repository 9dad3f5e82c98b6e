interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
}

/**
 * Runs in the page. Scales text as a phone does, including `allowFontScaling` and
 * `maxFontSizeMultiplier`, which react-native-web leaves out of the DOM.
 */
export function applyFontScale(fontScale: number): void {
  for (const element of Array.from(
    document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea'),
  )) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    let scale = fontScale;
    let fiber: Fiber | null | undefined = Reflect.get(element, fiberKey)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) scale = 1;
      scale = Math.min(scale, fiber.memoizedProps?.maxFontSizeMultiplier ?? scale);
    }
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }
}
