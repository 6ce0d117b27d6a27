import { countSamples } from './pcm';
import { decodeSkippingInvalidPackets } from './skip-invalid-packets';

const PACKET_MS = 20;
const PACKET_COUNT = 100;

/** A valid packet decodes to a constant, which is its index plus 1. An invalid one holds 0. */
function createPackets(invalidIndexes) {
  return Array.from({ length: PACKET_COUNT }, (_, index) => ({
    data: Uint8Array.of(invalidIndexes.includes(index) ? 0 : index + 1),
    durationMs: PACKET_MS,
  }));
}

function createDecoder({ isStrict, trimMs }) {
  return async (packets) => {
    const values = packets.map(({ data }) => data[0]);
    const validCount = [...values, 0].indexOf(0);
    const length = countSamples(validCount * PACKET_MS - trimMs);
    if (length <= 0 || (isStrict && validCount < values.length)) throw new Error('Decoding failed');
    const left = new Float32Array(length).map(
      (_, index) => values[Math.floor((index + countSamples(trimMs)) / countSamples(PACKET_MS))],
    );
    return [left, left.slice()];
  };
}

describe.each([
  { isStrict: false, trimMs: 0 },
  { isStrict: false, trimMs: 44 },
  { isStrict: true, trimMs: 44 },
])('with a decoder that has %j', (options) => {
  const decodeFile = (invalidIndexes) =>
    decodeSkippingInvalidPackets(
      { fileId: 'file', startMs: 500 },
      createPackets(invalidIndexes),
      createDecoder(options),
    );

  it.each([[[]], [[0]], [[5]], [[30, 31, 70]], [[97]], [[99]]])(
    'keeps every other packet in place when those at %j are invalid',
    async (invalidIndexes) => {
      const { pcm, startIndex } = await decodeFile(invalidIndexes);
      const indexes = [...Array(PACKET_COUNT).keys()];
      const trimmedCount = Math.round(options.trimMs / PACKET_MS);
      const isSilent = (index) =>
        [-1, ...invalidIndexes].some((start) => index >= start && index <= start + trimmedCount);
      expect(
        indexes.map((index) => pcm[0][startIndex + countSamples((index + 0.5) * PACKET_MS)] ?? 0),
      ).toEqual(indexes.map((index) => (isSilent(index) ? 0 : index + 1)));
    },
  );

  it.each([
    ['fileDamaged', 50, 1500],
    ['unsupportedCodec', 0, null],
  ])('rejects as %s when every packet from %i on is invalid', async (code, startIndex, timeMs) => {
    const invalidIndexes = [...Array(PACKET_COUNT).keys()].slice(startIndex);
    await expect(decodeFile(invalidIndexes)).rejects.toMatchObject({ code, file: 'file', timeMs });
  });
});
