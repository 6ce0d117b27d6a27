import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { test } from '@playwright/test';
import * as fc from 'fast-check';
import { Logging, LogLevel } from 'mediabunny';

import { createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import { videoPlanSchema } from '@/pipeline/plan';
import { APP_METHODS } from '@/pipeline/protocol';
import { createRenderPlan } from '@/render/create-plan';
import { hasMissingSamples } from '@/render/detect-truncation';
import { isPermanentFileError } from '@/render/error-messages';
import { extractAudio } from '@/render/extract-audio';
import { readAudioInput } from '@/render/media-input';
import { probeAudioDurationMs, probeVideo } from '@/render/probe';
import { createYieldPoint } from '@/render/yield-point';
import { createMemoryFileStorage } from '@dev/fakes/memory-file-storage';
import { generateMedia } from '@dev/node/ffmpeg';

import { generateSegment, generateTone } from '../support/generate-media';
import { setEditList } from '../support/generate-sources';

const PATH = 'imports/mutated';
const RUN_COUNT = 100;
const MAX_CPU_MS = 2000;

function generateClip(outputArgs, extension) {
  const audio = 'anullsrc=r=8000:cl=mono';
  return generateSegment({ seconds: 1, video: 'color=s=16x16:r=5', audio, outputArgs, extension });
}

const SOURCES = {
  'MP4 with an edit list': () =>
    setEditList(generateClip([]), [
      [null, 100],
      [600, 400],
      [0, 400],
    ]),
  'fragmented MP4': () => generateClip(['-g', '2', '-movflags', 'frag_keyframe']),
  Matroska: () => generateClip([], '.mkv'),
  MP3: () => generateTone({ seconds: 0.2, extension: '.mp3' }),
  FLAC: () =>
    generateMedia(
      ['-f', 'lavfi', '-i', 'anullsrc=d=0.5', '-metadata_header_padding', '0'],
      '.flac',
    ),
};

/** Each reads the file at `PATH`, and asserts that its result is usable. */
const READERS = [
  async (fileStorage) => {
    const source = await probeVideo(fileStorage, PATH);
    assert(Number.isInteger(source.durationMs));
    const segments = [createSegment({ id: 'a', fileUri: PATH, sourceDurationMs: 1000 })];
    const { video } = createRenderPlan({ ...EMPTY_EDIT, segments }, new Map([[PATH, source]]));
    const pieces = videoPlanSchema.parse(video).segments;
    assert.deepEqual(
      [...pieces.map(({ outputStartMs }) => outputStartMs), 1000],
      [0, ...pieces.map(({ outputEndMs }) => outputEndMs)],
    );
  },
  async (fileStorage) => {
    assert(Number.isInteger(await probeAudioDurationMs(fileStorage, PATH)));
  },
  async (fileStorage) => {
    const range = { startMs: 0, endMs: 1000 };
    APP_METHODS.extractAudio.result.parse(
      await extractAudio(fileStorage, PATH, range, createYieldPoint()),
    );
  },
  (fileStorage) =>
    readAudioInput(fileStorage, PATH, (input, reader) =>
      hasMissingSamples(input, reader, createYieldPoint()),
    ),
];

for (const [name, generateFile] of Object.entries(SOURCES)) {
  test(`a mutated ${name} gives a value or a named error, in bounded time`, async () => {
    Logging.level = LogLevel.Silent;
    const original = readFileSync(generateFile());
    const offsets = fc.noBias(fc.nat(original.length - 1));
    const mutations = fc.tuple(
      fc.oneof(fc.constantFrom(0, 1, 0x80, 0xff), fc.nat(255)),
      offsets,
      fc.constantFrom(1, 4),
    );
    const property = fc.asyncProperty(
      fc.array(mutations, { minLength: 1, maxLength: 8 }),
      fc.oneof({ arbitrary: fc.constant(original.length), weight: 4 }, offsets),
      async (changes, byteCount) => {
        const bytes = Uint8Array.from(original.subarray(0, byteCount));
        for (const [value, offset, length] of changes) bytes.fill(value, offset, offset + length);
        const fileStorage = createMemoryFileStorage();
        fileStorage.files.set(PATH, bytes);

        const startUsage = process.cpuUsage();
        for (const readFile of READERS) {
          await readFile(fileStorage).catch((error) => {
            if (error.file !== PATH || !isPermanentFileError(error)) throw error;
          });
        }
        assert(process.cpuUsage(startUsage).user / 1000 < MAX_CPU_MS);
      },
    );
    await fc.assert(property, { seed: 18, numRuns: RUN_COUNT });
  });
}
