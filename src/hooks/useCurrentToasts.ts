import { useMemo } from 'react';
import { useDiary } from '@/stores/diary/diary';
import { isCurrent } from '@/stores/diary/undo';
import { useToasts, type Toast } from '@/stores/toast';

/** The messages to show, newest first: none that an Undo already says, and no Undo with nothing left to take back. */
export function useCurrentToasts(): Toast[] {
  const toasts = useToasts((state) => state.toasts);
  const view = useDiary((state) => (toasts.length > 0 ? state.view : undefined));
  return useMemo(() => {
    const current = toasts.filter((toast) => view && isCurrent(toast, view));
    return current.filter(
      (toast) => toast.undo ?? !current.some(({ undo, text }) => undo && text === toast.text),
    );
  }, [toasts, view]);
}
