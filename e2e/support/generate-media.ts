import { generateMedia } from '@dev/node/ffmpeg';

export const FRAME_INDEX_BIT_COUNT = 12;

/** Draws the frame index as white and black columns in the top eighth, lowest bit first. */
function getFrameIndexFilter() {
  const bitFilters = Array.from(
    { length: FRAME_INDEX_BIT_COUNT },
    (_, bit) =>
      `drawbox=x=iw*${bit}/${FRAME_INDEX_BIT_COUNT}:w=iw/${FRAME_INDEX_BIT_COUNT}:h=ih/8:c=white:t=fill:enable='mod(floor(n/${2 ** bit}),2)'`,
  );
  return ['drawbox=h=ih/8:c=black:t=fill', ...bitFilters].join(',');
}

/**
 * Returns the path of an H.264 clip: one colour below a frame index strip, or the lavfi graph
 * `video`. `audio` is a lavfi graph, or null for no audio track.
 */
export function generateSegment({
  seconds = 2,
  size = '360x640',
  frameRate = 30,
  color = 'gray',
  video = `color=c=${color}:s=${size}:r=${frameRate},${getFrameIndexFilter()}`,
  toneHz = 440,
  sampleRate = 48_000,
  channelCount = 2,
  audio = `aevalsrc=0.25*sin(2*PI*${toneHz}*t):s=${sampleRate}:c=${channelCount}c`,
  outputArgs = [],
  extension = '.mp4',
} = {}) {
  return generateMedia(
    [
      ...['-f', 'lavfi', '-i', video],
      ...(audio === null ? [] : ['-f', 'lavfi', '-i', audio]),
      ...['-t', String(seconds), '-c:v', 'libx264', '-preset', 'veryfast', '-g', '30'],
      ...['-pix_fmt', 'yuv420p', '-c:a', 'aac', ...outputArgs],
    ],
    extension,
  );
}

export function generateTone({
  seconds = 2,
  toneHz = 1000,
  amplitude = 0.25,
  extension = '.wav',
} = {}) {
  const source = `aevalsrc=${amplitude}*sin(2*PI*${toneHz}*t):s=44100:c=2c:d=${seconds}`;
  return generateMedia(['-f', 'lavfi', '-i', source], extension);
}
