import * as v from 'valibot';
import { COLLECTION_WORDS } from '@/wording/collections';
import { NewerVersionError, upgrade, type Document } from '@/data/diary/migrations';
import { withOneRunningSpell } from '@/domain/records/combining';
import { answer, droppedFields, texts, timestamp } from '@/domain/records/fields';
import { capitalised } from '@/wording/formats';
import {
  COLLECTIONS,
  RECORD_SCHEMAS,
  keyOf,
  mapCollections,
  type Collection,
  type RecordOf,
  type Records,
} from '@/domain/records/records';
import { CARRIED_SETTINGS } from './carriedSettings';
import { BackupError, FORMAT, checkSize, type ReadBackup } from './format';

const FOREIGN = 'The file is not a backup from this app.';
const QUOTED_AT_MOST = 40;
/** These are in no result, yet nothing is lost with them. */
const NOT_DATA = ['format', 'schemaVersion', 'episodes.durationSec', 'doses.date'];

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
  } catch (cause) {
    throw new BackupError(
      'The file is not UTF-8 text: it is not a backup from this app, or it is cut off, or an editor changed its encoding. In that case, save it again as UTF-8.',
      { cause },
    );
  }
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (!/\S/.test(text)) throw new BackupError('The file is empty. Copy or download it again.', { cause });
    throw new BackupError(
      /^\s*\{/.test(text) || text.includes(`"${FORMAT}"`)
        ? 'The file is cut off or damaged: it is not valid JSON. Copy or download it again.'
        : FOREIGN,
      { cause },
    );
  }
}

function documentOf(json: unknown): Document {
  if (!v.is(OURS, json)) throw new BackupError(FOREIGN);
  try {
    return upgrade(json, checked(VERSION, json, 'The file').schemaVersion);
  } catch (error) {
    throw error instanceof NewerVersionError ? new BackupError(error.message, { cause: error }) : error;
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

function ignoredIn(document: Document, beside: object, records: Records): string[] {
  const inRecords = COLLECTIONS.flatMap((collection) =>
    records[collection].flatMap((record, index) =>
      droppedFields((document[collection] as unknown[])[index], record).map(
        (field) => `${collection}.${field}`,
      ),
    ),
  );
  const all = new Set([...droppedFields(document, { ...beside, ...records }), ...inRecords]);
  return [...all].filter((field) => !NOT_DATA.includes(field));
}

/** Checks the whole file. Whatever is wrong with it is thrown as a `BackupError`. */
export function readBackup(bytes: Uint8Array): ReadBackup {
  checkSize(bytes.length);
  const document = documentOf(jsonOf(textOf(bytes)));
  const records = mapCollections((collection) => listOf(document, collection));
  checkMedicines(records);
  const beside = checked(BESIDE_RECORDS, document, 'The file');
  return { ...beside, records: withOneRunningSpell(records), ignored: ignoredIn(document, beside, records) };
}
