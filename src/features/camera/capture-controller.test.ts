import { createCaptureFixture, getNoticeMessage } from '@dev/jest/camera-controller';

import { MIN_STOP_DELAY_MS, READY_TIMEOUT_MS, SWITCH_DURATION_MS } from './capture-machine';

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
    ['appInterrupted', 59_700],
  ])('after %s at the limit, a late camera reaches %i ms', async (type, totalDurationMs) => {
    const { controller, startRecording, getProjectRows } = await createCaptureFixture({
      recordedMs: 58_000,
      faults: { startDelayMs: 300 },
    });
    startRecording();
    await advanceTime(2000);
    controller.dispatchEvent({ type });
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
    expect(getNoticeMessage()).toMatch(/could not record/);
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

  it('runs after a camera switch, although no ready event follows it', async () => {
    const { controller, recordSegment, getProjectRows } = await createCaptureFixture();
    controller.dispatchEvent({ type: 'cameraSwitched' });
    await recordSegment(SWITCH_DURATION_MS + 1000);
    expect(getProjectRows().totalDurationMs).toBe(1000);
  });
});
