import { NativeModules } from 'react-native';

/** Android reads a row through a cursor window of this size. */
const MAX_ROW_BYTE_COUNT = 2 * 2 ** 20;

/** Values are UTF-8, as in SQLite, so half of a surrogate pair does not survive. */
export const nativeDatabase = { rows: new Map(), maxByteCount: Infinity };

// Import this file before AsyncStorage is loaded.
NativeModules.RNCAsyncStorage = {
  multiGet(keys, callback) {
    const rows = keys.map((key) => nativeDatabase.rows.get(key));
    if (rows.some((row) => row?.length > MAX_ROW_BYTE_COUNT)) {
      return callback([{ message: 'Row too big to fit into CursorWindow' }]);
    }
    callback(
      null,
      keys.map((key, index) => [key, rows[index]?.toString() ?? null]),
    );
  },
  multiSet(entries, callback) {
    const rows = new Map(nativeDatabase.rows);
    entries.forEach(([key, value]) => rows.set(key, Buffer.from(value)));
    const byteCount = [...rows.values()].reduce((total, row) => total + row.length, 0);
    if (byteCount > nativeDatabase.maxByteCount) {
      return callback([{ message: 'database or disk is full' }]);
    }
    nativeDatabase.rows = rows;
    callback(null);
  },
  multiRemove(keys, callback) {
    keys.forEach((key) => nativeDatabase.rows.delete(key));
    callback(null);
  },
  getAllKeys: (callback) => callback(null, [...nativeDatabase.rows.keys()]),
};
