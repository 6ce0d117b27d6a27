import type { Edit } from '@/domain/edit';
import type { AudioPlan, RenderPlan, VideoPlan } from '@/pipeline/plan';
import { convertToRenderError, RenderError, throwIfAborted } from '@/pipeline/render-error';
import type { RequestOptions } from '@/pipeline/rpc-peer';
import { runTasks } from '@/pipeline/run-tasks';
import {
  emptyDirectory,
  findUnusedVideoPath,
  tryDeleteFile,
  writeFile,
} from '@/services/file-operations';
import { DIRECTORIES } from '@/services/file-paths';
import type { RenderResult, VideoRenderer } from '@/services/renderer';
import type { FileStorage } from '@/services/storage';
import { createSerialQueue } from '@/utils/serial-queue';

import type { EngineClient } from './bridge/engine-client';
import { createRenderPlan, probeSources } from './create-plan';
import { muxOutput, type TrackSegment, verifyOutput } from './mux';
import { createTemporaryPath, TrackCache } from './track-cache';
import { selectTrackModes, type TrackModes } from './track-modes';
import { createYieldPoint } from './yield-point';

type Stage = 'video' | 'audio' | 'mux';
type ProgressListener = (fraction: number) => void;

/** Relative duration of each stage. */
const STAGE_WEIGHTS: Record<Stage, number> = { video: 40, audio: 3, mux: 1 };

/** Combines the progress of the stages that run into one non-decreasing whole percentage. */
function combineProgress(
  { videoMode, audioMode }: TrackModes,
  onProgress: ProgressListener,
): (stage: Stage) => ProgressListener {
  const completedWeights: Record<Stage, number> = { video: 0, audio: 0, mux: 0 };
  const totalWeight =
    STAGE_WEIGHTS.mux +
    (videoMode === 'transcode' ? STAGE_WEIGHTS.video : 0) +
    (audioMode === 'transcode' ? STAGE_WEIGHTS.audio : 0);
  let reportedPercent = 0;
  return (stage) => (fraction) => {
    completedWeights[stage] = STAGE_WEIGHTS[stage] * fraction;
    const { video, audio, mux } = completedWeights;
    const percent = Math.floor((100 * (video + audio + mux)) / totalWeight);
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onProgress(percent / 100);
  };
}

/** Returns the ranges to mux: the whole transcoded track at `trackPath`, or else the sources. */
function listTrackSegments({ video, files }: RenderPlan, trackPath: string | null): TrackSegment[] {
  if (trackPath === null)
    return video.segments.map((segment) => ({ ...segment, path: files[segment.fileId] }));
  const { durationMs } = video;
  const range = { sourceStartMs: 0, sourceEndMs: durationMs, speedFactor: 1 };
  return [{ ...range, path: trackPath, fileId: '', outputStartMs: 0, outputEndMs: durationMs }];
}

export function createVideoRenderer(
  fileStorage: FileStorage,
  engineClient: EngineClient,
): VideoRenderer {
  const videoCache = new TrackCache(fileStorage, 'video');
  const audioCache = new TrackCache(fileStorage, 'audio');
  // Jobs run one at a time, because one may replace a cached track that another is reading.
  const enqueueJob = createSerialQueue();

  async function planRender(
    edit: Edit,
    signal: AbortSignal,
  ): Promise<{ plan: RenderPlan; modes: TrackModes }> {
    const sources = await probeSources(fileStorage, edit, signal);
    const plan = createRenderPlan(edit, sources);
    const yieldIfDue = createYieldPoint(signal);
    return { plan, modes: await selectTrackModes(fileStorage, sources, plan, yieldIfDue) };
  }

  function transcodeVideo(
    plan: VideoPlan,
    options: RequestOptions & Pick<RenderPlan, 'files'>,
  ): Promise<string> {
    return videoCache.getTrackPath(plan, (writer) =>
      engineClient.renderTrack('renderVideo', plan, writer, options),
    );
  }

  function transcodeAudio(
    plan: AudioPlan,
    options: RequestOptions & Pick<RenderPlan, 'files'>,
  ): Promise<string> {
    return audioCache.getTrackPath(plan, (writer) =>
      engineClient.renderTrack('renderAudio', plan, writer, options),
    );
  }

  async function renderEdit(
    edit: Edit,
    temporaryPath: string,
    onProgress: ProgressListener,
    renderSignal: AbortSignal,
  ): Promise<RenderResult> {
    const { plan, modes } = await planRender(edit, renderSignal);
    const { video, audio, files } = plan;
    const getListener = combineProgress(modes, onProgress);
    const [videoPath, audioPath] = await runTasks(renderSignal, [
      async (signal) =>
        modes.videoMode === 'copy'
          ? null
          : transcodeVideo(video, { files, signal, onProgress: getListener('video') }),
      async (signal) =>
        modes.audioMode === 'copy'
          ? null
          : transcodeAudio(audio, { files, signal, onProgress: getListener('audio') }),
    ]);

    const creationTime = new Date();
    await writeFile(fileStorage, temporaryPath, (writer) =>
      muxOutput(fileStorage, writer, {
        videoSegments: listTrackSegments(plan, videoPath),
        audioSegments: listTrackSegments(plan, audioPath),
        durationMs: video.durationMs,
        creationTime,
        onProgress: getListener('mux'),
        yieldIfDue: createYieldPoint(renderSignal),
      }),
    );
    await verifyOutput(fileStorage, temporaryPath, video.durationMs);
    const outputUri = await findUnusedVideoPath(fileStorage, DIRECTORIES.renders, creationTime);
    throwIfAborted(renderSignal);
    await fileStorage.moveFile(temporaryPath, outputUri);
    onProgress(1);
    return { outputUri, ...modes };
  }

  return {
    render: (edit, onProgress, signal) =>
      enqueueJob(async () => {
        const temporaryPath = createTemporaryPath('output');
        try {
          return await renderEdit(edit, temporaryPath, onProgress, signal);
        } catch (cause) {
          await tryDeleteFile(fileStorage, temporaryPath);
          const error = convertToRenderError(cause, 'writeFailed');
          // An unreadable intermediate is not the user's file, and must not fail a retry too.
          if (
            (await videoCache.evictPath(error.file)) ||
            (await audioCache.evictPath(error.file))
          ) {
            throw new RenderError('verificationFailed', error.message);
          }
          throw error;
        }
      }),
    prepareAudio: (edit, signal) =>
      enqueueJob(async () => {
        const { plan, modes } = await planRender(edit, signal);
        if (modes.audioMode === 'copy') return;
        await transcodeAudio(plan.audio, { files: plan.files, signal });
      }),
    clearCache: () => enqueueJob(() => emptyDirectory(fileStorage, DIRECTORIES.temporary)),
  };
}
