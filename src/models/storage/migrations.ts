import { UserFacingError } from '../UserFacingError';

export const SCHEMA_VERSION = 1;

export type DocumentKind =
  'settings' | 'jobs' | 'edgeDraft' | 'unitPrices' | 'edges' | 'ticks' | 'customLines' | 'backup';

/** A pure function from the `data` of one schema version to the `data` of the next. */
export type Migration = (kind: DocumentKind, data: unknown) => unknown;

/** The entry at index n upgrades version n + 1 to version n + 2. */
export const MIGRATIONS: readonly Migration[] = [];

export class NewerVersionError extends UserFacingError {
  constructor() {
    super('This was saved by a newer version of Eaveline. Update the app to open it.');
  }
}

/** Upgrades `data` from `schemaVersion` to the latest version that `migrations` reach. */
export function migrateData(
  kind: DocumentKind,
  data: unknown,
  schemaVersion: number,
  migrations = MIGRATIONS,
): unknown {
  if (schemaVersion > migrations.length + 1) throw new NewerVersionError();
  return migrations
    .slice(schemaVersion - 1)
    .reduce((migratedData, migrate) => migrate(kind, migratedData), data);
}
