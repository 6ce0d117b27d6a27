import type { SegmentTiming, VideoPlan } from '@/pipeline/plan';
import { getFrameIndex } from '@/pipeline/scene';
import type { SmoothSpanList } from '@/pipeline/spans';
import { hashTree } from '@/utils/hash';

/** Returns the span of `list` that has the frame `frameIndex`, if it was encoded for `plan`. */
export function findSmoothSpan(
  list: SmoothSpanList | null,
  plan: VideoPlan,
  frameIndex: number,
): SegmentTiming | undefined {
  const span = list?.spans.find(
    ({ outputStartMs, outputEndMs }) =>
      getFrameIndex(outputStartMs) <= frameIndex && frameIndex < getFrameIndex(outputEndMs),
  );
  return span && list?.planHash === hashTree(plan) ? span : undefined;
}
