import type { VideoSample } from 'mediabunny';

import type { EffectSelection } from '@/domain/edit';
import { type AudioPlan, HD_SIZE, type SegmentTiming, type VideoPlan } from '@/pipeline/plan';
import { isCancellationError, serializeError } from '@/pipeline/render-error';
import {
  type Drawing,
  EMPTY_DRAWING,
  evaluateScene,
  getFrameIndex,
  getSourceTimeMs,
  type Scene,
} from '@/pipeline/scene';
import type { SmoothSpanList } from '@/pipeline/spans';
import { createSerialQueue } from '@/utils/serial-queue';

import { callApp } from '../app-bridge';
import { AudioClock } from './audio-clock';
import { AudioMixLoader } from './audio-mix-loader';
import { findBrightFrame, type SourceFrame } from './bright-frame';
import { EffectThumbnails } from './effect-thumbnails';
import { findScene, getContainingFrameIndex } from './find-scene';
import { KeyframeReader } from './keyframe-reader';
import { MatrixCorrector } from './matrix-corrector';
import { findSmoothSpan } from './smooth-spans';
import { type CanvasContext, createCanvasContext, resizeCanvas } from '../compositor/canvas';
import type { Compositor } from '../compositor/compositor';
import { TimelineReader } from '../video/timeline-reader';

const SMALL_PREVIEW_SIZE = { width: 540, height: 960 } as const;
const REPORT_INTERVAL_MS = 100;
/** Seeks that queue up and move further than this are a scrub that exact frames cannot follow. */
const FAST_SCRUB_FRAME_COUNT = 15;
/** A fast scrub has ended when no seek follows for this long. */
const FAST_SCRUB_TIMEOUT_MS = 80;

type Accuracy = 'exact' | 'keyframe';

/** Plays a plan in a loop. The picture follows the audio clock, and drops frames when behind. */
export class PreviewPlayer {
  private readonly clock = new AudioClock();
  private readonly audioMixLoader = new AudioMixLoader(this.clock);
  private readonly timelineReader = new TimelineReader();
  private readonly keyframeReader = new KeyframeReader();
  private readonly matrixCorrector = new MatrixCorrector();
  /** A reader's frame is valid until its next read, so each use of the readers runs alone. */
  private readonly enqueueRead = createSerialQueue();
  private readonly effectThumbnails: EffectThumbnails;
  /** A scene is drawn in several steps, which the display must not show. */
  private readonly backBuffer = createCanvasContext(9, 16, { alpha: false });
  private loadedPlan: VideoPlan | null = null;
  private requestedPlan: VideoPlan | null = null;
  private smoothSpans: SmoothSpanList | null = null;
  private planLoad: Promise<void> | undefined;
  private lastFrameIndex = -1;
  /** Resolvers of the requests that the next drawn frame satisfies. */
  private drawRequests: (() => void)[] = [];
  private lastRequestAtMs = 0;
  private isDrawing = false;
  private reportIntervalId: number | undefined;

  constructor(
    private readonly context: CanvasContext,
    private readonly compositor: Compositor,
  ) {
    this.effectThumbnails = new EffectThumbnails(compositor, () => this.findThumbnailFrame());
  }

  /** Resolves once the picture is drawn; the sound loads in the background. */
  async loadPlan(video: VideoPlan, audio: AudioPlan, timeMs?: number): Promise<void> {
    this.requestedPlan = video;
    const loadAudio = (): void =>
      void this.audioMixLoader.loadPlan(audio).catch((error: unknown) => this.reportError(error));
    // The first picture does not compete with the sound for the bridge.
    const isFirstPlan = this.loadedPlan === null;
    if (!isFirstPlan) loadAudio();
    if (timeMs !== undefined) this.clock.seekToTime(timeMs);
    if (this.clock.timeMs > video.durationMs) this.clock.seekToTime(video.durationMs);
    await (this.planLoad = this.compositor.loadPlan(video));
    if (this.requestedPlan !== video) return;
    this.loadedPlan = video;
    await this.requestDraw();
    if (isFirstPlan && this.requestedPlan === video) loadAudio();
  }

  loadSmoothSpans(list: SmoothSpanList): void {
    this.smoothSpans = list;
  }

  async seekToTime(timeMs: number): Promise<void> {
    this.clock.seekToTime(timeMs);
    // `timeMs` refers to the requested plan.
    await Promise.allSettled([this.planLoad]);
    await this.requestDraw();
  }

  resetMedia(): Promise<void> {
    void this.enqueueRead(async () => this.timelineReader.closeReaders());
    this.clock.replaceOutput();
    return this.requestDraw();
  }

  setPlaying(isPlaying: boolean): void {
    this.clock.setPlaying(isPlaying);
    const reportPlayback = (): void => {
      this.clock.recoverFromStall();
      this.audioMixLoader.enforcePartialRange();
      const { timeMs, isRunning } = this.clock;
      void callApp('reportPlayback', { timeMs, isPlaying: isRunning });
    };
    window.clearInterval(this.reportIntervalId);
    if (isPlaying) this.reportIntervalId = window.setInterval(reportPlayback, REPORT_INTERVAL_MS);
    reportPlayback();
    if (isPlaying) void this.requestDraw();
  }

  renderEffectThumbnail(effects: EffectSelection): Promise<{ base64: string }> {
    return this.effectThumbnails.renderThumbnail(effects);
  }

