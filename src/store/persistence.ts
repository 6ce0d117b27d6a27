import * as z from 'zod/mini';

import type { KeyValueStore } from '@/services/storage';

import { listMentionedPaths, writeBackup } from './backups';
import { migrateRows, SCHEMA_VERSION, type UnvalidatedRows } from './migrations/migrations';
import { mapRowTypes, ROW_SCHEMAS, ROW_TYPES, type Rows, type RowType } from './row-schemas';

/** While it exists, this key holds the value of every type, one per line, and overrides their keys. */
const JOURNAL_KEY = 'takelet.journal';

const versionSchema = z.object({ schemaVersion: z.int() });
const envelopeSchema = z.extend(versionSchema, { records: z.array(z.unknown()) });

type Envelope = z.infer<typeof envelopeSchema>;

export class NewerSchemaError extends Error {
  constructor(key: string, schemaVersion: number) {
    super(`${key} has schemaVersion ${schemaVersion}; the newest supported is ${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

/** What the next save must write, besides its own changes. */
export interface UnsavedState {
  types: readonly RowType[];
  /** True if the keys must all change or none, as after a migration. */
  needsJournal: boolean;
}

export interface LoadedRows {
  rows: Rows;
  unsaved: UnsavedState;
  /** Types whose key is absent or is no envelope. Their files can exist without records. */
  missingTypes: RowType[];
  /** The paths that invalid content named; null if all content was valid. */
  invalidContentPaths: string[] | null;
}

export function getStorageKey(type: RowType): string {
  return `takelet.${type}`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseEnvelope(type: RowType, value: string | null): Envelope | undefined {
  const json = parseJson(value ?? 'null');
  const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion ?? SCHEMA_VERSION;
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(getStorageKey(type), schemaVersion);
  }
  return envelopeSchema.safeParse(json).data;
}

/**
 * Reads, migrates and validates every row, and backs up invalid content. Rejects, having changed
 * no row, if a read or a backup fails or a schemaVersion is too new.
 */
export async function loadRows(keyValueStore: KeyValueStore): Promise<LoadedRows> {
  const [journal, ...keyValues] = await Promise.all(
    [JOURNAL_KEY, ...ROW_TYPES.map(getStorageKey)].map((key) => keyValueStore.getItem(key)),
  );
  const lines = journal?.split('\n') ?? keyValues;
  const values = mapRowTypes((type) => lines[ROW_TYPES.indexOf(type)] ?? null);
  const envelopes = mapRowTypes((type) => parseEnvelope(type, values[type]));
  const versions = mapRowTypes((type) => envelopes[type]?.schemaVersion ?? SCHEMA_VERSION);
  const storedRows: UnvalidatedRows = mapRowTypes((type) =>
    (envelopes[type]?.records ?? []).map((row) => Object(row)),
  );
  const migratedRows = migrateRows(storedRows, versions);

  const invalidTexts = new Map<RowType, string>();
  const rows = mapRowTypes((type) => {
    const results = migratedRows[type].map((row) => ROW_SCHEMAS[type].safeParse(row));
    const invalidRows = envelopes[type]?.records.filter((_, index) => !results[index].success);
    if (!invalidRows && values[type] !== null) invalidTexts.set(type, values[type]);
    if (invalidRows?.length) {
      invalidTexts.set(type, JSON.stringify({ ...envelopes[type], records: invalidRows }));
    }
    return results.flatMap(({ data }) => data ?? []);
  }) as Rows;
  for (const [type, text] of invalidTexts) await writeBackup(keyValueStore, type, text);

  return {
    rows,
    unsaved: {
      types: ROW_TYPES.filter((type) => !envelopes[type] || invalidTexts.has(type)),
      needsJournal: journal !== null || ROW_TYPES.some((type) => versions[type] < SCHEMA_VERSION),
    },
    missingTypes: ROW_TYPES.filter((type) => !envelopes[type]),
    invalidContentPaths:
      invalidTexts.size > 0 ? [...invalidTexts.values()].flatMap(listMentionedPaths) : null,
  };
}

/** Writes the rows of `types` one key at a time; with `needsJournal`, of all types as one change. */
export async function saveRows(
  keyValueStore: KeyValueStore,
  rows: Rows,
  { types, needsJournal }: UnsavedState,
): Promise<void> {
  const writtenTypes = ROW_TYPES.filter((type) => needsJournal || types.includes(type));
  const values = writtenTypes.map((type) =>
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, records: rows[type] }),
  );
  if (needsJournal) await keyValueStore.setItem(JOURNAL_KEY, values.join('\n'));
  for (const [index, type] of writtenTypes.entries()) {
    await keyValueStore.setItem(getStorageKey(type), values[index]);
  }
  if (needsJournal) await keyValueStore.removeItem(JOURNAL_KEY);
}
