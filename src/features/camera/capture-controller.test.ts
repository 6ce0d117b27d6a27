import { getEffectiveMs } from '@/domain/timeline';
import { openRecordStore } from '@/features/startup/open-record-store';
import { createCaptureFixture, getNoticeMessage } from '@dev/jest/camera-controller';

import { MIN_STOP_DELAY_MS, READY_TIMEOUT_MS } from './capture-machine';

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe('the limit', () => {
  it.each([
    { recordedMs: 58_400, speed: 'slow', trimEndMs: 800 },
    { recordedMs: 59_500, speed: 'slow', trimEndMs: 250 },
    { recordedMs: 59_500, speed: 'fast', trimEndMs: 1000 },
    { recordedMs: 57_100, speed: 'medium', trimEndMs: 2900 },
    { recordedMs: 50_000, speed: 'medium', trimEndMs: 10_000 },
    { recordedMs: 0, speed: 'fast', trimEndMs: 120_000 },
  ])(
    'is reached after $recordedMs ms by $trimEndMs ms of real time at $speed speed',
    async ({ recordedMs, speed, trimEndMs }) => {
      const { startRecording, getProjectRows } = await createCaptureFixture({
        recordedMs,
        faults: { startDelayMs: 300 },
      });
      startRecording({ speed });
      await advanceTime(trimEndMs + 1500);

      expect(getProjectRows().totalDurationMs).toBe(60_000);
      expect(getProjectRows().segments.at(-1)).toMatchObject({ speed, trimEndMs });
      expect(getNoticeMessage()).toBeNull();
    },
  );

  it('clamps a segment whose camera overshoots a stop just before the limit', async () => {
    const { recordSegment, getProjectRows } = await createCaptureFixture({
      recordedMs: 57_000,
      faults: { overshootMs: 700 },
    });
    await recordSegment(2900);
    expect(getProjectRows().segments[1]).toMatchObject({
      sourceDurationMs: 3600,
      effectiveMs: 3000,
    });
  });

  it('refuses to start with under 500 ms left', async () => {
    const { services, recordSegment } = await createCaptureFixture({ recordedMs: 59_502 });
    await recordSegment(1000, { speed: 'fast' });
    expect(services.camera.writtenFiles).toEqual([]);
  });

  it.each([
    ['stopRequested', 60_000],
    ['appStateChanged', 59_700],
  ])('after %s at the limit, a late camera reaches %i ms', async (type, totalDurationMs) => {
    const { controller, startRecording, getProjectRows } = await createCaptureFixture({
      recordedMs: 58_000,
      faults: { startDelayMs: 300 },
    });
    startRecording();
    await advanceTime(2000);
    controller.dispatchEvent({ type, appState: 'inactive' });
    await advanceTime(2000);
    expect(getProjectRows()).toMatchObject({ totalDurationMs });
  });
});

describe.each([
  ['slow', 250],
  ['medium', 500],
  ['fast', 1000],
])('the minimum at %s speed', (speed, minimumMs) => {
  const faults = { startDelayMs: 200 };

  it(`keeps ${minimumMs} ms of real time`, async () => {
    const { recordSegment, getProjectRows } = await createCaptureFixture({ faults });
    await recordSegment(faults.startDelayMs + minimumMs, { speed });
    expect(getProjectRows().segments).toMatchObject([{ trimEndMs: minimumMs, effectiveMs: 500 }]);
  });

  it(`drops ${minimumMs - 1} ms with a notice, and leaves no file`, async () => {
    const { services, recordSegment, getProjectRows } = await createCaptureFixture({ faults });
    await recordSegment(faults.startDelayMs + minimumMs - 1, { speed });
    expect(getProjectRows()).toBeNull();
    expect(getNoticeMessage()).toBe('That clip was too short to keep.');
    expect([...services.fileStorage.files, ...services.fileStorage.cachedFiles]).toEqual([]);
  });
});

