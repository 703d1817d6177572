import * as v from 'valibot';
import { COLLECTION_WORDS } from '@/constants/collectionWords';
import { NewerVersionError, upgrade, type Document } from '@/data/migrations';
import { besideRunningSpell } from '@/domain/edits';
import { byStart, isRunning } from '@/domain/episodes';
import { answer, texts, timestamp } from '@/domain/fields';
import { capitalised } from '@/domain/formats';
import {
  RECORD_SCHEMAS,
  keyOf,
  mapCollections,
  type Collection,
  type Episode,
  type RecordOf,
  type Records,
} from '@/domain/records';
import { CARRIED_SETTINGS } from './carriedSettings';
import { BackupError, FORMAT, checkSize, type Backup } from './format';

const FOREIGN = 'The file is not a backup from this app.';
const QUOTED_AT_MOST = 40;

const OURS = v.looseObject({ format: v.literal(FORMAT) });
const WHOLE = 'must be a whole number from 1 up';
const VERSION = v.object({ schemaVersion: v.pipe(v.number(WHOLE), v.integer(WHOLE), v.minValue(1, WHOLE)) });
const BESIDE_RECORDS = v.object({
  exportedAt: answer(timestamp),
  settings: v.optional(CARRIED_SETTINGS, {}),
  incomplete: texts,
});
const SCHEMAS: { [C in Collection]: v.GenericSchema<unknown, RecordOf<C>> } = RECORD_SCHEMAS;
const LIST = v.nullish(v.array(v.unknown(), 'must be a list'), () => []);
const PARSING: v.Config<v.BaseIssue<unknown>> = {
  abortEarly: true,
  message: ({ input }) => (input === undefined ? 'is missing' : 'has the wrong form'),
};

const quoted = (text: string): string =>
  `“${text.slice(0, QUOTED_AT_MOST)}${text.length > QUOTED_AT_MOST ? '…' : ''}”`;

const nth = (collection: Collection, index: number): string =>
  `${capitalised(COLLECTION_WORDS[collection].one)} ${index + 1}`;

/** `subject` says where the value is in the file, such as "Episode 3". */
function checked<T>(schema: v.GenericSchema<unknown, T>, value: unknown, subject: string): T {
  const result = v.safeParse(schema, value, PARSING);
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  throw new BackupError(`${subject}${field ? `: ${quoted(field)}` : ''} ${issue.message}.`);
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError(
      'The file is not UTF-8 text: it is not a backup from this app, or it is cut off, or an editor changed its encoding. In that case, save it again as UTF-8.',
    );
  }
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (!/\S/.test(text)) throw new BackupError('The file is empty. Copy or download it again.');
    throw new BackupError(
      /^\s*\{/.test(text) || text.includes(`"${FORMAT}"`)
        ? 'The file is cut off or damaged: it is not valid JSON. Copy or download it again.'
        : FOREIGN,
    );
  }
}

function documentOf(json: unknown): Document {
  if (!v.is(OURS, json)) throw new BackupError(FOREIGN);
  try {
    return upgrade(json, checked(VERSION, json, 'The file').schemaVersion);
  } catch (error) {
    throw error instanceof NewerVersionError ? new BackupError(error.message) : error;
  }
}

function listOf<C extends Collection>(document: Document, collection: C): RecordOf<C>[] {
  const seen = new Set<string>();
  return checked(LIST, document[collection], `The file: ${quoted(collection)}`).map((item, index) => {
    const record = checked(SCHEMAS[collection], item, nth(collection, index));
    const key = keyOf(record);
    if (seen.has(key))
      throw new BackupError(
        `${nth(collection, index)} repeats the ${'id' in record ? 'id' : 'date'} ${quoted(key)}.`,
      );
    seen.add(key);
    return record;
  });
}

function checkMedicines({ doses, medications }: Records): void {
  const known = new Set(medications.map(keyOf));
  doses.forEach(({ medicationId }, index) => {
    if (!known.has(medicationId))
      throw new BackupError(`${nth('doses', index)} is of an unknown medicine, ${quoted(medicationId)}.`);
  });
}

function withOneRunning(episodes: Episode[]): Episode[] {
  const latest = episodes.filter(isRunning).sort(byStart).slice(-1);
  return episodes.map((episode) => besideRunningSpell(episode, latest));
}

/** Checks the whole file. Whatever is wrong with it is thrown as a `BackupError`. */
export function readBackup(bytes: Uint8Array): Backup {
  checkSize(bytes.length);
  const document = documentOf(jsonOf(textOf(bytes)));
  const records = mapCollections((collection) => listOf(document, collection));
  checkMedicines(records);
  return {
    ...checked(BESIDE_RECORDS, document, 'The file'),
    records: { ...records, episodes: withOneRunning(records.episodes) },
  };
}
