import { create } from 'zustand';
import type { Change } from '@/domain/records/undo';

const TOAST_MS = 4_000;
const UNDO_MS = 10_000;

export interface Toast {
  id: number;
  /** What happened. */
  text: string;
  /** What it happened to, and what Undo takes back. */
  undo?: {
    subject: string;
    changes: readonly Change[]; /** For what is no record, such as a chip. */
    revert?: () => void;
  };
}

/** Newest first. */
export const useToasts = create<{ toasts: readonly Toast[]; shown: number }>(() => ({
  toasts: [],
  shown: 0,
}));

export const hideToast = (id: number): void =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));

/**
 * It takes the place of an earlier message, but never of an Undo. Its time runs from here, so that an old Undo does
 * not follow the user from screen to screen.
 */
export function showToast(text: string, undo?: Toast['undo']): void {
  const { toasts, shown } = useToasts.getState();
  const id = shown + 1;
  useToasts.setState({ toasts: [{ id, text, undo }, ...toasts.filter((toast) => toast.undo)], shown: id });
  setTimeout(() => hideToast(id), undo ? UNDO_MS : TOAST_MS);
}

export const hideToasts = (): void => useToasts.setState({ toasts: [] });
