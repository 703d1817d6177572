import { SCHEMA_VERSION } from '@/data/migrations';
import { durationSec } from '@/domain/episodes';
import { doseDate, keyOf, mapCollections, medicineName, type Records } from '@/domain/records';
import { carriedOf } from './carriedSettings';
import { FORMAT, type Backup } from './format';
import { readBackup } from './readBackup';

/** Damage can leave a record in two parts, or a dose without its medicine. Neither may keep the file from restoring. */
function restorable(records: Records): Records {
  const missing = new Set(records.doses.map(({ medicationId }) => medicationId));
  for (const { id } of records.medications) missing.delete(id);
  const placeholders = records.doses
    .filter(({ medicationId }) => missing.has(medicationId))
    .map((dose) => ({
      id: dose.medicationId,
      name: medicineName([], dose),
      type: 'other' as const,
      isPreventive: false,
      archived: true,
    }));
  const all: Records = { ...records, medications: [...records.medications, ...placeholders] };
  return mapCollections((collection) => [
    ...new Map(all[collection].map((record) => [keyOf(record), record])).values(),
  ]);
}

function textOf({ exportedAt, records, settings, incomplete }: Required<Backup>): string {
  const whole = restorable(records);
  const document = {
    format: FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    ...(incomplete.length > 0 && { incomplete }),
    ...whole,
    episodes: whole.episodes.map((episode) => ({ ...episode, durationSec: durationSec(episode) })),
    doses: whole.doses.map((dose) => ({ ...dose, date: doseDate(dose) })),
    settings: carriedOf(settings),
  };
  return `${JSON.stringify(document, null, 1)}\n`;
}

/** Gives a file only after reading it back as a restore would. */
export function writeBackup(backup: Required<Backup>): Uint8Array<ArrayBuffer> {
  const bytes = new TextEncoder().encode(textOf(backup));
  readBackup(bytes);
  return bytes;
}
