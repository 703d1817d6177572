import { Platform } from 'react-native';
import { create } from 'zustand';
import { afterPaint } from '@/services/device/paint';

/** A sheet or dialog whose screen is in front. */
interface OpenOverlay {
  id: string;
  close: () => void;
}

interface Overlays {
  /** Oldest first. Only the last is drawn. */
  open: OpenOverlay[];
  /** One that iOS is still taking away. It refuses to present the next one before that. */
  leaving?: OpenOverlay;
}

const useOverlays = create<Overlays>(() => ({ open: [] }));

function changeOpen(change: (open: OpenOverlay[]) => OpenOverlay[]): void {
  const { open, leaving } = useOverlays.getState();
  const next = change(open);
  const displaced = Platform.OS === 'ios' && open.at(-1) !== next.at(-1) ? open.at(-1) : undefined;
  useOverlays.setState({ open: next, leaving: leaving ?? displaced });
  if (displaced && !leaving) afterPaint(() => useOverlays.setState({ leaving: undefined }));
}

/** Puts an overlay in front of the others, and gives a way to take it out again. */
export function addOverlay(overlay: OpenOverlay): () => void {
  changeOpen((open) => [...open, overlay]);
  return () => changeOpen((open) => open.filter((other) => other !== overlay));
}

export const useIsDrawn = (id: string): boolean =>
  useOverlays(({ open, leaving }) => !leaving && open.at(-1)?.id === id);

/** Dismisses each as the user could. Call it before navigating, since a dialog's answer may itself navigate. */
export const closeOverlays = (): void => useOverlays.getState().open.forEach(({ close }) => close());
