import { isOverlayVisible } from './overlay-rules';

it.each([
  ['multiplication first', (index) => (index * 1000) / 30],
  ['division first', (index) => (index / 30) * 1000],
])('maps a range to exactly its frames when times use %s', (_, getFrameTimeMs) => {
  for (let startMs = 0; startMs < 55_000; startMs += 100) {
    const firstIndex = (startMs * 3) / 100;
    const visibility = [-1, 0, 149, 150].map((offset) =>
      isOverlayVisible({ startMs, endMs: startMs + 5000 }, getFrameTimeMs(firstIndex + offset)),
    );
    expect(visibility).toEqual([false, true, true, false]);
  }
});
