import { SCHEMA_VERSION } from '@/data/diary/migrations';
import { durationSec } from '@/domain/logging/episodes';
import { COLLECTIONS, doseDate, keyOf, mapCollections, type Records } from '@/domain/records/records';
import { carriedOf } from './carriedSettings';
import { DiaryTooLargeError, FORMAT, MAX_BYTES, type Backup } from './format';
import { readBackup } from './readBackup';

/** Damage can leave a record in two parts, or a dose without its medicine. Neither may keep the file from restoring. */
function restorable(records: Records, placeholderName: string): Records {
  const missing = new Set(records.doses.map(({ medicationId }) => medicationId));
  for (const { id } of records.medications) missing.delete(id);
  const placeholders = records.doses
    .filter(({ medicationId }) => missing.has(medicationId))
    .map((dose) => ({
      id: dose.medicationId,
      name: placeholderName,
      type: 'other' as const,
      isPreventive: false,
      archived: true,
    }));
  const all: Records = { ...records, medications: [...records.medications, ...placeholders] };
  return mapCollections((collection) => [
    ...new Map(all[collection].map((record) => [keyOf(record), record])).values(),
  ]);
}

function readableLists(records: Records): object {
  return {
    ...records,
    episodes: records.episodes.map((episode) => ({ ...episode, durationSec: durationSec(episode) })),
    doses: records.doses.map((dose) => ({ ...dose, date: doseDate(dose) })),
  };
}

const withoutEmptyLists = (record: object): object =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => !Array.isArray(value) || value.length > 0));

const tightLists = (records: Records): object =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, records[name].map(withoutEmptyLists)]));

/** Indented and with the derived fields where that fits, and otherwise with only what a restore needs. */
export function encodeBackup(
  { exportedAt, records, settings, incomplete }: Backup,
  placeholderName = '',
): Uint8Array<ArrayBuffer> {
  const whole = restorable(records, placeholderName);
  for (const [listsOf, indent] of [
    [readableLists, 1],
    [tightLists, 0],
  ] as const) {
    const document = {
      format: FORMAT,
      schemaVersion: SCHEMA_VERSION,
      exportedAt,
      ...(incomplete.length > 0 && { incomplete }),
      ...listsOf(whole),
      settings: carriedOf(settings),
    };
    const bytes = new TextEncoder().encode(`${JSON.stringify(document, null, indent)}\n`);
    if (bytes.length <= MAX_BYTES) return bytes;
  }
  throw new DiaryTooLargeError();
}

/** Gives a file only after reading it back as a restore would. A missing medicine gets `placeholderName`. */
export function writeBackup(backup: Required<Backup>, placeholderName: string): Uint8Array<ArrayBuffer> {
  const bytes = encodeBackup(backup, placeholderName);
  readBackup(bytes);
  return bytes;
}
