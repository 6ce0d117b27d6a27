import { execFileSync, spawnSync } from 'node:child_process';

import { runFfmpeg } from '@dev/node/ffmpeg';

import { FRAME_INDEX_BIT_COUNT } from './generate-media';

export function runFfprobe(args) {
  return JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-of', 'json', ...args], { maxBuffer: 2 ** 28 }),
  );
}

export function probeFile(filePath) {
  const { streams, format } = runFfprobe(['-show_streams', '-show_format', filePath]);
  return {
    format,
    streams,
    video: streams.find((stream) => stream.codec_type === 'video'),
    audio: streams.find((stream) => stream.codec_type === 'audio'),
    durationMs: Number(format.duration) * 1000,
  };
}

/** Decodes the whole file and returns ffmpeg's error log, which is empty for a valid file. */
export function getDecodeErrors(filePath) {
  const args = ['-v', 'error', '-i', filePath, '-vsync', 'vfr', '-f', 'null', '-'];
  return spawnSync('ffmpeg', args, { encoding: 'utf8' }).stderr;
}

/** Returns the presentation time of every frame, in display order. */
export function listFrameTimesMs(filePath) {
  const { packets } = runFfprobe([
    '-select_streams',
    'v',
    '-show_entries',
    'packet=pts_time',
    filePath,
  ]);
  return packets
    .map((packet) => Number(packet.pts_time) * 1000)
    .sort((first, second) => first - second);
}

/** Decodes every frame of a video or image, upright, to RGB at a reduced size. */
export function decodeFrames(filePath, { width = 36, height = 64 } = {}) {
  const pixels = runFfmpeg([
    ...['-i', filePath, '-an', '-vsync', 'passthrough', '-enc_time_base', '1/90000'],
    ...['-vf', `scale=${width}:${height}:flags=area+accurate_rnd+full_chroma_int`],
    ...['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'],
  ]);
  const byteCount = width * height * 3;
  return Array.from({ length: pixels.length / byteCount }, (_, index) => ({
    width,
    height,
    data: pixels.subarray(index * byteCount, (index + 1) * byteCount),
  }));
}

/** Returns `[red, green, blue]` at a position given as fractions of the frame. */
export function getPixel({ width, height, data }, x, y) {
  const offset = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(offset, offset + 3)];
}

export function getMeanColor({ data }) {
  const sums = [0, 0, 0];
  data.forEach((value, index) => (sums[index % 3] += value));
  return sums.map((sum) => (3 * sum) / data.length);
}

export function getDominantChannel(color) {
  return ['red', 'green', 'blue'][color.indexOf(Math.max(...color))];
}

/** Returns the mean absolute difference per channel, from 0 to 255. */
export function compareFrames(first, second) {
  const sum = first.data.reduce(
    (total, value, index) => total + Math.abs(value - second.data[index]),
    0,
  );
  return sum / first.data.length;
}

/** Reads the index strip that `generateSegment` draws. */
export function readFrameIndex(frame) {
  let frameIndex = 0;
  for (let bit = 0; bit < FRAME_INDEX_BIT_COUNT; bit++) {
    const [, green] = getPixel(frame, (bit + 0.5) / FRAME_INDEX_BIT_COUNT, 1 / 16);
    if (green > 128) frameIndex += 2 ** bit;
  }
  return frameIndex;
}
