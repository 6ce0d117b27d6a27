import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

import { getDescriptionBytes } from '@/pipeline/decoder-config';
import { parseAvcConfig, parseOnlySps } from '@/pipeline/h264/avc-config';
import { splitNalUnits } from '@/pipeline/h264/nal-units';
import { rewriteSpan } from '@/pipeline/h264/rewrite-span';
import { generateMedia } from '@dev/node/ffmpeg';

const START_CODE = Uint8Array.of(0, 0, 0, 1);
/** The fade makes libx264 use weighted prediction. */
const VIDEO = 'testsrc2=s=56x96:r=30,noise=alls=8:allf=t,fade=in:0:40';
const HASH_ARGS = ['-vsync', 'drop', '-f', 'framemd5', '-'];

function parseHashes(output) {
  return output.toString().match(/[0-9a-f]{32}$/gm);
}

async function encodeSpan(parameters, frameCount) {
  const options = Object.entries({ ...parameters, scenecut: 0, threads: 1 });
  const filePath = generateMedia([
    ...['-f', 'lavfi', '-i', VIDEO, '-frames:v', String(frameCount), '-c:v', 'libx264'],
    ...['-x264-params', options.map((entry) => entry.join('=')).join(':')],
  ]);
  const input = new Input({ formats: [MP4], source: new BufferSource(readFileSync(filePath)) });
  const [track] = await input.getVideoTracks();
  const packets = [];
  for await (const { data } of new EncodedPacketSink(track).packets()) packets.push(data);
  const config = parseAvcConfig(getDescriptionBytes(await track.getDecoderConfig()));
  return { config, packets };
}

function createByteStream({ config, packets }) {
  const nalUnits = [...config.spsUnits, ...config.ppsUnits, ...packets.flatMap(splitNalUnits)];
  return Buffer.concat(nalUnits.flatMap((nalUnit) => [START_CODE, nalUnit]));
}

/** Returns the hash of each frame of `spans`, each under its own parameter sets. */
function decodeSpans(spans) {
  const args = ['-v', 'error', '-err_detect', 'explode', '-f', 'h264', '-i', '-', ...HASH_ARGS];
  const input = Buffer.concat(spans.map(createByteStream));
  const { stdout, stderr } = spawnSync('ffmpeg', args, { input });
  expect(stderr.toString()).toBe('');
  return parseHashes(stdout);
}

async function expectLosslessSplice(baseParameters, spanParameters, options) {
  // 36 frames wrap a frame_num of 4 bits twice, and one of 5 bits once.
  const [base, span] = [await encodeSpan(baseParameters, 6), await encodeSpan(spanParameters, 36)];
  const { config, packets } = rewriteSpan(span, base.config, options);
  const spliced = { config, packets: [...base.packets, ...packets, ...base.packets] };

  const hashes = decodeSpans([base, span, base, spliced]);
  expect(hashes).toHaveLength(96);
  expect(hashes.slice(48)).toEqual(hashes.slice(0, 48));
  expect(config.spsUnits).toEqual(base.config.spsUnits);
  expect([base, span].map((item) => parseOnlySps(item.config).pictureOrderBitCount > 0)).toEqual(
    [baseParameters, spanParameters].map(({ bframes }) => bframes > 0),
  );
}

for (const [cabac, entropyCoding] of ['CAVLC', 'CABAC'].entries()) {
  for (const [spanOrderType, baseOrderType] of [
    [0, 0],
    [0, 2],
    [2, 0],
    [2, 2],
  ]) {
    test(`a ${entropyCoding} span of picture order type ${spanOrderType} decodes unchanged in a track of type ${baseOrderType}`, () => {
      // libx264 uses type 0 with B-frames, and a longer frame_num with more reference frames.
      const baseParameters = fc.record({
        cabac: fc.constantFrom(0, 1),
        bframes: fc.constant(baseOrderType === 0 ? 3 : 0),
        ref: fc.constantFrom(4, 16),
      });
      const spanParameters = fc.record({
        cabac: fc.constant(cabac),
        // With this bias, B-frames are declared but never used.
        bframes: fc.constant(spanOrderType === 0 ? 1 : 0),
        'b-bias': fc.constant(-90),
        ref: fc.integer({ min: 1, max: 4 }),
        slices: fc.integer({ min: 1, max: 3 }),
        weightp: fc.constantFrom(0, 2),
        'no-deblock': fc.constantFrom(0, 1),
        crf: fc.integer({ min: 14, max: 36 }),
      });
      const options = fc.record({
        idrPictureId: fc.constantFrom(null, 100),
        newPpsId: fc.constantFrom('lowest', 'derived'),
      });
      return fc.assert(
        fc.asyncProperty(baseParameters, spanParameters, options, expectLosslessSplice),
        { seed: 100 * cabac + 10 * spanOrderType + baseOrderType, numRuns: 3, endOnFailure: true },
      );
    });
  }
}

for (const [name, baseParameters, spanParameters, expectedMessage] of [
  ['more reference frames', { ref: 1, bframes: 0 }, { ref: 2, bframes: 0 }, /does not fit/],
  ['a higher profile', { '8x8dct': 0 }, { ref: 1, bframes: 0 }, /does not fit/],
  ['B-frames', { ref: 16 }, { 'b-adapt': 0 }, /slice_type/],
  ['an interlaced base', { interlaced: 1 }, { ref: 1, bframes: 0 }, /does not fit/],
]) {
  test(`refuses a span with ${name}`, async () => {
    const [base, span] = [await encodeSpan(baseParameters, 6), await encodeSpan(spanParameters, 6)];
    const options = { idrPictureId: null, newPpsId: 'lowest' };
    expect(() => rewriteSpan(span, base.config, options)).toThrow(expectedMessage);
  });
}
