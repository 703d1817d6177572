import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { keyOf, mapCollections, type Records } from '@/domain/records/records';

/** A version 1 file that holds these fields and no others. */
export const backupFile = (fields: object = {}) =>
  Buffer.from(JSON.stringify({ format: 'vertigo-headache-diary', schemaVersion: 1, ...fields }));

/** Storage keeps records by month, so diaries are compared without regard to order. */
export const inOrder = (records: Records) =>
  mapCollections((name) => [...records[name]].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)));

/** A file as an earlier release wrote it. These are never edited: every later release must open them. */
export const fixture = (name: string) => readFileSync(join(__dirname, '../fixtures', name));
