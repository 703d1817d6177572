import { Unzip, UnzipInflate, strFromU8, unzipSync } from 'fflate';
import { ImportError, checkBytes } from './format';

type Signs = ['pdf' | 'excel' | 'numbers' | 'openDocument', RegExp][];

const SIGNATURES: Signs = [
  ['pdf', /^%PDF-/],
  ['excel', /^\xD0\xCF\x11\xE0/],
];
const WORKBOOK_FILES: Signs = [
  ['excel', /^xl\//],
  ['numbers', /\.iwa$|(^|\/)Index\.zip$/],
  ['openDocument', /^content\.xml$/],
];
/** What macOS adds to a zip, and folders. */
const NO_CONTENT = /^__MACOSX\/|(^|\/)\.[^/]|\/$/;
/** A step can unpack to a thousand times its size. */
const STEP_BYTES = 16_000;

export const startOf = (bytes: Uint8Array): string => strFromU8(bytes.subarray(0, 200), true);

function refuseAny(signs: Signs, text: string): void {
  const code = signs.find(([, pattern]) => pattern.test(text))?.[0];
  if (code) throw new ImportError({ code });
}

export const refuseDocument = (bytes: Uint8Array): void => refuseAny(SIGNATURES, startOf(bytes));

/** Unpacking gives a file only the room that it declares, and silently drops the rest. */
function checkUnpackedSize(bytes: Uint8Array, declared: number): void {
  let size = 0;
  const zip = new Unzip((file) => {
    file.ondata = (error, chunk) => {
      if (error) throw error;
      checkBytes((size += chunk.length), 'unpacksTooLarge');
    };
    file.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES)
    zip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  if (size !== declared) throw new ImportError({ code: 'brokenZip' });
}

/** The files in a zip, with their names. A workbook is a zip too. */
export function unpacked(bytes: Uint8Array): [string, Uint8Array][] {
  let declared = 0;
  try {
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        refuseAny(WORKBOOK_FILES, name);
        declared += originalSize;
        return false;
      },
    });
    checkBytes(declared, 'unpacksTooLarge');
    checkUnpackedSize(bytes, declared);
    return Object.entries(unzipSync(bytes, { filter: ({ name }) => !NO_CONTENT.test(name) }));
  } catch (cause) {
    throw cause instanceof ImportError ? cause : new ImportError({ code: 'brokenZip' }, { cause });
  }
}
