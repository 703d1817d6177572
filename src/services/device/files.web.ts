import { getDocumentAsync } from 'expo-document-picker';
import { removePrintFrame } from '@/services/reports/printFrame';
import type { OutgoingFile, PickedFile } from './files';

/** A browser may start the download some time after the click. */
const DOWNLOAD_MS = 60_000;

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const href =
    typeof content === 'object' && 'uri' in content
      ? content.uri
      : URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return undefined;
  const { file, uri } = asset;
  return {
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

/** A browser keeps only the last report, which a print dialog may still be about to read. */
export function clearTemporaryFiles({ all = false } = {}): void {
  if (all) removePrintFrame();
}
