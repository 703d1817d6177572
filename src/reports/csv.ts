import { strToU8, zipSync } from 'fflate';
import { unparse } from 'papaparse';
import { COLLECTIONS, type Collection, type Records } from '@/domain/records/records';
import { FORMULA } from './csvColumns';
import { tableOf } from './csvTables';

const FILE_NAMES: Record<Collection, string> = {
  episodes: 'episodes.csv',
  doses: 'doses.csv',
  medications: 'medicines.csv',
  dailyLogs: 'daily-logs.csv',
  warningSigns: 'warning-signs.csv',
  lookBacks: 'look-backs.csv',
  appointments: 'appointments.csv',
};

/** Without it, Excel reads UTF-8 as the system's own encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The fastest level. Rows are so alike that higher ones save little. */
const COMPRESSION = 1;

/** A zip with one CSV file for each kind of record. */
export function csvArchive(diary: Records): Uint8Array<ArrayBuffer> {
  const files = COLLECTIONS.map((collection) => [
    FILE_NAMES[collection],
    strToU8(BYTE_ORDER_MARK + unparse(tableOf(collection, diary), { escapeFormulae: FORMULA })),
  ]);
  return zipSync(Object.fromEntries(files), { level: COMPRESSION });
}
