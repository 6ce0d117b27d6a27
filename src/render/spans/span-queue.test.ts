import * as fc from 'fast-check';

import { SpanQueue } from './span-queue';

/** Returns consecutive spans of 1 s. */
function createSpans(fileId, count, keyframeIntervalMs = 1000) {
  return Array.from({ length: count }, (_, index) => ({
    name: `${fileId}${index}`,
    fileId,
    keyframeMs: 1000 * index - ((1000 * index) % keyframeIntervalMs),
    firstFrameMs: 1000 * index,
    lastFrameMs: 1000 * index + 967,
  }));
}

function takeNames(spans, workerIndexes) {
  const queue = new SpanQueue(spans);
  return workerIndexes.map((workerIndex) => queue.takeSpan(workerIndex)?.task.name);
}

it('assigns whole runs in order, and splits the last one', () => {
  const spans = ['a', 'b', 'c'].flatMap((fileId) => createSpans(fileId, 2));
  expect(takeNames(spans, [0, 1, 0, 1, 0, 1]).join(' ')).toBe('a0 b0 a1 b1 c0 c1');
});

it("gives a faster worker the end of the slower one's run", () => {
  expect(takeNames(createSpans('a', 8), [0, 1, 1, 1, 1, 1, 1, 0]).join(' ')).toBe(
    'a0 a4 a5 a6 a7 a2 a3 a1',
  );
});

it('does not split a run far from its keyframe', () => {
  const spans = createSpans('a', 10, 10_000).slice(8);
  expect(takeNames(spans, [0, 1, 0])).toEqual(['a8', undefined, 'a9']);
});

it('starts a new source range after a gap', () => {
  const [first, second, , fourth] = createSpans('a', 4);
  const queue = new SpanQueue([first, second, fourth]);
  const startsMs = [0, 0, 0].map((index) => queue.takeSpan(index).sourceRange.sourceStartMs);
  expect(startsMs).toEqual([0, 0, 3000]);
});

it('assigns each span once and within its source range, in any order of requests', () => {
  const files = fc.array(fc.tuple(fc.integer({ min: 1, max: 20 }), fc.constantFrom(1000, 8000)));
  const property = fc.property(files, fc.infiniteStream(fc.nat()), (fileShapes, choices) => {
    const spans = fileShapes.flatMap((shape, index) => createSpans(`file${index}-`, ...shape));
    const queue = new SpanQueue(spans);
    const activeWorkers = [0, 1];
    const names = [];
    while (activeWorkers.length > 0) {
      const index = choices.next().value % activeWorkers.length;
      const { task, sourceRange } = queue.takeSpan(activeWorkers[index]) ?? {};
      if (!task) {
        activeWorkers.splice(index, 1);
        continue;
      }
      names.push(task.name);
      expect(sourceRange.fileId).toBe(task.fileId);
      expect(sourceRange.sourceStartMs).toBeLessThanOrEqual(task.firstFrameMs);
      expect(sourceRange.sourceEndMs).toBeGreaterThan(task.lastFrameMs);
    }
    expect(names.sort()).toEqual(spans.map(({ name }) => name).sort());
  });
  fc.assert(property, { seed: 1 });
});
