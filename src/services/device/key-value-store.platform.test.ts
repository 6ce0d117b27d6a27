import { nativeDatabase } from '@dev/jest/native-async-storage';

import { randomUUID } from 'node:crypto';

import { createDeviceKeyValueStore } from './key-value-store';

const store = createDeviceKeyValueStore(randomUUID);

beforeEach(() => Object.assign(nativeDatabase, { rows: new Map(), maxByteCount: Infinity }));

it.each([
  ['a short value', '{"records":[]}'],
  ['a value over the row limit', '語'.repeat(1_100_000)],
  ['an emoji at each split point', `a${'🎬'.repeat(600_000)}`],
  ['a value that resembles a manifest', '#parts:a:3'],
])('stores, replaces and removes %s', async (_, value) => {
  await store.setItem('key', value);
  expect((await store.getItem('key')) === value).toBe(true);
  await store.setItem('key', 'replaced');
  expect([...nativeDatabase.rows.keys()]).toEqual(['key']);
  await store.setItem('key', value);
  await store.removeItem('key');
  expect(await store.getItem('key')).toBeNull();
  expect(nativeDatabase.rows.size).toBe(0);
});

it('keeps the old value, and no part of the new one, when the database fills up', async () => {
  const oldValue = 'a'.repeat(600_000);
  await store.setItem('key', oldValue);
  const oldKeys = [...nativeDatabase.rows.keys()];
  nativeDatabase.maxByteCount = 1_200_000;

  await expect(store.setItem('key', 'b'.repeat(900_000))).rejects.toThrow('full');
  expect((await store.getItem('key')) === oldValue).toBe(true);
  expect([...nativeDatabase.rows.keys()]).toEqual(oldKeys);
});

it('reads a value that releases 1.0.0 and 2.0.0 split', async () => {
  nativeDatabase.rows.set('key', '#parts:a:2').set('key#a#0', '{"rec').set('key#a#1', 'ords":[]}');
  expect(await store.getItem('key')).toBe('{"records":[]}');
});
