import { OUTPUT_FRAME_RATE } from '@/pipeline/plan';

import type { SpanPlan } from './plan-spans';
import type { Span } from './segment-spans';

const MAX_MERGED_FRAME_COUNT = 5 * OUTPUT_FRAME_RATE;

/**
 * Joins neighbouring encoded spans. Each span costs a keyframe and a restart of the encoder's rate
 * control, which takes a large part of a low bitrate.
 */
export function mergeSpans(plan: SpanPlan): SpanPlan {
  const spans: Span[] = [];
  for (const span of plan.spans) {
    const previous = spans.at(-1);
    const isMergeable =
      previous?.segment === span.segment &&
      previous.reason !== null &&
      span.reason !== null &&
      previous.frames.length + span.frames.length <= MAX_MERGED_FRAME_COUNT;
    if (isMergeable) previous.frames.push(...span.frames);
    else spans.push({ ...span, frames: [...span.frames] });
  }
  return { ...plan, spans };
}
