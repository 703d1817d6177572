import * as v from 'valibot';
import { droppedFields, isObject } from '@/domain/records/fields';
import {
  COLLECTIONS,
  RECORD_SCHEMAS,
  mapCollections,
  type Collection,
  type RecordOf,
  type Records,
} from '@/domain/records/records';
import { DEFAULT_SETTINGS, SETTINGS_SCHEMA, type Settings } from '@/domain/records/settings';
import { closedEarly } from './cutJson';
import { SCHEMA_VERSION, upgrade, type Document } from './migrations';

/** What could be read of a stored text. */
export interface Decoded<T> {
  value: T;
  whole: boolean;
}

/** Turns one kind of stored value to text and back. */
export interface Codec<T> {
  decode(text: string | null): Decoded<T>;
  encode(value: T): string;
}

const VERSIONED = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);

/** A field that is not `expected` may be a damaged name with records under it. */
function open(text: string | null, expected: readonly string[]): Decoded<Document> {
  if (text === null) return { value: {}, whole: true };
  const intact = v.safeParse(VERSIONED, text);
  const parsed = intact.success ? intact : v.safeParse(VERSIONED, closedEarly(text));
  if (!parsed.success) return { value: {}, whole: false };
  const { schemaVersion, ...stored } = parsed.output;
  const value = upgrade(stored, schemaVersion);
  return { value, whole: intact.success && Object.keys(value).every((field) => expected.includes(field)) };
}

const seal = (document: Document): string => JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...document });

/**
 * The app stores no field that it does not know, so such a field is a damaged name, and the record would be misread
 * without it. Version 1 did keep whatever a restored file had in `counts`.
 */
function soundRecord<C extends Collection>(collection: C, item: unknown): RecordOf<C>[] {
  const { success, output } = v.safeParse(RECORD_SCHEMAS[collection], item);
  return success && droppedFields(item, output).every((field) => field.startsWith('counts.'))
    ? [output as RecordOf<C>]
    : [];
}

export const recordsCodec: Codec<Records> = {
  decode(text) {
    const document = open(text, COLLECTIONS);
    let whole = document.whole;
    const value = mapCollections((collection) => {
      const list = document.value[collection] ?? [];
      const items: unknown[] = Array.isArray(list) ? list : [null];
      const records = items.flatMap((item) => soundRecord(collection, item));
      whole &&= records.length === items.length;
      return records;
    });
    return { value, whole };
  },
  encode: (records) =>
    seal(
      Object.fromEntries(
        COLLECTIONS.filter((name) => records[name].length > 0).map((name) => [name, records[name]]),
      ),
    ),
};

export const settingsCodec: Codec<Settings> = {
  decode(text) {
    const document = open(text, ['settings']);
    const stored = document.value.settings ?? {};
    const parsed = v.safeParse(SETTINGS_SCHEMA, stored);
    if (parsed.success) {
      const known = isObject(stored) && droppedFields(stored, parsed.output).length === 0;
      return { value: parsed.output, whole: document.whole && known };
    }
    const invalid = parsed.issues.map((issue) => issue.path?.[0].key);
    const rest = v.safeParse(
      SETTINGS_SCHEMA,
      Object.fromEntries(Object.entries(stored).filter(([key]) => !invalid.includes(key))),
    );
    return { value: rest.success ? rest.output : DEFAULT_SETTINGS, whole: false };
  },
  encode: (settings) => seal({ settings: v.parse(SETTINGS_SCHEMA, settings) }),
};

/** The settings that must not change even when theirs is the value that is lost. */
const VITAL = v.pick(SETTINGS_SCHEMA, ['firstLaunchAt', 'emergencyNumber', 'emergencyCountry']);
const CONTENTS = v.object({ names: v.array(v.string()), vital: VITAL });

/** The names of the values that a diary should have, so that one that is missing is not taken for empty. */
export type Contents = v.InferOutput<typeof CONTENTS>;

export const contentsCodec = {
  /** Undefined when it is missing or damaged. */
  decode(text: string | null): Contents | undefined {
    const { value, whole } = open(text, ['names', 'vital']);
    const parsed = v.safeParse(CONTENTS, value);
    return whole && parsed.success ? parsed.output : undefined;
  },
  encode: ({ names, vital }: Contents): string =>
    seal({ names: [...new Set(names)].sort(), vital: v.parse(VITAL, vital) }),
};