describe('a faulty camera', () => {
  it('receives a deferred stop, repeated until the recording ends', async () => {
    const { view, controller, startRecording, getProjectRows } = await createCaptureFixture({
      faults: { lostStopCount: 2 },
    });
    const stopRecording = jest.spyOn(view, 'stopRecording');
    startRecording();
    controller.dispatchEvent({ type: 'stopRequested' });
    await advanceTime(MIN_STOP_DELAY_MS - 1);
    expect(stopRecording).not.toHaveBeenCalled();

    await advanceTime(5000);
    expect(stopRecording).toHaveBeenCalledTimes(3);
    expect(getProjectRows().totalDurationMs).toBe(950);
  });

  it('is remounted when its promise never settles', async () => {
    const { controller, recordSegment } = await createCaptureFixture({
      faults: { settleDelayMs: Infinity },
    });
    await recordSegment(2000);
    expect(controller.stateStore.getState()).toMatchObject({
      mountCount: 1,
      activity: { phase: 'idle' },
    });
    expect(getNoticeMessage()).toBe('The camera could not record that clip. Try again.');
  });

  it('counts as failed when it never becomes ready', async () => {
    const { controller } = await createCaptureFixture();
    controller.dispatchEvent({ type: 'cameraUnmounted' });
    controller.dispatchEvent({ type: 'cameraMounted' });
    await advanceTime(READY_TIMEOUT_MS);
    expect(controller.stateStore.getState().camera.status).toBe('failed');
  });

  it('reports a rejection before the first frame as a short clip', async () => {
    const { recordSegment } = await createCaptureFixture({
      faults: { startDelayMs: 600, rejectsEarlyStop: true },
    });
    await recordSegment(100);
    expect(getNoticeMessage()).toBe('That clip was too short to keep.');
  });

  it.each([true, false])(
    'keeps the segment when the disk fills (rejectsAtEnd: %s)',
    async (rejectsAtEnd) => {
      const { services, recordSegment, getProjectRows } = await createCaptureFixture({
        faults: { selfStopMs: 3000, rejectsAtEnd },
      });
      services.fileStorage.freeByteCount = 40_000_000;
      await recordSegment(5000);
      expect(getProjectRows().totalDurationMs).toBe(3000);
      expect(getNoticeMessage()).toMatch(/almost out of space/);
    },
  );
});

describe('a start that cannot run at once', () => {
  async function createStoppingFixture() {
    const fixture = await createCaptureFixture({
      recordedMs: 57_000,
      faults: { settleDelayMs: 400 },
    });
    fixture.startRecording();
    await advanceTime(1000);
    fixture.controller.dispatchEvent({ type: 'stopRequested' });
    return fixture;
  }

  it('runs after the previous segment is stored, with the time that is then left', async () => {
    const { startRecording, getProjectRows } = await createStoppingFixture();
    startRecording();
    await advanceTime(4000);
    expect(getProjectRows().segments.map(({ effectiveMs }) => effectiveMs)).toEqual([
      57_000, 1000, 2000,
    ]);
  });

  it('is refused while the screen waits to close', async () => {
    const { services, controller, startRecording } = await createStoppingFixture();
    const handleFinished = jest.fn();
    void controller.finishRecording().then(handleFinished);
    startRecording();
    await advanceTime(500);
    expect(handleFinished).toHaveBeenCalled();

    await advanceTime(10_000);
    expect(services.camera.writtenFiles).toHaveLength(1);
  });

  it('begins its countdown only once the previous segment is written', async () => {
    const { services, startRecording } = await createStoppingFixture();
    startRecording({ countdownSeconds: 3 });
    await advanceTime(399);
    expect(services.camera.playedSounds).toEqual([]);
    await advanceTime(100);
    expect(services.camera.playedSounds).toHaveLength(1);
  });
});

