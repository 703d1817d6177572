import * as v from 'valibot';
import {
  COLLECTIONS,
  RECORD_SCHEMAS,
  mapCollections,
  type Collection,
  type RecordOf,
  type Records,
} from '@/domain/records';
import { DEFAULT_SETTINGS, SETTINGS_SCHEMA, type Settings } from '@/domain/settings';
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
  const parsed = v.safeParse(VERSIONED, text);
  if (!parsed.success) return { value: {}, whole: false };
  const { schemaVersion, ...stored } = parsed.output;
  const value = upgrade(stored, schemaVersion);
  return { value, whole: Object.keys(value).every((field) => expected.includes(field)) };
}

const seal = (document: Document): string => JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...document });

export const recordsCodec: Codec<Records> = {
  decode(text) {
    const document = open(text, COLLECTIONS);
    let whole = document.whole;
    const value = mapCollections(<C extends Collection>(collection: C) => {
      const list = document.value[collection] ?? [];
      const results = (Array.isArray(list) ? list : [null]).map((item) =>
        v.safeParse(RECORD_SCHEMAS[collection], item),
      );
      whole &&= results.every((result) => result.success);
      return results.flatMap((result) => (result.success ? [result.output as RecordOf<C>] : []));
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
    if (parsed.success) return { value: parsed.output, whole: document.whole && !Array.isArray(stored) };
    const invalid = parsed.issues.map((issue) => issue.path?.[0].key);
    const rest = v.safeParse(
      SETTINGS_SCHEMA,
      Object.fromEntries(Object.entries(stored).filter(([key]) => !invalid.includes(key))),
    );
    return { value: rest.success ? rest.output : DEFAULT_SETTINGS, whole: false };
  },
  encode: (settings) => seal({ settings: v.parse(SETTINGS_SCHEMA, settings) }),
};
