import { RenderError } from '@/pipeline/render-error';
import type { FileStorage } from '@/services/storage';

import type { EngineClient } from './bridge/engine-client';
import { getFileId } from './create-plan';
import { isFileTruncated } from './detect-truncation';
import { probeVideo, type VideoSourceInfo } from './probe';

/** Rejects with a `RenderError` if the mounted engine cannot decode the file's `tracks`. */
export async function checkFileDecodes(
  engineClient: EngineClient,
  path: string,
  tracks: { hasVideo: boolean; hasAudio: boolean },
  signal?: AbortSignal,
): Promise<void> {
  const fileId = getFileId(path);
  await engineClient.sendRequest(
    'checkDecoders',
    { fileId, ...tracks },
    { files: { [fileId]: path }, signal },
  );
}

/** Probes a video and checks that it is complete and decodable. Rejects with a `RenderError`. */
export async function inspectImportedVideo(
  fileStorage: FileStorage,
  engineClient: EngineClient,
  path: string,
  signal?: AbortSignal,
): Promise<VideoSourceInfo> {
  const source = await probeVideo(fileStorage, path);
  if (await isFileTruncated(fileStorage, path)) {
    throw new RenderError('fileDamaged', `${path} is truncated`, path);
  }
  const tracks = { hasVideo: true, hasAudio: source.audio !== null };
  await checkFileDecodes(engineClient, path, tracks, signal);
  return source;
}