  private findThumbnailFrame(): Promise<SourceFrame> {
    const plan = this.requestedPlan;
    if (!plan) throw new Error('loadPreview must precede renderEffectThumbnail');
    return findBrightFrame(this.clock.timeMs, plan.durationMs, (timeMs) =>
      this.enqueueRead(async () => {
        const scene = findScene(plan, timeMs);
        const sample = await this.readSample(plan, scene, 'exact');
        return { sample: sample.clone(), appearance: scene.appearance };
      }),
    );
  }

  private reportError(error: unknown): void {
    if (isCancellationError(error)) return;
    this.setPlaying(false);
    void callApp('reportPreviewError', serializeError(error));
  }

  private requestDraw(): Promise<void> {
    return new Promise((resolve) => {
      this.drawRequests.push(resolve);
      this.lastRequestAtMs = performance.now();
      if (!this.isDrawing) void this.runDrawLoop();
    });
  }

  private async runDrawLoop(): Promise<void> {
    this.isDrawing = true;
    while (this.drawRequests.length > 0 || this.clock.isPlaying) {
      const skippedCount = Math.abs(
        getContainingFrameIndex(this.clock.timeMs) - this.lastFrameIndex,
      );
      if (this.drawRequests.length > 1 && skippedCount > FAST_SCRUB_FRAME_COUNT) {
        await this.followFastScrub();
      }
      const requests = this.drawRequests.splice(0);
      if (requests.length > 0 || skippedCount > 0) await this.drawAtClock('exact');
      requests.forEach((resolve) => resolve());
      // Decoded frames can be ready at once; without this, a slow draw would starve the page.
      if (this.clock.isPlaying) await new Promise(requestAnimationFrame);
    }
    this.isDrawing = false;
  }

  /** Shows keyframes for as long as seeks keep arriving. */
  private async followFastScrub(): Promise<void> {
    while (
      !this.clock.isPlaying &&
      performance.now() - this.lastRequestAtMs < FAST_SCRUB_TIMEOUT_MS
    ) {
      if (getContainingFrameIndex(this.clock.timeMs) !== this.lastFrameIndex)
        await this.drawAtClock('keyframe');
      else await new Promise(requestAnimationFrame);
    }
    this.keyframeReader.close();
  }

  private async readSample(
    plan: VideoPlan,
    { segmentIndex, sourceTimeMs }: Scene,
    accuracy: Accuracy,
  ): Promise<VideoSample> {
    const segment = plan.segments[segmentIndex];
    let sample: VideoSample | null = null;
    if (accuracy === 'keyframe') {
      // Their read-ahead would compete for the bridge.
      this.timelineReader.closeReaders();
      sample = await this.keyframeReader.getKeyframe(segment, sourceTimeMs);
    }
    const nextRange = this.findNextRange(plan, segment);
    sample ??= await this.timelineReader.getFrame(segment, sourceTimeMs, nextRange);
    return this.matrixCorrector.correctSample(sample, segment.sourceMatrix);
  }

  /** Returns what plays after `range`, so that its decoder can open in time. */
  private findNextRange(plan: VideoPlan, range: SegmentTiming): SegmentTiming | undefined {
    if (!this.clock.isPlaying) return undefined;
    const frameIndex = getFrameIndex(range.outputEndMs) % getFrameIndex(plan.durationMs);
    return (
      findSmoothSpan(this.smoothSpans, plan, frameIndex) ??
      plan.segments[evaluateScene(plan, frameIndex).segmentIndex]
    );
  }

  /** A prepared span has its effects and overlays in its pictures, so nothing is drawn on it. */
  private async readPicture(
    plan: VideoPlan,
    scene: Scene,
    accuracy: Accuracy,
  ): Promise<{ sample: VideoSample; drawing: Drawing }> {
    const span = accuracy === 'exact' && findSmoothSpan(this.smoothSpans, plan, scene.frameIndex);
    if (span) {
      const timeMs = getSourceTimeMs(span, scene.frameIndex);
      const [result] = await Promise.allSettled([
        this.timelineReader.getFrame(span, timeMs, this.findNextRange(plan, span)),
      ]);
      if (result.status === 'fulfilled') return { sample: result.value, drawing: EMPTY_DRAWING };
      // The cache can delete a span at any time.
      this.smoothSpans = null;
    }
    return { sample: await this.readSample(plan, scene, accuracy), drawing: scene };
  }

  /** Reports a failure to the app instead of rejecting. */
  private async drawAtClock(accuracy: Accuracy): Promise<void> {
    this.lastFrameIndex = getContainingFrameIndex(this.clock.timeMs);
    const plan = this.loadedPlan;
    if (!plan) return;
    const scene = findScene(plan, this.clock.timeMs);
    const isLarge = window.innerHeight * window.devicePixelRatio > HD_SIZE.height;
    const { width, height } = isLarge ? HD_SIZE : SMALL_PREVIEW_SIZE;
    await this.enqueueRead(async () => {
      const { sample, drawing } = await this.readPicture(plan, scene, accuracy);
      resizeCanvas(this.backBuffer, width, height);
      await this.compositor.drawScene(this.backBuffer, drawing, sample);
      resizeCanvas(this.context, width, height);
      this.context.drawImage(this.backBuffer.canvas, 0, 0);
    }).catch((error: unknown) => this.reportError(error));
  }
}
