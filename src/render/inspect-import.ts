import type { FileStorage } from '@/services/storage';

import type { EngineClient } from './bridge/engine-client';
import { getFileId } from './create-plan';
import { probeVideo, type VideoSourceInfo } from './probe';

/** Rejects with a `RenderError` if the mounted engine cannot decode the file's `tracks`. */
export async function checkFileDecodes(
  engineClient: EngineClient,
  path: string,
  tracks: { hasVideo: boolean; hasAudio: boolean },
): Promise<void> {
  const fileId = getFileId(path);
  await engineClient.sendRequest(
    'checkDecoders',
    { fileId, ...tracks },
    { files: { [fileId]: path } },
  );
}

/** Probes a video and checks that this device decodes it. Rejects with a `RenderError`. */
export async function inspectImportedVideo(
  fileStorage: FileStorage,
  engineClient: EngineClient,
  path: string,
): Promise<VideoSourceInfo> {
  const source = await probeVideo(fileStorage, path);
  await checkFileDecodes(engineClient, path, { hasVideo: true, hasAudio: source.audio !== null });
  return source;
}
