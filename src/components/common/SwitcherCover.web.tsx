// A browser's tab switcher cannot be covered. This twin keeps the native screens out of the launch bundle.
export const SwitcherCover = (): null => null;
