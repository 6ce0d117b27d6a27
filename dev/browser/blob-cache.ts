/** Emulates the phone's cache directory, where the camera and the pickers leave files. */
const cachedBlobs = new Map<string, Blob>();

/** Returns a loadable URI that ends with `extension`. */
export function addCachedBlob(blob: Blob, extension: string): string {
  const cacheUri = `${URL.createObjectURL(blob)}#file${extension}`;
  cachedBlobs.set(cacheUri, blob);
  return cacheUri;
}

export function getCachedBlob(cacheUri: string): Blob {
  const blob = cachedBlobs.get(cacheUri);
  if (!blob) throw new Error(`cacheUri (${cacheUri}) does not exist`);
  return blob;
}

export function deleteCachedBlob(cacheUri: string): void {
  cachedBlobs.delete(cacheUri);
  URL.revokeObjectURL(cacheUri.split('#')[0]);
}
