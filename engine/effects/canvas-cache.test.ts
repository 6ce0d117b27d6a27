import {
  getScratchContext,
  getStaticLayer,
  MAX_CACHED_PIXEL_COUNT,
  trimCanvasCache,
} from './canvas-cache';

jest.mock('../compositor/canvas', () => ({
  ...jest.requireActual('../compositor/canvas'),
  createCanvasContext: (width, height) => ({ canvas: { width, height } }),
}));

const SIZE = { width: 1080, height: 1920 };

test('releases the least recently used canvases above the pixel limit', () => {
  const canvases = Array.from({ length: 20 }, (_, index) => {
    const { canvas } = getScratchContext(`limit ${index}`, SIZE);
    trimCanvasCache();
    return canvas;
  });
  const keptCount = Math.floor(MAX_CACHED_PIXEL_COUNT / (SIZE.width * SIZE.height));
  expect(canvases.map(({ width }) => width)).toEqual([
    ...Array(20 - keptCount).fill(0),
    ...Array(keptCount).fill(SIZE.width),
  ]);
});

test('draws a layer once per size while other canvases are evicted', () => {
  const drawLayer = jest.fn();
  for (let index = 0; index < 20; index++) {
    getStaticLayer('art', SIZE, drawLayer);
    getStaticLayer('art', { width: 162, height: 288 }, drawLayer);
    getScratchContext(`eviction ${index}`, SIZE);
    trimCanvasCache();
  }
  expect(drawLayer).toHaveBeenCalledTimes(2);
});
