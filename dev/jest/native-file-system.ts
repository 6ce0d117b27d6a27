import { Directory, File, Paths } from 'expo-file-system';

/** With no free bytes, nothing can be created. A move within existing directories still works. */
export const nativeDisk = { freeByteCount: 64 * 2 ** 30 };

// jest-expo uses expo-file-system's own in-memory native module, but replaces the whole legacy API
// with empty functions. This gives the legacy calls that the app makes the same files.
const legacyApi = jest.requireMock('expo-file-system/legacy');
legacyApi.getFreeDiskStorageAsync = async () => nativeDisk.freeByteCount;
legacyApi.copyAsync.mockImplementation(({ from, to }) => new File(from).copy(new File(to)));
legacyApi.readDirectoryAsync.mockImplementation(async (uri) =>
  new Directory(uri).list().map(({ name }) => name),
);
legacyApi.readAsStringAsync.mockImplementation(
  async (uri, { encoding = 'utf8', position = 0, length = Infinity } = {}) => {
    if (position >= 2 ** 31) throw new RangeError(`position (${position}) is not a 32-bit integer`);
    const bytes = new File(uri).bytesSync().subarray(position, position + length);
    return Buffer.from(bytes).toString(encoding);
  },
);

/** Writes a file as a native module would, and returns its URI. */
export function writeNativeFile(directory, path, bytes = Uint8Array.of(0)) {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Returns the URIs of all files below `directory`. */
export function listNativeFiles(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? entry.uri : listNativeFiles(entry)));
}

export function emptyNativeDirectory(directory) {
  directory.list().forEach((entry) => entry.delete());
}

/** Gives the document directory a new URI, as an app update does on iOS. */
export async function moveDocumentDirectory() {
  const uri = Paths.document.uri.replace(/\/$/, '-moved/');
  new Directory(uri).create({ intermediates: true });
  for (const entry of Paths.document.list()) await entry.move(new Directory(uri));
  jest.spyOn(Paths, 'document', 'get').mockImplementation(() => new Directory(uri));
}

for (const { prototype } of [File, Directory]) {
  const { create } = prototype;
  prototype.create = function (options) {
    if (nativeDisk.freeByteCount === 0 && !this.exists) throw new Error('No space left on device');
    create.call(this, options);
  };
}

// On a phone, a write past the end leaves a gap of zeros. The package's mock appends instead.
const openFile = File.prototype.open;
File.prototype.open = function (mode) {
  const handle = openFile.call(this, mode);
  const writeBytes = handle.writeBytes.bind(handle);
  handle.writeBytes = (bytes) => {
    if (handle.offset > handle.size) writeBytes(new Uint8Array(handle.offset - handle.size));
    writeBytes(bytes);
  };
  return handle;
};
