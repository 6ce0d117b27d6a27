import type { Records } from '@/domain/records';

import { RECORD_TYPES } from './persistence';

/** Returns the values of a record's `*Uri` fields. */
export function listRecordPaths(record: object): string[] {
  const paths: string[] = [];
  for (const field in record) {
    const value: unknown = record[field as keyof object];
    if (typeof value === 'string' && field.endsWith('Uri')) paths.push(value);
  }
  return paths;
}

export function collectReferencedPaths(records: Records): Set<string> {
  return new Set(RECORD_TYPES.flatMap((type) => records[type].flatMap(listRecordPaths)));
}

function listChangedRecordPaths(records: Records, other: Records): string[] {
  return RECORD_TYPES.filter((type) => records[type] !== other[type]).flatMap((type) => {
    const unchanged = new Set<object>(other[type]);
    return records[type].flatMap((record) =>
      unchanged.has(record) ? [] : listRecordPaths(record),
    );
  });
}

/** Returns the paths that lost a reference. Another record may still refer to them. */
export function listReleasedPaths(previous: Records, next: Records): string[] {
  const keptPaths = new Set(listChangedRecordPaths(next, previous));
  return listChangedRecordPaths(previous, next).filter((path) => !keptPaths.has(path));
}
