import type { Edit } from '@/domain/edit';
import {
  convertToRenderError,
  hasErrorCode,
  RenderError,
  throwIfAborted,
} from '@/pipeline/render-error';
import type { RequestContext } from '@/pipeline/rpc-peer';
import { runTasks, waitUnlessAborted } from '@/pipeline/run-tasks';
import {
  emptyDirectory,
  findUnusedVideoPath,
  tryDeleteFile,
  writeFile,
} from '@/services/file-operations';
import { DIRECTORIES } from '@/services/file-paths';
import type { RenderResult, TrackMode, VideoRenderer } from '@/services/renderer';
import { createSerialQueue } from '@/utils/serial-queue';

import { createRenderPlan, probeSources } from './create-plan';
import { requireGifsWithinLimit } from './gif-limits';
import { muxOutput, type TrackSegment, verifyOutput } from './mux';
import { createSmoothSpanPublisher } from './spans/smooth-preview';
import { RESERVED_BYTE_COUNT } from './spans/span-cache';
import { countFrames, type VideoTrack } from './spans/span-packets';
import type { SpliceServices } from './spans/splice-support';
import { TrackBuilder, type TrackRequest } from './spans/track-builder';
import { createTemporaryPath, TrackCache } from './track-cache';
import { canCopyAudio } from './track-modes';
import { createYieldPoint } from './yield-point';

type Stage = 'video' | 'audio' | 'mux';
type ProgressListener = (fraction: number) => void;
type PlannedEdit = Pick<TrackRequest, 'plan' | 'sources'>;

interface AudioTrack {
  mode: TrackMode;
  segments: TrackSegment[];
}

/** Relative duration of each stage. */
const STAGE_WEIGHTS: Record<Stage, number> = { video: 40, audio: 3, mux: 2 };

/**
 * Combines the progress of the stages into one non-decreasing whole percentage. A stage counts once
 * it reports, and shares what is left then, because a copied or cached track never does.
 */
function combineProgress(onProgress: ProgressListener): (stage: Stage) => ProgressListener {
  const remainingWeights: Record<Stage, number> = { video: 0, audio: 0, mux: STAGE_WEIGHTS.mux };
  let remainingFraction = 1;
  let reportedPercent = 0;
  return (stage) => (fraction) => {
    const weight = STAGE_WEIGHTS[stage] * (1 - fraction);
    const finishedWeight = remainingWeights[stage] - weight;
    if (finishedWeight <= 0 && fraction > 0) return;
    const { video, audio, mux } = remainingWeights;
    if (finishedWeight > 0) remainingFraction *= 1 - finishedWeight / (video + audio + mux);
    remainingWeights[stage] = weight;
    const percent = Math.floor(100 * (1 - remainingFraction));
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onProgress(percent / 100);
  };
}

function describeTrack({
  spans,
}: VideoTrack): Pick<RenderResult, 'videoMode' | 'encodedFrameCount'> {
  const encodedSpans = spans.filter(({ reason }) => reason !== null);
  const encodedFrameCount = countFrames(encodedSpans);
  if (encodedFrameCount === 0) return { videoMode: 'copy', encodedFrameCount };
  return {
    videoMode: encodedSpans.length < spans.length ? 'mixed' : 'transcode',
    encodedFrameCount,
  };
}

/** Runs `runJob`, and again without copying if that cannot give a correct file. */
function runWithFallback<T>(runJob: (allowsCopy: boolean) => Promise<T>): Promise<T> {
  return runJob(true).catch((error: unknown) => {
    if (!hasErrorCode(error, 'spliceFailed')) throw error;
    return runJob(false);
  });
}

