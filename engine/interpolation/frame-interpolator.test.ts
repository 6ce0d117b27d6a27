import { FrameInterpolator } from './frame-interpolator';

const SIZE = { width: 128, height: 96 };
const FRACTIONS = [0.1, 0.25, 0.5, 0.75];
const { floor, imul, sin } = Math;

/** The sample of a plane (0 to 2) at a luma position. */
type Scene = (x: number, y: number, planeIndex: number) => number;

/** Returns seeded value noise from 48 to 208, which can be sampled at fractional positions. */
function createTexture(seed: number, cellSize = 7): Scene {
  const hashCell = (column: number, row: number, planeIndex: number) => {
    const hash =
      imul(column + 999, 374761393) ^ imul(row + 999 * (3 * seed + planeIndex), 668265263);
    return 48 + (imul(hash ^ (hash >>> 13), 1274126177) >>> 24) * 0.625;
  };
  const mixValues = (start: number, end: number, fraction: number) =>
    start + (end - start) * fraction * fraction * (3 - 2 * fraction);
  return (x, y, planeIndex) => {
    const column = floor(x / cellSize);
    const row = floor(y / cellSize);
    const sampleRow = (index: number) =>
      mixValues(
        hashCell(column, index, planeIndex),
        hashCell(column + 1, index, planeIndex),
        x / cellSize - column,
      );
    return mixValues(sampleRow(row), sampleRow(row + 1), y / cellSize - row);
  };
}

const background = createTexture(1);
const foreground = createTexture(2);

function renderScene(scene: Scene, { width, height } = SIZE) {
  const picture = new Uint8Array(1.5 * width * height);
  let offset = 0;
  [1, 2, 2].forEach((step, planeIndex) => {
    for (let y = 0; y < height; y += step)
      for (let x = 0; x < width; x += step) picture[offset++] = scene(x, y, planeIndex) + 0.5;
  });
  return picture;
}

/** Adds the scenes at times 0 and 1, and returns a function that computes a picture between them. */
function loadPair(
  getScene: (time: number) => Scene,
  size = SIZE,
  interpolator = new FrameInterpolator(size),
) {
  interpolator.addPicture(renderScene(getScene(0), size));
  interpolator.addPicture(renderScene(getScene(1), size));
  return (fraction: number) => {
    const picture = new Uint8Array(1.5 * size.width * size.height);
    interpolator.writePicture(fraction, picture);
    return picture;
  };
}

/** Returns the root mean square difference of the samples whose offset `isIncluded` accepts. */
function measureError(
  actual: Uint8Array,
  expected: Uint8Array,
  isIncluded = (_offset: number) => true,
) {
  let sum = 0;
  let count = 0;
  actual.forEach((sample, offset) => {
    if (!isIncluded(offset)) return;
    sum += (sample - expected[offset]) ** 2;
    count++;
  });
  return Math.sqrt(sum / count);
}

function selectLuma(isIncluded: (x: number, y: number) => boolean, { width, height } = SIZE) {
  return (offset: number) =>
    offset < width * height && isIncluded(offset % width, floor(offset / width));
}

function createPan(dx: number, dy: number, texture = background) {
  return (time: number): Scene =>
    (x, y, planeIndex) =>
      texture(x - dx * time, y - dy * time, planeIndex);
}

