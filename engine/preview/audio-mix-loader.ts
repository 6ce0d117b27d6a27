import type { AudioPlan } from '@/pipeline/plan';

import type { AudioClock } from './audio-clock';
import { mixAudio } from '../audio/mix-audio';

/** How far a partial mix reaches past the clock. The full mix has this long to finish. */
const PARTIAL_MIX_MS = 8000;
/** With a larger share of the segments, decoding them twice costs more than a partial mix saves. */
const MAX_PARTIAL_SEGMENT_FRACTION = 0.25;

/** Supplies a clock with the mix of the latest plan. */
export class AudioMixLoader {
  private planKey = '';
  private timelineKey = '';
  private lastTask: Promise<unknown> = Promise.resolve();
  /** The output range in which the clock's sound is complete; null when that is all of it. */
  private partialRange: { startMs: number; endMs: number } | null = null;

  constructor(private readonly clock: AudioClock) {}

  /** Mixes run one at a time, and a plan that is replaced while it waits is skipped. */
  async loadPlan(plan: AudioPlan): Promise<void> {
    const planKey = JSON.stringify(plan);
    if (planKey === this.planKey) return;
    this.planKey = planKey;
    const isCurrent = (): boolean => planKey === this.planKey;
    // The previous mix plays on while volumes change, but not under a different picture.
    const timings = plan.segments.map(({ gain, ...timing }) => timing);
    const timelineKey = JSON.stringify([plan.durationMs, timings]);
    const isNewTimeline = timelineKey !== this.timelineKey;
    this.timelineKey = timelineKey;
    if (isNewTimeline) this.clock.setBuffer(null);

    const task = this.lastTask.then(async () => {
      if (isNewTimeline && isCurrent()) await this.loadPartialMix(plan, isCurrent);
      const pcm = isCurrent() && (await mixAudio(plan));
      if (!pcm || !isCurrent()) return;
      this.partialRange = null;
      this.clock.setBuffer(pcm);
    });
    this.lastTask = Promise.allSettled([task]);
    try {
      await task;
    } catch (error) {
      if (!isCurrent()) return;
      this.planKey = '';
      throw error;
    }
  }

  /** Makes the clock wait for the full mix once it is outside the partial one. */
  enforcePartialRange(): void {
    const { timeMs } = this.clock;
    const range = this.partialRange;
    if (!range || (timeMs >= range.startMs && timeMs < range.endMs)) return;
    this.partialRange = null;
    this.clock.setBuffer(null);
  }

  /** Mixes only the segments just ahead of the clock, so that a video of many segments starts sooner. */
  private async loadPartialMix(plan: AudioPlan, isCurrent: () => boolean): Promise<void> {
    const startMs = this.clock.timeMs;
    const endMs = startMs + PARTIAL_MIX_MS;
    const segments = plan.segments.filter(
      ({ outputStartMs, outputEndMs }) => outputEndMs > startMs && outputStartMs < endMs,
    );
    if (segments.length >= MAX_PARTIAL_SEGMENT_FRACTION * plan.segments.length) return;
    const pcm = await mixAudio({ ...plan, segments });
    if (!isCurrent()) return;
    this.partialRange = { startMs, endMs };
    this.clock.setBuffer(pcm);
    this.enforcePartialRange();
  }
}