export function createVideoRenderer(services: SpliceServices): VideoRenderer {
  const { fileStorage, engineClient } = services;
  const trackBuilder = new TrackBuilder(services);
  const publishSmoothSpans = createSmoothSpanPublisher(engineClient);
  const audioCache = new TrackCache(fileStorage, 'audio');
  // Jobs run one at a time, because one may delete a cached file that another is reading.
  const enqueueJob = createSerialQueue();

  async function planEdit(edit: Edit, signal: AbortSignal): Promise<PlannedEdit> {
    await requireGifsWithinLimit(fileStorage, edit.overlays, signal);
    const sources = await probeSources(fileStorage, edit, signal);
    return { sources, plan: createRenderPlan(edit, sources) };
  }

  /** Returns the ranges to mux: those of the sources, or one transcoded track. */
  async function buildAudioTrack(
    { plan, sources }: PlannedEdit,
    { signal, onProgress }: RequestContext,
    allowsCopy = true,
  ): Promise<AudioTrack> {
    const { audio, files } = plan;
    if (allowsCopy && (await canCopyAudio(fileStorage, sources, plan, createYieldPoint(signal)))) {
      const segments = audio.segments.map((segment) => ({
        ...segment,
        path: files[segment.fileId],
      }));
      return { mode: 'copy', segments };
    }
    const path = await audioCache.getTrackPath(audio, (writer) => {
      onProgress(0);
      const options = { files, signal, onProgress };
      return engineClient.requestOutput('renderAudio', { plan: audio }, writer, options);
    });
    const range = { sourceStartMs: 0, sourceEndMs: audio.durationMs, speedFactor: 1 };
    const segment = { ...range, path, fileId: '', outputStartMs: 0, outputEndMs: audio.durationMs };
    return { mode: 'transcode', segments: [segment] };
  }

  /** Writes the video to `path` while its spans are encoded. */
  async function writeVideo(
    request: Omit<TrackRequest, 'onProgress' | 'isBackground'>,
    path: string,
    getListener: (stage: Stage) => ProgressListener,
    allowsAudioCopy = true,
  ): Promise<Omit<RenderResult, 'outputUri'> & { creationTime: Date }> {
    let pendingAudio: Promise<AudioTrack>;
    const muxTracks = async (
      videoTrack: VideoTrack,
      signal: AbortSignal,
    ): ReturnType<typeof writeVideo> => {
      const audioTrack = await waitUnlessAborted(pendingAudio, signal);
      const creationTime = new Date();
      await writeFile(fileStorage, path, (writer) =>
        muxOutput(fileStorage, writer, {
          videoTrack,
          audioSegments: audioTrack.segments,
          durationMs: request.plan.video.durationMs,
          creationTime,
          onProgress: getListener('mux'),
          yieldIfDue: createYieldPoint(signal),
        }),
      );
      return { ...describeTrack(videoTrack), audioMode: audioTrack.mode, creationTime };
    };
    try {
      const [, result] = await runTasks(request.signal, [
        (signal) =>
          (pendingAudio = buildAudioTrack(
            request,
            { signal, onProgress: getListener('audio') },
            allowsAudioCopy,
          )),
        (signal) => {
          const context = { signal, onProgress: getListener('video'), isBackground: false };
          return trackBuilder.buildTrack({ ...request, ...context }, muxTracks);
        },
      ]);
      return result;
    } catch (error) {
      if (!allowsAudioCopy || !hasErrorCode(error, 'audioCopyFailed')) throw error;
      return writeVideo(request, path, getListener, false);
    }
  }

  /** Deletes `path` if it is a cached file, and returns whether it was. */
  async function evictCachedFile(path: string | null): Promise<boolean> {
    if (!path?.startsWith(`${DIRECTORIES.spans}/`)) return audioCache.evictPath(path);
    await tryDeleteFile(fileStorage, path);
    return true;
  }

  const ignoreProgress = (): void => undefined;
  return {
    render: (edit, onProgress, signal, target) =>
      enqueueJob(async () => {
        const temporaryPath = createTemporaryPath('output');
        const getListener = combineProgress(onProgress);
        try {
          const request = { ...(await planEdit(edit, signal)), signal, target };
          const { creationTime, ...result } = await runWithFallback((allowsCopy) =>
            writeVideo(
              { ...request, allowsCopy: allowsCopy && !target },
              temporaryPath,
              getListener,
            ),
          );
          await verifyOutput(fileStorage, temporaryPath, request.plan.video.durationMs);
          const outputUri = await findUnusedVideoPath(
            fileStorage,
            DIRECTORIES.renders,
            creationTime,
          );
          throwIfAborted(signal);
          await fileStorage.moveFile(temporaryPath, outputUri);
          onProgress(1);
          return { outputUri, ...result };
        } catch (cause) {
          await tryDeleteFile(fileStorage, temporaryPath);
          const error = convertToRenderError(cause, 'writeFailed');
          // An unreadable cached file is not the user's, and must not fail a retry too.
          if (!(await evictCachedFile(error.file))) throw error;
          throw new RenderError('verificationFailed', error.message);
        }
      }),
    prepareAudio: (edit, signal) =>
      enqueueJob(async () => {
        await buildAudioTrack(await planEdit(edit, signal), { signal, onProgress: ignoreProgress });
      }),
    prepareVideo: (edit, signal) =>
      enqueueJob(async () => {
        if ((await fileStorage.getFreeByteCount()) < RESERVED_BYTE_COUNT) return;
        const request = { ...(await planEdit(edit, signal)), signal, onProgress: ignoreProgress };
        await runWithFallback((allowsCopy) =>
          trackBuilder.buildTrack(
            {
              ...request,
              allowsCopy,
              isBackground: true,
              onSmoothSpans: (spans) => publishSmoothSpans(request.plan.video, spans),
            },
            ({ spans, waitForPath }) => Promise.all(spans.map(waitForPath)),
          ),
        );
      }),
    clearCache: () =>
      enqueueJob(async () => {
        await emptyDirectory(fileStorage, DIRECTORIES.temporary);
        await emptyDirectory(fileStorage, DIRECTORIES.spans);
      }),
  };
}
