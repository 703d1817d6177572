const DEFAULT_REM = 16;

/** Pixels ignore the browser's text size, so this gives CSS where React Native's types expect a number. */
export const scaledLength = (length: number, maxScale: number): number =>
  `min(${length / DEFAULT_REM}rem, ${length * maxScale}px)` as unknown as number;

export const useTextScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM;
