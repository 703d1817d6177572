import { create } from 'zustand';

const TOAST_MS = 4_000;
const UNDO_MS = 10_000;

export interface Toast {
  text: string;
  undo?: () => void;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

/** Its time runs from here, so that an old Undo does not follow the user from screen to screen. */
export function showToast(text: string, undo?: () => void): void {
  const toast = { text, undo };
  useToast.setState({ toast });
  setTimeout(() => useToast.getState().toast === toast && hideToasts(), undo ? UNDO_MS : TOAST_MS);
}

export const hideToasts = (): void => useToast.setState({ toast: undefined });
