import { SPEEDS } from '@/domain/speeds';

import { formatRecordingName, parseRecordingName } from './recording-name';

const DESCRIPTOR = {
  startedAtMs: 1799000000000,
  projectId: 'a-1',
  speed: 0.5,
  camera: 'front',
  blur: false,
  vignette: true,
  isMuted: false,
};

it('reads and writes the names of version 1.0.0', () => {
  const name = '1799000000000_a-1_slow_front_vignette';
  expect(parseRecordingName(`recordings/${name}.mov`)).toEqual(DESCRIPTOR);
  expect(formatRecordingName(DESCRIPTOR)).toBe(name);
});

it.each(SPEEDS)('keeps every field of a recording at speed %d', (speed) => {
  const descriptor = {
    ...DESCRIPTOR,
    speed,
    isMuted: true,
    lengthMs: 2345,
    retakeSegmentId: 'b-2',
    leadInMs: 1000,
    songElapsedMs: 0,
  };
  expect(parseRecordingName(`${formatRecordingName(descriptor)}.mp4`)).toEqual(descriptor);
});
