import { printToFileAsync } from 'expo-print';
import type { Paper } from '@/reports/paper';
import { shareFile } from '@/services/device/files';

export interface Printable {
  /** Without an extension. */
  name: string;
  html: string;
  paper: Paper;
}

export const PDF_DELIVERY: 'share' | 'print' = 'share';

/** Android would otherwise enlarge the text by the user's font size, and pages would overflow. */
const TEXT_ZOOM = 100;

export async function sharePdf({ name, html, paper: { width, height } }: Printable): Promise<void> {
  const { uri } = await printToFileAsync({ html, width, height, textZoom: TEXT_ZOOM });
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content: { uri } });
}
