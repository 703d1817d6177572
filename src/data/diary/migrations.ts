/** A backup file, or one stored value: collections and `settings` by name, any of which may be missing. */
export type Document = Record<string, unknown>;

export type Migration = (document: Document) => Document;

/**
 * Entry n turns version n + 1 into version n + 2. Backups and stored values have the same shape, so one entry serves
 * both. A stored value is upgraded as it is read, and written in the new form when it next changes.
 */
const MIGRATIONS: readonly Migration[] = [
  // Version 2 only adds optional fields. A record without `updatedAt` counts as older than any that has one.
  (document) => document,
];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export class NewerVersionError extends Error {
  override name = 'NewerVersionError';
  readonly version: number;

  constructor(version: number) {
    super(`schemaVersion ${version}`);
    this.version = version;
  }
}

export function upgrade(document: Document, version: number, migrations = MIGRATIONS): Document {
  if (version > migrations.length + 1) throw new NewerVersionError(version);
  return migrations.slice(version - 1).reduce((older, migrate) => migrate(older), document);
}
