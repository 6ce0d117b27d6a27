import type { AudioPlan } from '@/render/plan';

import { mixAudio } from '../audio/mix-audio';
import type { AudioClock } from './audio-clock';

/** Supplies a clock with the mix of the latest plan. */
export class SoundLoader {
  private planKey = '';
  private timelineKey = '';
  private lastMix: Promise<unknown> = Promise.resolve();

  constructor(private readonly clock: AudioClock) {}

  /** Mixes run one at a time, and a plan that is replaced while it waits is skipped. */
  async loadPlan(plan: AudioPlan): Promise<void> {
    const planKey = JSON.stringify(plan);
    if (planKey === this.planKey) return;
    this.planKey = planKey;
    // The previous mix plays on while volumes change, but not under a different picture.
    const timelineKey = JSON.stringify([plan.durationMs, plan.clips]);
    if (timelineKey !== this.timelineKey) this.clock.setSound(null);
    this.timelineKey = timelineKey;

    const mix = this.lastMix.then(() => (planKey === this.planKey ? mixAudio(plan) : null));
    this.lastMix = Promise.allSettled([mix]);
    try {
      const pcm = await mix;
      if (pcm && planKey === this.planKey) this.clock.setSound(pcm);
    } catch (error) {
      if (planKey !== this.planKey) return;
      this.planKey = '';
      throw error;
    }
  }
}
