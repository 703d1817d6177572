import * as v from 'valibot';
import { NewerVersionError, upgrade, type Document } from '@/data/diary/migrations';
import { withOneRunningSpell } from '@/domain/records/combining';
import { answer, brokenRule, droppedFields, rule, texts, timestamp } from '@/domain/records/fields';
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
import { BackupError, FORMAT, checkSize, type Position, type ReadBackup } from './format';

/** These are in no result, yet nothing is lost with them. */
const NOT_DATA = ['format', 'schemaVersion', 'episodes.durationSec', 'doses.date'];

const OURS = v.looseObject({ format: v.literal(FORMAT) });
const WHOLE = rule('version');
const VERSION = v.object({ schemaVersion: v.pipe(v.number(WHOLE), v.integer(WHOLE), v.minValue(1, WHOLE)) });
const BESIDE_RECORDS = v.object({
  exportedAt: answer(timestamp),
  settings: v.optional(CARRIED_SETTINGS, {}),
  incomplete: texts,
});
const SCHEMAS: { [C in Collection]: v.GenericSchema<unknown, RecordOf<C>> } = RECORD_SCHEMAS;
const LIST = v.nullish(v.array(v.unknown(), rule('list')), () => []);
const PARSING: v.Config<v.BaseIssue<unknown>> = {
  abortEarly: true,
  message: ({ input }) => rule(input === undefined ? 'present' : 'form'),
};

function checked<T>(schema: v.GenericSchema<unknown, T>, value: unknown, at: Position = {}): T {
  const result = v.safeParse(schema, value, PARSING);
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? at.field;
  throw new BackupError({ code: 'invalidValue', at: { ...at, field }, rule: brokenRule(issue) });
}

export const isZip = ([p, k, next = Infinity]: Uint8Array): boolean => p === 0x50 && k === 0x4b && next < 8;

export function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupError({ code: 'notUtf8' }, { cause });
  }
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (!/\S/.test(text)) throw new BackupError({ code: 'empty' }, { cause });
    const looksOurs = /^\s*\{/.test(text) || text.includes(`"${FORMAT}"`);
    throw new BackupError({ code: looksOurs ? 'notJson' : 'foreign' }, { cause });
  }
}

function documentOf(json: unknown): Document {
  if (!v.is(OURS, json)) throw new BackupError({ code: 'foreign' });
  try {
    return upgrade(json, checked(VERSION, json).schemaVersion);
  } catch (error) {
    throw error instanceof NewerVersionError
      ? new BackupError({ code: 'newerFormat', version: error.version }, { cause: error })
      : error;
  }
}

function listOf<C extends Collection>(document: Document, collection: C): RecordOf<C>[] {
  const seen = new Set<string>();
  return checked(LIST, document[collection], { field: collection }).map((item, index) => {
    const at = { record: { collection, index } };
    const record = checked(SCHEMAS[collection], item, at);
    const key = keyOf(record);
    if (seen.has(key))
      throw new BackupError({ code: 'id' in record ? 'repeatedId' : 'repeatedDate', at, value: key });
    seen.add(key);
    return record;
  });
}

function checkMedicines({ doses, medications }: Records): void {
  const known = new Set(medications.map(keyOf));
  doses.forEach(({ medicationId }, index) => {
    if (!known.has(medicationId))
      throw new BackupError({
        code: 'unknownMedicine',
        at: { record: { collection: 'doses', index } },
        value: medicationId,
      });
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
  if (isZip(bytes)) throw new BackupError({ code: 'foreign' });
  const document = documentOf(jsonOf(textOf(bytes)));
  const records = mapCollections((collection) => listOf(document, collection));
  checkMedicines(records);
  const beside = checked(BESIDE_RECORDS, document);
  return { ...beside, records: withOneRunningSpell(records), ignored: ignoredIn(document, beside, records) };
}
