import type { Segment, TimeRange } from '@/domain/edit';
import { deleteCachedFiles } from '@/services/cached-files';
import { type Services, useServices } from '@/services/services';
import { groupByKey } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { type CacheEntries, DemandCache, type Urgency, useDemand } from './demand-cache';

const FRAME_SIZE = 192;
const MAX_FRAME_COUNT = 240;
/** Opening a file costs about as much as a frame, and a batch shows nothing until it ends. */
const BATCH_FRAME_COUNT = 4;
/** Powers of two times a second, which is the usual keyframe interval of a phone's camera. */
const MAX_STEP_MS = 1000 * 2 ** 13;
const MIN_STEP_MS = 1000 / 2 ** 5;

type FrameSource = Pick<Segment, 'fileUri' | 'timeOrigin'>;

/** The range of a segment's source that one tile of a filmstrip stands for. */
export interface FilmstripRange extends TimeRange, Urgency {
  segment: FrameSource;
}

interface FrameRequest extends FrameSource, Urgency {
  timeMs: number;
}

const getFrameCache = memoizeByIdentity(
  ({ thumbnailExtractor, fileStorage }: Services) =>
    new DemandCache<FrameRequest, string>({
      maxEntryCount: MAX_FRAME_COUNT,
      getKey: ({ fileUri, timeMs }) => `the frame at ${timeMs} ms of ${fileUri}`,
      loadBatch(missing) {
        const { fileUri, timeOrigin } = missing[0];
        const batch = missing
          .filter((request) => request.fileUri === fileUri)
          .slice(0, BATCH_FRAME_COUNT);
        const timesMs = batch.map(({ timeMs }) => timeMs);
        const extraction = thumbnailExtractor.extractFrames(
          fileUri,
          timesMs,
          FRAME_SIZE,
          timeOrigin,
        );
        return batch.map((request, index) => [request, extraction.then((uris) => uris[index])]);
      },
      disposeValue: (cacheUri) => void deleteCachedFiles(fileStorage, [cacheUri]),
    }),
);

const groupFramesByFile = memoizeByIdentity((entries: CacheEntries<FrameRequest, string>) =>
  groupByKey([...entries.values()], ({ request }) => request.fileUri),
);

/** Returns the roundest time in `range`, which tiles at other zoom levels also choose. */
export function selectFrameTimeMs({ startMs, endMs }: TimeRange): number {
  for (let stepMs = MAX_STEP_MS; stepMs >= MIN_STEP_MS; stepMs /= 2) {
    const timeMs = Math.ceil(startMs / stepMs) * stepMs;
    if (timeMs < endMs) return timeMs;
  }
  return Math.floor(startMs / MIN_STEP_MS) * MIN_STEP_MS;
}

/**
 * Returns an image URI for each of `ranges`, and extracts them in order while `canLoad`. A range
 * shows the nearest extracted frame of its file meanwhile; null if there is none.
 */
export function useFilmstripFrames(
  ranges: readonly FilmstripRange[],
  canLoad = true,
): (string | null)[] {
  const requests = ranges.map(({ segment: { fileUri, timeOrigin }, isOffScreen, ...range }) => ({
    fileUri,
    timeOrigin,
    isOffScreen,
    timeMs: selectFrameTimeMs(range),
  }));
  const entries = useDemand(getFrameCache(useServices()), canLoad ? requests : []);
  return requests.map(({ fileUri, timeMs }) => {
    let nearest: { uri: string | null; distanceMs: number } = { uri: null, distanceMs: Infinity };
    for (const { request, value: uri } of groupFramesByFile(entries).get(fileUri) ?? []) {
      const distanceMs = Math.abs(request.timeMs - timeMs);
      if (distanceMs < nearest.distanceMs) nearest = { uri, distanceMs };
    }
    return nearest.uri;
  });
}
