import { MAX_OVERLAY_COUNT } from './limits';
import { findFreePosition, isOverlayVisible } from './overlay-rules';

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

it('places the first overlay in the centre, and each later one elsewhere', () => {
  const overlays = [];
  while (overlays.length < MAX_OVERLAY_COUNT) overlays.push(findFreePosition(overlays));
  expect(overlays[0]).toEqual({ x: 0.5, y: 0.5 });
  expect(new Set(overlays.map(({ x, y }) => `${x} ${y}`)).size).toBe(MAX_OVERLAY_COUNT);
});
