import { CACHE as mockCache } from '../memoryDisk';
import { phone as mockPhone } from '../phone';

jest.mock('expo-file-system', () => {
  const disk = () => mockPhone.storage.disk;

  class Entry {
    uri: string;
    constructor(...path: (string | Entry)[]) {
      this.uri = path.map((step) => (typeof step === 'string' ? step : step.uri)).join('/');
    }
    get name() {
      return this.uri.slice(this.uri.lastIndexOf('/') + 1);
    }
  }

  class File extends Entry {
    private get content() {
      const content = disk().files.get(this.uri);
      if (!content) throw new Error('No such file');
      return content;
    }
    get exists() {
      return disk().files.has(this.uri);
    }
    get size() {
      return this.content.length;
    }
    textSync() {
      if (disk().unreadable.has(this.uri)) throw new Error('Input/output error');
      return this.content.toString();
    }
    async bytes() {
      return new Uint8Array(this.content);
    }
    write(content: string | Uint8Array) {
      // Like Android's, a write that fails has already emptied the file.
      disk().files.set(this.uri, Buffer.from(disk().full ? '' : content));
      if (disk().full) throw new Error('No space left on device');
      disk().written.push(this.uri);
    }
    delete() {
      if (!disk().files.delete(this.uri)) throw new Error('No such file');
    }
    moveSync(to: File, { overwrite = false } = {}) {
      if (to.exists && !overwrite) throw new Error('Destination already exists');
      disk().files.set(to.uri, this.content);
      this.delete();
      this.uri = to.uri;
    }
    async move(to: File, options?: { overwrite?: boolean }) {
      this.moveSync(to, options);
    }
  }

  /** A folder exists while it holds a file. */
  class Directory extends Entry {
    get exists() {
      return disk().under(this.uri).length > 0;
    }
    create() {}
    delete() {
      for (const uri of disk().under(this.uri)) disk().files.delete(uri);
    }
    list() {
      const inside = disk().under(this.uri);
      const names = new Set(inside.map((uri) => uri.slice(this.uri.length + 1).replace(/\/.*/, '')));
      return [...names].map((name) =>
        new File(this, name).exists ? new File(this, name) : new Directory(this, name),
      );
    }
  }

  return {
    File,
    Directory,
    Paths: { cache: new Directory(mockCache), document: new Directory('file:///documents') },
  };
});

jest.mock('expo-sharing', () => ({
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    const { files, shared, canShare, cancelsSharing } = mockPhone.storage.disk;
    const bytes = files.get(uri);
    if (!bytes || !canShare) throw new Error('Failed to share the file');
    // On both phones it resolves, just as when the file was taken.
    if (cancelsSharing) return;
    shared.push({ name: uri.slice(uri.lastIndexOf('/') + 1), mimeType, uri, bytes });
  },
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const { files, toPick } = mockPhone.storage.disk;
    if (!toPick) return { canceled: true, assets: null };
    const uri = `${mockCache}/DocumentPicker/copy`;
    files.set(uri, Buffer.from(toPick.buffer, toPick.byteOffset, toPick.length));
    return { canceled: false, assets: [{ uri, name: 'attachment.bin' }] };
  },
}));
