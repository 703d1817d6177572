/** The hidden frame from which a browser prints a report. */
export const PRINT_FRAME_ID = 'report';

export const removePrintFrame = (): void => document.getElementById(PRINT_FRAME_ID)?.remove();
