/** Emulates the phone's cache directory, where the camera and the pickers leave files. */
const cachedBlobs = new Map<string, Blob>();
const deletionCallbacks = new Map<string, () => Promise<unknown>>();

/** Returns a loadable URI that ends with `extension`. `onDelete` removes a persistent copy. */
export function addCachedBlob(
  blob: Blob,
  extension: string,
  onDelete?: () => Promise<unknown>,
): string {
  const cacheUri = `${URL.createObjectURL(blob)}#file${extension}`;
  cachedBlobs.set(cacheUri, blob);
  if (onDelete) deletionCallbacks.set(cacheUri, onDelete);
  return cacheUri;
}

export function getCachedBlob(cacheUri: string): Blob {
  const blob = cachedBlobs.get(cacheUri);
  if (!blob) throw new Error(`cacheUri (${cacheUri}) does not exist`);
  return blob;
}

export async function deleteCachedBlob(cacheUri: string): Promise<void> {
  await deletionCallbacks.get(cacheUri)?.();
  deletionCallbacks.delete(cacheUri);
  cachedBlobs.delete(cacheUri);
  URL.revokeObjectURL(cacheUri.split('#')[0]);
}
