import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { logFailure } from '@/services/failureLog';

export interface OutgoingFile {
  /** What the receiver sees, with its extension. */
  name: string;
  mimeType: string;
  /** Text, bytes, or a temporary file that is already on the phone, which is taken over and deleted too. */
  content: string | Uint8Array<ArrayBuffer> | { uri: string };
}

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Deletes the app's copy, never the user's file. */
  release(): void;
}

/** Android's share call resolves while the receiving app may have yet to read the file. */
const RECEIVER_MS = 10 * 60_000;

const outbox = (): Directory => new Directory(Paths.cache, 'outgoing');
/** Where expo-document-picker puts its copies. */
const inbox = (): Directory => new Directory(Paths.cache, 'DocumentPicker');
/** Where expo-print puts a PDF before it is shared. */
const printed = (): Directory => new Directory(Paths.cache, 'Print');

function discard(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    // The next launch tries again, and the system empties the cache too.
    logFailure('deleting a temporary file', error);
  }
}

/** Hands a file to the share sheet, and deletes it afterwards. Neither phone tells whether the user cancelled. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const folder = new Directory(outbox(), String(Date.now()));
  let handedOver = false;
  try {
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, name);
    if (typeof content === 'object' && 'uri' in content) await new File(content.uri).move(file);
    else file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
    handedOver = true;
  } finally {
    if (handedOver && Platform.OS === 'android') setTimeout(() => discard(folder), RECEIVER_MS);
    else discard(folder);
  }
}

/** Lets the user choose a file of any name or type, and does not read it yet. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { size: file.size, bytes: () => file.bytes(), release: () => discard(file) };
}

/** Deletes what a killed app left behind. With `all`, also files that a receiver may still be about to read. */
export function clearTemporaryFiles({ all = false } = {}): void {
  discard(inbox());
  discard(printed());
  if (all) discard(outbox());
  for (const folder of outbox().exists ? outbox().list() : []) {
    if (Math.abs(Date.now() - Number(folder.name)) >= RECEIVER_MS) discard(folder);
  }
}
