import type { Printable } from './print';

export const PDF_DELIVERY = 'print';

const FRAME_ID = 'report';

export const forgetReport = (): void => document.getElementById(FRAME_ID)?.remove();

/**
 * expo-print would print the app itself, so the report is printed from a frame. Some browsers return from `print`
 * before the dialog has read the frame, so it stays until the next report takes its place.
 */
export async function sharePdf({ name, html }: Printable): Promise<void> {
  forgetReport();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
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
