import { CACHE as mockCache } from '../memoryDisk';
import { phone as mockPhone } from '../phone';

/** The "PDF" that it writes holds the options that it was made from, as JSON. */
jest.mock('expo-print', () => ({
  async printToFileAsync(options: object) {
    const { files, full } = mockPhone.storage.disk;
    if (full) throw new Error('No space left on device');
    const uri = `${mockCache}/Print/printed.pdf`;
    files.set(uri, Buffer.from(JSON.stringify(options)));
    return { uri, numberOfPages: 1 };
  },
}));
