import type { MediaItem } from '@/domain/records';
import { describeImportError } from '@/render/error-messages';
import { inspectImportedMusic } from '@/render/inspect-import';
import type { PickedFile } from '@/services/media';
import type { Services } from '@/services/services';
import { importMediaItem } from '@/store/media-item-actions';
import { displayNotice } from '@/store/notice-store';
import type { RecordStore } from '@/store/record-store';
import { logError } from '@/utils/log-error';

/**
 * Has the user pick an audio file, and lists it if the mounted engine decodes it. Returns null
 * after a cancellation, or after a failure that the user has been told about.
 */
export async function importMusic(
  services: Services,
  store: RecordStore,
): Promise<MediaItem | null> {
  let file: PickedFile | null = null;
  try {
    // Android reports some Ogg files as application/ogg.
    file = await services.mediaPicker.pickDocument(['audio/*', 'application/ogg']);
    if (!file) return null;
    return await importMediaItem(services, store, 'music', file, (path) =>
      inspectImportedMusic(services.fileStorage, services.engineClient, path),
    );
  } catch (error) {
    logError('Importing music', error);
    displayNotice(describeImportError(file?.name, error), 'warning');
    return null;
  }
}