describe('a series', () => {
  const SERIES = { countdownSeconds: 3, lengthMs: 2000, repeatCount: 3 };
  const listDurations = (rows) => rows.segments.map(({ effectiveMs }) => effectiveMs);

  // Each cycle lasts 6 s: the countdown, the segment and 1 s of overrun.
  it.each([
    ['stopRequested', 7000, [2000], null],
    ['stopRequested', 10_000, [2000, 1000], null],
    ['stopRequested', 11_500, [2000, 2000], null],
    ['appStateChanged', 7000, [2000], 'The timer was interrupted. Finished clips were kept.'],
    ['appStateChanged', 10_000, [2000, 1000], 'Recording was interrupted. The clip was kept.'],
  ])('ends on %s at %i ms, and keeps %j', async (type, elapsedMs, durationsMs, message) => {
    const { controller, startRecording, getProjectRows } = await createCaptureFixture();
    startRecording(SERIES);
    await advanceTime(elapsedMs);
    controller.dispatchEvent({ type, appState: 'inactive' });
    await advanceTime(30_000);
    expect(listDurations(getProjectRows())).toEqual(durationsMs);
    expect(getNoticeMessage()).toBeNull();

    controller.dispatchEvent({ type: 'appStateChanged', appState: 'active' });
    expect(getNoticeMessage()).toBe(message);
  });

  it('ends at the limit, with no further countdown', async () => {
    const { services, startRecording, getProjectRows } = await createCaptureFixture({
      recordedMs: 57_000,
    });
    startRecording(SERIES);
    const startMs = Date.now();
    await advanceTime(30_000);
    expect(listDurations(getProjectRows())).toEqual([57_000, 2000, 1000]);
    // The beeps at 6 s and 11 s mark the ends.
    expect(services.camera.playedSounds.map((sound) => (sound.startMs - startMs) / 1000)).toEqual([
      0, 1, 2, 6, 7, 8, 11,
    ]);
  });

  it('ends when the camera stops by itself', async () => {
    const { startRecording, getProjectRows } = await createCaptureFixture({
      faults: { selfStopMs: 800 },
    });
    startRecording(SERIES);
    await advanceTime(30_000);
    expect(listDurations(getProjectRows())).toEqual([800]);
  });
});

describe('a retake of 2,000 ms', () => {
  const INTERRUPTION = { type: 'appStateChanged', appState: 'inactive' };
  const STOP = { type: 'stopRequested' };

  it.each([
    ['an interruption', INTERRUPTION, {}, 1000, [[2000, 800, 1000]], /Both takes were kept/],
    ['the camera', STOP, { selfStopMs: 700 }, 1000, [[2000, 700, 1000]], /Both takes were kept/],
    [
      'an interruption, with no room',
      INTERRUPTION,
      {},
      58_000,
      [[2000, 58_000], [800]],
      /new draft/,
    ],
    ['the user', STOP, {}, 1000, [[800, 1000]], /Clip replaced/],
  ])(
    'that is ended early by %s leaves the expected takes after a restart',
    async (_, event, faults, otherMs, durationsMs, message) => {
      const { services, controller, startRecording } = await createCaptureFixture({
        segments: [{ id: 'old' }, { sourceDurationMs: otherMs }],
        faults,
      });
      startRecording({ retakeSegmentId: 'old', lengthMs: 2000 });
      await advanceTime(800);
      controller.dispatchEvent(event);
      await advanceTime(1000);
      controller.dispatchEvent({ type: 'appStateChanged', appState: 'active' });
      const noticeMessage = getNoticeMessage();

      const { projects } = (await openRecordStore(services)).getState();
      expect(projects.map(({ edit }) => edit.segments.map(getEffectiveMs))).toEqual(durationsMs);
      expect(noticeMessage).toMatch(message);
    },
  );
});

describe('a song', () => {
  async function startSongRecording(prepareServices = () => undefined) {
    const fixture = await createCaptureFixture({ recordedMs: 1000, musicOffsetMs: 0 });
    prepareServices(fixture.services);
    fixture.startRecording({ isMuted: true, leadInMs: 1000, lengthMs: 3000 });
    return fixture;
  }

  it.each([
    ['stalls', ({ camera }) => (camera.soundDelayMs = 2000), null],
    [
      'is missing',
      ({ fileStorage }) => fileStorage.files.delete('media/song.mp4'),
      'The song could not be played. Try another in Sound.',
    ],
  ])('that %s costs the segment only its lead-in', async (_, prepareServices, message) => {
    const { getProjectRows } = await startSongRecording(prepareServices);
    await advanceTime(6000);
    expect(getProjectRows().segments[1]).toMatchObject({ trimStartMs: 1000, effectiveMs: 3000 });
    expect(getNoticeMessage()).toBe(message);
  });

  it('has no player that could resume after the background', async () => {
    const { services, controller } = await startSongRecording();
    await advanceTime(2000);
    expect(services.camera.openPlayerCount).toBe(1);
    controller.dispatchEvent({ type: 'appStateChanged', appState: 'background' });
    expect(services.camera.openPlayerCount).toBe(0);
  });
});
