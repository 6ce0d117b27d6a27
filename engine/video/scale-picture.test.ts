import { ReusableBuffer } from './i420';
import { reducePicture } from './scale-picture';

it.each([
  [3, 72, 128],
  [0.51, 72, 128],
  [0.5, 36, 64],
  [0.2, 18, 32],
  [0.01, 8, 8],
])(
  'reduces 72x128 for a minScale of %d to %dx%d, and keeps its source',
  (minScale, width, height) => {
    const source = new ReusableBuffer().getPicture({
      width: 72,
      height: 128,
      rotation: 0,
      colorSpace: {},
    });
    const stripes = source.bytes.map((_, index) => 200 * (index % 2));
    source.bytes.set(stripes);
    const result = reducePicture(source, minScale, new ReusableBuffer());
    expect(result).toMatchObject({ width, height });
    expect(result.bytes.reduce((sum, sample) => sum + sample) / result.bytes.length).toBe(100);
    expect(source.bytes).toEqual(stripes);
  },
);
