import { migrateToVersion2 } from './version-2';

/** Stored objects by type, before validation. */
export type UnvalidatedRows = Record<string, Record<string, unknown>[]>;

/**
 * Entry `n` turns the rows of schemaVersion `n + 1` into those of the next version. The list is
 * append-only. A migration is pure, and uses no current schema or default, because those change.
 */
const MIGRATIONS: ((rows: UnvalidatedRows) => UnvalidatedRows)[] = [migrateToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Brings each type of `storedRows` from its entry in `schemaVersions` to `SCHEMA_VERSION`. */
export function migrateRows(
  storedRows: UnvalidatedRows,
  schemaVersions: Record<string, number>,
): UnvalidatedRows {
  return MIGRATIONS.reduce((rows, migrateVersion, index) => {
    const types = Object.keys(rows).filter((type) => schemaVersions[type] <= index + 1);
    if (types.length === 0) return rows;
    const migratedRows = migrateVersion(rows);
    return { ...rows, ...Object.fromEntries(types.map((type) => [type, migratedRows[type]])) };
  }, storedRows);
}
