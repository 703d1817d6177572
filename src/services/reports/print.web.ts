import type { Printable } from './print';
import { PRINT_FRAME_ID, removePrintFrame } from './printFrame';

export const PDF_DELIVERY = 'print';

/**
 * expo-print would print the app itself, so the report is printed from a frame. Some browsers return from `print`
 * before the dialog has read the frame, so it stays until the next report takes its place.
 */
export async function sharePdf({ name, html }: Printable): Promise<void> {
  removePrintFrame();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: name,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error('The report could not be opened for printing');
  frame.contentWindow.print();
}
