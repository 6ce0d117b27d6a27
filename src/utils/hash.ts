import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { memoizeByIdentity } from './memoize';

const HASH_LENGTH = 24;

export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, HASH_LENGTH);
}

/** The array distinguishes the hash of an object from an equal string. */
function replaceByHash(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? [hashTree(value)] : value;
}

/**
 * Hashes an immutable JSON object or array; the order of object keys has no effect. Each nested
 * object is hashed once, so the cost of a changed copy is that of its changes. Results are stored,
 * so a change to this function needs a migration.
 */
export const hashTree: (tree: object) => string = memoizeByIdentity((tree) => {
  if (Array.isArray(tree)) return hashText(JSON.stringify(tree.map(replaceByHash)));
  const entries = Object.entries(tree)
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([key, value]) => [key, replaceByHash(value)]);
  return hashText(JSON.stringify(Object.fromEntries(entries)));
});