describe('FrameInterpolator', () => {
  it('leaves a static scene unchanged', () => {
    const computePicture = loadPair(() => background);
    for (const fraction of FRACTIONS)
      expect(measureError(computePicture(fraction), renderScene(background))).toBe(0);
  });

  it('returns the real pictures at fractions 0 and 1', () => {
    const getScene = createPan(3, 1);
    const computePicture = loadPair(getScene);
    for (const time of [0, 1])
      expect(measureError(computePicture(time), renderScene(getScene(time)))).toBe(0);
  });

  it.each([
    [0.6, 0],
    [5.4, -2.7],
    [-1.5, 13.3],
  ])('follows a pan by (%d, %d) in luma and chroma', (dx, dy) => {
    const getScene = createPan(dx, dy);
    const computePicture = loadPair(getScene);
    for (const fraction of FRACTIONS)
      expect(measureError(computePicture(fraction), renderScene(getScene(fraction)))).toBeLessThan(
        2,
      );
  });

  it('follows a pan in a picture whose motion is estimated at half size', () => {
    const size = { width: 1002, height: 602 };
    const getScene = createPan(41.5, -6.2, createTexture(1, 24));
    const picture = loadPair(getScene, size)(0.25);
    expect(measureError(picture, renderScene(getScene(0.25), size))).toBeLessThan(1);
  });

  it('does not shift a repeating pattern by a period', () => {
    const size = { width: 270, height: 270 };
    const getScene = createPan(1.3, -1.2, (x, y) => 128 + 40 * sin(x / 2.25) + 40 * sin(y / 2.6));
    const picture = loadPair(getScene, size)(0.5);
    expect(measureError(picture, renderScene(getScene(0.5), size))).toBeLessThan(2);
  });

  it('takes content at the edges from the picture that shows it', () => {
    const getScene = createPan(12, 0);
    const isAtEdge = selectLuma((x) => x < 6 || x >= SIZE.width - 6);
    expect(
      measureError(loadPair(getScene)(0.5), renderScene(getScene(0.5)), isAtEdge),
    ).toBeLessThan(1);
  });

  it.each([1, 5])('moves an object against the background that it covers, at scale %d', (scale) => {
    const size = { width: SIZE.width * scale, height: SIZE.height * scale };
    const getScene =
      (time: number): Scene =>
      (lumaX, lumaY, planeIndex) => {
        const x = lumaX / scale - 4 * time;
        const y = lumaY / scale;
        const isCovered = x >= 36 && x < 84 && y >= 24 && y < 72;
        return isCovered ? foreground(x, y, planeIndex) : background(x + 6 * time, y, planeIndex);
      };
    const picture = loadPair(getScene, size)(0.5);
    const expected = renderScene(getScene(0.5), size);
    const isInObject = selectLuma(
      (x, y) => x > 48 * scale && x < 76 * scale && y > 34 * scale && y < 62 * scale,
      size,
    );
    expect(measureError(picture, expected, isInObject)).toBeLessThan(1);
    expect(measureError(picture, expected)).toBeLessThan(5);
  });

  it.each<[string, Scene]>([
    ['a scene cut', foreground],
    ['a flash', (x, y, planeIndex) => background(x - 3, y, planeIndex) + (planeIndex ? 0 : 40)],
  ])('copies the nearer picture at %s', (_, secondScene) => {
    const computePicture = loadPair((time) => (time === 0 ? background : secondScene));
    expect(measureError(computePicture(0.5), renderScene(background))).toBe(0);
    expect(measureError(computePicture(0.6), renderScene(secondScene))).toBe(0);
  });

  it('copies the nearer picture around a sudden obstruction, and follows the pan elsewhere', () => {
    const size = { width: 384, height: 64 };
    const getPan = createPan(4, 0);
    const getScene =
      (time: number): Scene =>
      (x, y, planeIndex) =>
        time === 1 && x < 40 ? 24 : getPan(time)(x, y, planeIndex);
    const computePicture = loadPair(getScene, size);
    for (const fraction of [0.25, 0.75]) {
      const picture = computePicture(fraction);
      const nearer = renderScene(getScene(Math.round(fraction)), size);
      const panned = renderScene(getPan(fraction), size);
      const isObstructed = selectLuma((x) => x < 56, size);
      const isDistant = selectLuma((x) => x >= 128, size);
      expect(measureError(picture, nearer, isObstructed)).toBe(0);
      expect(measureError(picture, panned, isDistant)).toBeLessThan(1);
    }
  });

  it('computes the same picture whatever was added before, from a reused input buffer', () => {
    const getScene = createPan(5.4, -2.7);
    const interpolator = new FrameInterpolator(SIZE);
    const buffer = loadPair(createPan(-9, 3, foreground), SIZE, interpolator)(0.5);
    for (const time of [0, 1]) {
      buffer.set(renderScene(getScene(time)));
      interpolator.addPicture(buffer);
      interpolator.writePicture(0.5, buffer);
    }
    expect(measureError(buffer, loadPair(getScene)(0.5))).toBe(0);
  });

  it.each([
    [2, 2],
    [6, 70],
    [10, 10],
    [18, 22],
    [130, 66],
  ])('writes every sample at %dx%d', (width, height) => {
    const picture = loadPair(createPan(1.5, -1), { width, height })(0.4);
    expect(picture.filter((sample) => sample < 48 || sample > 208)).toHaveLength(0);
  });

  it('rejects invalid arguments', () => {
    expect(() => new FrameInterpolator({ width: 15, height: 16 })).toThrow('width (15)');
    const interpolator = new FrameInterpolator({ width: 2, height: 2 });
    expect(() => interpolator.addPicture(new Uint8Array(4))).toThrow(
      'picture.length (4) must be 6',
    );
    expect(() => interpolator.writePicture(NaN, new Uint8Array(6))).toThrow('fraction (NaN)');
    expect(() => interpolator.writePicture(0.5, new Uint8Array(6))).toThrow('2 added pictures');
  });
});
