/** A browser reads out `role="alert"` and `aria-live` by itself. */
export const announce = (_text: string): void => undefined;
