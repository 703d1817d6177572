export interface SharedFile {
  name: string;
  mimeType?: string;
  uri: string;
  /** The content at the moment of sharing. */
  bytes: Buffer;
}

export const CACHE = 'file:///cache';

/** The phone's files, share sheet and file picker, as `native/files.ts` presents them to the app. */
export class MemoryDisk {
  /** By address, such as `file:///cache/Print/1.pdf`. */
  files = new Map<string, Buffer>();
  shared: SharedFile[] = [];
  /** The addresses that were written to, in order. */
  written: string[] = [];
  /** What the user chooses in the picker. With none, they cancel. */
  toPick: Uint8Array | undefined = undefined;
  /** The addresses whose text cannot be read. */
  unreadable = new Set<string>();
  full = false;
  canShare = true;
  /** The user closes the share sheet without choosing a receiver. */
  cancelsSharing = false;

  under(folder: string) {
    return [...this.files.keys()].filter((uri) => uri.startsWith(`${folder}/`));
  }
}
