import { computeCameraLayout } from './camera-layout';

it.each([
  {
    name: 'both over the preview',
    width: 360,
    height: 640,
    top: 0,
    previewWidth: 360,
    footerHeight: 0,
  },
  {
    name: 'both over a narrowed preview',
    width: 360,
    height: 576,
    top: 0,
    previewWidth: 324,
    footerHeight: 0,
  },
  {
    name: 'the strip below a narrowed preview',
    width: 393,
    height: 760,
    top: 0,
    previewWidth: 387,
    footerHeight: 72,
  },
  {
    name: 'both off the preview',
    width: 360,
    height: 800,
    top: 72,
    previewWidth: 360,
    footerHeight: 88,
  },
])(
  'lays out the header and strip at $width x $height: $name',
  ({ width, height, top, previewWidth, footerHeight }) => {
    expect(computeCameraLayout({ width, height })).toEqual({
      preview: { top, width: previewWidth, height: (previewWidth * 16) / 9 },
      footerHeight,
    });
  },
);
