import { ResourceCache } from './resource-cache';

jest.mock('./canvas', () => ({
  ...jest.requireActual('./canvas'),
  createCanvasContext: (width, height) => ({ canvas: { width, height } }),
}));

const SIZE = { width: 5, height: 5 };
const CANVAS_BYTE_COUNT = 100;

let cache;
beforeEach(() => {
  cache = new ResourceCache(4 * CANVAS_BYTE_COUNT);
});

test('releases the least recently used canvases above the limit, and all on disposal', () => {
  const initialize = jest.fn();
  const canvases = Array.from({ length: 6 }, (_, index) => {
    cache.startScene();
    cache.getLayerContext('art', SIZE, initialize);
    return cache.getScratchContext(`scene ${index}`, SIZE).canvas;
  });
  expect(canvases.map(({ width }) => width)).toEqual([0, 0, 0, 5, 5, 5]);
  expect(initialize).toHaveBeenCalledTimes(1);
  cache.dispose();
  expect(canvases.map(({ width }) => width)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('scenes that need more rasters than fit keep the same ones', () => {
  const reserveRasters = () => {
    cache.startScene();
    return [...'abcdef'].map((key) => cache.reserveRaster(key, 'stillRaster', SIZE, 1));
  };
  const rasters = reserveRasters();
  expect(rasters.map(Boolean)).toEqual([true, true, true, true, false, false]);
  reserveRasters().forEach((raster, index) => expect(raster).toBe(rasters[index]));
});

test('a raster in use yields to a higher priority, and an idle artwork outlasts idle rasters', () => {
  const onEvict = jest.fn();
  cache.retainArtwork('file', CANVAS_BYTE_COUNT, onEvict);
  expect(cache.reserveRaster('gif', 'animationRaster', SIZE, 3)).not.toBeNull();
  expect(cache.reserveRaster('text', 'stillRaster', SIZE, 1)).not.toBeNull();
  expect(cache.reserveRaster('gif', 'animationRaster', SIZE, 3)).toBeNull();

  cache.startScene();
  cache.startScene();
  expect(cache.reserveRaster('gif', 'animationRaster', SIZE, 3)).not.toBeNull();
  expect(onEvict).not.toHaveBeenCalled();
  cache.getScratchContext('effect', SIZE);
  expect(onEvict).toHaveBeenCalledTimes(1);
});
