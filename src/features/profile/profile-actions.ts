import type { Records } from '@/domain/records';
import { deleteCachedFiles } from '@/services/cached-files';
import { DIRECTORIES } from '@/services/file-paths';
import type { Services } from '@/services/services';
import type { RecordStore } from '@/store/record-store';

import type { ProfileFields } from './profile-schema';

/** Longer side of a stored avatar, in pixels. */
const MAX_AVATAR_SIZE = 512;
const DEFAULT_PROFILE: ProfileFields = { displayName: 'Creator', bio: '', avatarUri: null };

/** Returns the stored profile, or the defaults before the first save. */
export function selectProfile({ profiles }: Pick<Records, 'profiles'>): ProfileFields {
  return profiles.at(0) ?? DEFAULT_PROFILE;
}

export function saveProfile(
  { createId }: Pick<Services, 'createId'>,
  store: RecordStore,
  fields: ProfileFields,
): Promise<boolean> {
  return store.updateRecords(({ profiles }) => {
    const { id, createdAt } = profiles.at(0) ?? {
      id: createId(),
      createdAt: new Date().toISOString(),
    };
    return { profiles: [{ id, createdAt, ...fields }] };
  });
}

/** Opens the picker and stores a scaled-down copy. Returns its path, or null after a cancel. */
export async function importAvatar({
  mediaPicker,
  thumbnailExtractor,
  fileStorage,
  createId,
}: Services): Promise<string | null> {
  const pickedFile = await mediaPicker.pickImage();
  if (!pickedFile) return null;
  const cacheUris = [pickedFile.cacheUri];
  try {
    const scaledUri = await thumbnailExtractor.scaleImage(pickedFile.cacheUri, MAX_AVATAR_SIZE);
    cacheUris.push(scaledUri);
    const path = `${DIRECTORIES.avatars}/${createId()}.png`;
    await fileStorage.moveFromCache(scaledUri, path);
    return path;
  } finally {
    await deleteCachedFiles(fileStorage, cacheUris);
  }
}
