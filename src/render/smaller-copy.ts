import { EncodedPacketSink } from 'mediabunny';

import { MIN_EXPORT_FREE_BYTES } from '@/domain/limits';
import { createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import { throwIfAborted } from '@/pipeline/render-error';
import { hasFile, tryDeleteFile } from '@/services/file-operations';
import { DIRECTORIES, getFileName } from '@/services/file-paths';
import { requireFreeSpace } from '@/services/free-space';
import type { RenderResult, VideoRenderer } from '@/services/renderer';
import type { FileStorage } from '@/services/storage';
import { memoizeByIdentity } from '@/utils/memoize';

import { readInput, requireByteCount, requireVideoTrack } from './media-input';
import { probeVideo } from './probe';
import { type Attempt, getNextTarget } from './size-search';

/** An attempt takes this fraction of the remaining progress, because another can follow it. */
const ATTEMPT_PROGRESS_FRACTION = 0.75;

interface CopyServices {
  fileStorage: FileStorage;
  videoRenderer: VideoRenderer;
}

interface CopyRequest {
  /** A finished video. */
  videoUri: string;
  maxByteCount: number;
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/** Returns the bytes of the file's video track, and those that `maxByteCount` leaves for it. */
async function measureVideoTrack(
  fileStorage: FileStorage,
  path: string,
  maxByteCount: number,
): Promise<{ trackByteCount: number; budgetByteCount: number }> {
  const byteCount = await requireByteCount(fileStorage, path);
  let trackByteCount = 0;
  await readInput(fileStorage, path, async (input) => {
    const sink = new EncodedPacketSink(await requireVideoTrack(input, path));
    for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
      trackByteCount += packet.byteLength;
    }
  });
  const overheadByteCount = byteCount - trackByteCount;
  if (maxByteCount <= overheadByteCount) {
    throw new RangeError(
      `maxByteCount (${maxByteCount}) must exceed the size of the audio and container (${overheadByteCount})`,
    );
  }
  return { trackByteCount, budgetByteCount: maxByteCount - overheadByteCount };
}

/**
 * Encodes the picture of a video again, until the file has at most `maxByteCount` bytes. Its audio
 * is copied. Resolves with the largest attempt that fits, or with null if the video itself does.
 */
export async function renderWithinLimit(
  { fileStorage, videoRenderer }: CopyServices,
  { videoUri, maxByteCount, onProgress, signal }: CopyRequest,
): Promise<RenderResult | null> {
  if ((await requireByteCount(fileStorage, videoUri)) <= maxByteCount) return null;
  const source = await probeVideo(fileStorage, videoUri);
  const segment = createSegment({
    id: videoUri,
    fileUri: videoUri,
    sourceDurationMs: source.durationMs,
    interpolation: false,
  });
  const edit = { ...EMPTY_EDIT, segments: [segment] };
  const { budgetByteCount } = await measureVideoTrack(fileStorage, videoUri, maxByteCount);
  const budgetBitrate = (8 * budgetByteCount) / (source.durationMs / 1000);

  const attempts: (Attempt & { result: RenderResult })[] = [];
  const discardedPaths = new Set<string>();
  try {
    let target = getNextTarget(source, budgetBitrate, attempts);
    while (target) {
      const remainingFraction = (1 - ATTEMPT_PROGRESS_FRACTION) ** attempts.length;
      const reportProgress = (fraction: number): void =>
        onProgress(1 - remainingFraction * (1 - ATTEMPT_PROGRESS_FRACTION * fraction));
      const result = await videoRenderer.render(edit, reportProgress, signal, target);
      discardedPaths.add(result.outputUri);
      const track = await measureVideoTrack(fileStorage, result.outputUri, maxByteCount);
      throwIfAborted(signal);
      attempts.push({ target, result, fillFraction: track.trackByteCount / track.budgetByteCount });
      target = getNextTarget(source, budgetBitrate, attempts);
    }

    const best = attempts
      .filter(({ fillFraction }) => fillFraction <= 1)
      .sort((first, second) => second.fillFraction - first.fillFraction)
      .at(0);
    if (!best)
      throw new RangeError(
        `maxByteCount (${maxByteCount}) is below the smallest encoding of the video`,
      );
    discardedPaths.delete(best.result.outputUri);
    onProgress(1);
    return best.result;
  } finally {
    for (const path of discardedPaths) await tryDeleteFile(fileStorage, path);
  }
}

/** Returns the spans that copies have cached. Those of an interrupted copy let it resume. */
const getCopySpanPaths = memoizeByIdentity<FileStorage, Set<string>>(() => new Set());

/**
 * Returns the path of a cached copy within `maxByteCount`; `videoUri` itself if that fits. Unless
 * the copy exists, it requires the free space of an export, and first calls `onProgress` with 0.
 */
export async function obtainSmallerCopy(
  services: CopyServices,
  request: CopyRequest,
): Promise<string> {
  const { fileStorage } = services;
  const { videoUri, maxByteCount, onProgress } = request;
  const copyPath = `${DIRECTORIES.temporary}/${maxByteCount}-${getFileName(videoUri)}`;
  if (await hasFile(fileStorage, copyPath)) return copyPath;
  await requireFreeSpace(fileStorage, MIN_EXPORT_FREE_BYTES);
  onProgress(0);

  const copySpanPaths = getCopySpanPaths(fileStorage);
  const earlierSpanPaths = new Set(await fileStorage.listFiles(DIRECTORIES.spans));
  const result = await renderWithinLimit(services, request).finally(async () => {
    for (const path of await fileStorage.listFiles(DIRECTORIES.spans)) {
      if (!earlierSpanPaths.has(path)) copySpanPaths.add(path);
    }
  });
  if (!result) return videoUri;
  await fileStorage.moveFile(result.outputUri, copyPath);
  // No edit can reuse the spans of a copy.
  for (const path of copySpanPaths) await tryDeleteFile(fileStorage, path);
  copySpanPaths.clear();
  return copyPath;
}
