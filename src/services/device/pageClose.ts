/** A phone closes an app without asking. */
export const askBeforeClosing =
  (_shouldAsk: () => boolean): (() => void) =>
  () =>
    undefined;
