import { create } from 'zustand';

export interface Toast {
  text: string;
  undo?: () => void;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

export const showToast = (text: string, undo?: () => void): void =>
  useToast.setState({ toast: { text, undo } });

export const hideToast = (): void => useToast.setState({ toast: undefined });
