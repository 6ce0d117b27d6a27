import * as z from 'zod/mini';

import { createEmptyRecords } from '@/domain/record-factories';
import {
  mediaItemSchema,
  overlaySchema,
  postSchema,
  profileSchema,
  projectSchema,
  type Records,
  segmentSchema,
} from '@/domain/records';
import type { KeyValueStore } from '@/services/storage';

export const SCHEMA_VERSION = 1;

export type RecordType = keyof Records;

/** In write order. Segments come first because `reconcileRecords` derives projects from them. */
const RECORD_SCHEMAS = {
  segments: segmentSchema,
  overlays: overlaySchema,
  projects: projectSchema,
  posts: postSchema,
  mediaItems: mediaItemSchema,
  profiles: profileSchema,
} satisfies Record<RecordType, z.ZodMiniType>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** Holds the key of the newest backup. */
const LATEST_BACKUP_KEY = 'takelet.latestBackup';

const versionSchema = z.object({ schemaVersion: z.int() });
const envelopeSchema = z.extend(versionSchema, { records: z.array(z.unknown()) });

export class NewerSchemaError extends Error {
  constructor(key: string, schemaVersion: number) {
    super(`${key} has schemaVersion ${schemaVersion}; the newest supported is ${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

export interface LoadedRecords {
  records: Records;
  /** Types whose stored value had invalid content during this load. */
  damagedTypes: RecordType[];
  /** A backup may refer to files that no valid record refers to. */
  hasBackup: boolean;
}

export function getStorageKey(type: RecordType): string {
  return `takelet.${type}`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseValue(type: RecordType, value: string): { valid: unknown[]; isDamaged: boolean } {
  const json = parseJson(value);
  const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion ?? SCHEMA_VERSION;
  if (schemaVersion > SCHEMA_VERSION)
    throw new NewerSchemaError(getStorageKey(type), schemaVersion);

  const stored = envelopeSchema.safeParse(json).data?.records;
  const valid = (stored ?? []).flatMap(
    (record) => RECORD_SCHEMAS[type].safeParse(record).data ?? [],
  );
  return { valid, isDamaged: valid.length !== stored?.length };
}

/**
 * Reads and validates every record, and backs up the raw value of a key with invalid content.
 * Rejects, having changed no record, if a read or a backup fails or a schemaVersion is too new.
 */
export async function loadRecords(keyValueStore: KeyValueStore): Promise<LoadedRecords> {
  const [latestBackupKey, ...values] = await Promise.all(
    [LATEST_BACKUP_KEY, ...RECORD_TYPES.map(getStorageKey)].map((key) =>
      keyValueStore.getItem(key),
    ),
  );
  const records = createEmptyRecords();
  const damagedValues = new Map<RecordType, string>();
  RECORD_TYPES.forEach((type, index) => {
    const value = values[index];
    if (value === null) return;
    const { valid, isDamaged } = parseValue(type, value);
    Object.assign(records, { [type]: valid });
    if (isDamaged) damagedValues.set(type, value);
  });

  for (const [type, value] of damagedValues) {
    const backupKey = `takelet.backup.${type}.${Date.now()}`;
    await keyValueStore.setItem(backupKey, value);
    await keyValueStore.setItem(LATEST_BACKUP_KEY, backupKey);
  }
  return {
    records,
    damagedTypes: [...damagedValues.keys()],
    hasBackup: latestBackupKey !== null || damagedValues.size > 0,
  };
}

export function saveRecords(
  keyValueStore: KeyValueStore,
  type: RecordType,
  records: Records[RecordType],
): Promise<void> {
  const value = JSON.stringify({ schemaVersion: SCHEMA_VERSION, records });
  return keyValueStore.setItem(getStorageKey(type), value);
}
