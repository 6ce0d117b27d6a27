import * as fc from 'fast-check';

import { RECORDING_SPEEDS, SPEED_FACTORS } from '@/domain/speeds';
import { getDurationMs, getEffectiveMs, getOutputStartTimesMs } from '@/domain/timeline';
import { openRecordStore } from '@/features/startup/open-record-store';
import { getSessionStore } from '@/store/edit-sessions';
import { FAKE_SONG_DURATION_MS } from '@dev/fakes/fake-camera-sounds';
import { createCaptureFixture, PROJECT_ID } from '@dev/jest/camera-controller';
import { cloneDevice, interceptStorageCalls } from '@dev/jest/storage-faults';

import { MAX_START_DELAY_MS } from './capture-schedule';
import { isCaptureBusy } from './capture-state';

// A file holds only its duration, so that hundreds of sessions run in a few seconds.
jest.mock('@dev/fakes/video-bytes', () => ({
  createVideoBytes: async (durationMs) => new Uint8Array(Uint32Array.of(durationMs).buffer),
}));
jest.mock('@/render/probe', () => {
  const readDurationMs = async ({ files }, path) => new Uint32Array(files.get(path).buffer)[0];
  return {
    probeAudioDurationMs: readDurationMs,
    probeVideo: async (...args) => ({ pictureDurationMs: await readDurationMs(...args) }),
  };
});

const SEED = 20270108;
const OPEN_DELAY_MS = 1000;

function createRareArbitrary(arbitrary) {
  return fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
}

const speedArbitrary = fc.constantFrom(...RECORDING_SPEEDS);
const lengthArbitrary = fc.constantFrom(1000, 2000, 3000, 5000, 10_000, 15_000);
const faultsArbitrary = fc.record({
  startDelayMs: fc.nat(1500),
  rejectsEarlyStop: fc.boolean(),
  resolvesOnUnmount: fc.boolean(),
  overshootMs: fc.nat(700),
  lostStopCount: createRareArbitrary(fc.constantFrom(1, 3, Infinity)),
  selfStopMs: createRareArbitrary(fc.nat(5000)),
  settleDelayMs: createRareArbitrary(fc.constantFrom(200, 2000, 9000, Infinity)),
  rejectsAtEnd: createRareArbitrary(fc.constant(true)),
});
const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constant('requestStart') },
    { weight: 3, arbitrary: fc.constant('requestStop') },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'finishRecording',
        'interruptApp',
        'suspendApp',
        'reportReady',
        'failCamera',
        'remountView',
      ),
    },
  ),
  speed: speedArbitrary,
  countdownSeconds: createRareArbitrary(fc.constant(3)),
  series: createRareArbitrary(
    fc.record({ lengthMs: lengthArbitrary, repeatCount: fc.integer({ min: 1, max: 10 }) }),
  ),
  retakeIndex: createRareArbitrary(fc.nat(3)),
  faults: faultsArbitrary,
  waitMs: fc.oneof(fc.nat(400), fc.nat(2000), fc.nat(8000), fc.nat(70_000)),
});

/** Simulates the screen: mounts views as the state machine asks, and logs each attempt. */
async function createSession(recordedMs) {
  const fixture = await createCaptureFixture({ recordedMs });
  const { controller, services } = fixture;
  const { dispatchEvent, stateStore } = controller;
  const attempts = new Map();
  const session = { ...fixture, attempts, unresolvedFinishCount: 0 };
  let { view } = fixture;
  let readyTimeoutId;

  function attachView(attachedView) {
    view = attachedView;
    controller.setCameraHandle({
      stopRecording: attachedView.stopRecording,
      async startRecording(maxDurationSeconds) {
        const { speed } = stateStore.getState().activity.attempt.descriptor;
        const attempt = { speed, maxDurationSeconds, isResolved: false };
        attempts.set(Date.now(), attempt);
        const cacheUri = await attachedView.startRecording(maxDurationSeconds);
        attempt.isResolved = true;
        return cacheUri;
      },
    });
  }

  function remountView() {
    clearTimeout(readyTimeoutId);
    controller.setCameraHandle(null);
    view.unmountView();
    dispatchEvent({ type: 'cameraUnmounted' });
    dispatchEvent({ type: 'cameraMounted' });
    attachView(services.camera.createView());
    readyTimeoutId = setTimeout(() => dispatchEvent({ type: 'cameraReady' }), OPEN_DELAY_MS);
  }

  function leaveApp(appState, durationMs) {
    dispatchEvent({ type: 'appStateChanged', appState });
    setTimeout(() => dispatchEvent({ type: 'appStateChanged', appState: 'active' }), durationMs);
  }

  attachView(view);
  stateStore.subscribe((state, previous) => {
    if (state.mountCount !== previous.mountCount) setTimeout(remountView);
  });
  session.actions = {
    remountView,
    requestStart({ speed, countdownSeconds, series, retakeIndex, faults }) {
      services.camera.faults = faults;
      const retakeSegmentId = fixture.getProjectRows()?.segments[retakeIndex]?.id;
      fixture.startRecording({ speed, countdownSeconds, retakeSegmentId, ...series });
    },
    requestStop: () => dispatchEvent({ type: 'stopRequested' }),
    interruptApp: ({ waitMs }) => leaveApp('inactive', waitMs),
    suspendApp: ({ waitMs }) => leaveApp('background', waitMs),
    finishRecording() {
      session.unresolvedFinishCount++;
      void controller.finishRecording().then(() => session.unresolvedFinishCount--);
    },
    reportReady() {
      if (stateStore.getState().camera.status !== 'opening') dispatchEvent({ type: 'cameraReady' });
    },
    failCamera() {
      if (stateStore.getState().camera.status !== 'opening')
        dispatchEvent({ type: 'cameraFailed' });
    },
  };
  return session;
}

function listSegments(store) {
  return store.getState().projects.flatMap(({ edit }) => edit.segments);
}

/** Returns the old takes that Undo can restore. */
function listReplacedSegments(store) {
  const entries = getSessionStore(store).getState()[PROJECT_ID]?.history.entries ?? [];
  return entries.flatMap(({ command }, index) =>
    command?.type === 'replaceSegment'
      ? entries[index - 1].edit.segments.filter(({ id }) => id === command.segmentId)
      : [],
  );
}

function describeSegments(store, otherSegments = []) {
  return [...listSegments(store), ...listReplacedSegments(store), ...otherSegments]
    .map(({ sourceDurationMs, speed }) => `${sourceDurationMs} ${speed}`)
    .sort();
}

/** Describes the files that reach the minimum duration, like `describeSegments`. */
function describeWrittenFiles({ services, attempts }, isIncluded) {
  return services.camera.writtenFiles
    .map((file) => ({ ...file, ...attempts.get(file.requestedAtMs) }))
    .filter((file) => file.durationMs >= 500 * file.speed && isIncluded(file))
    .map(({ durationMs, speed }) => `${durationMs} ${speed}`)
    .sort();
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

function assertProperty(property, numRuns) {
  const resetClock = () => void jest.useFakeTimers({ now: 1_800_000_000_000 });
  return fc.assert(property.beforeEach(resetClock), { seed: SEED, numRuns });
}

it('never loses a finished segment, passes the limit or stays locked, in any event order', async () => {
  const property = fc.asyncProperty(
    fc.oneof(fc.constant(0), fc.integer({ min: 40_000, max: 60_000 })),
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (recordedMs, steps) => {
      const session = await createSession(recordedMs);
      const { actions, controller, services, store } = session;
      const seededSegments = describeSegments(store);
      let maxTotalMs = 0;
      store.subscribe(({ projects }) => {
        maxTotalMs = Math.max(maxTotalMs, ...projects.map(({ edit }) => getDurationMs(edit)));
      });

      for (const step of steps) {
        actions[step.action](step);
        await jest.advanceTimersByTimeAsync(step.waitMs);
      }
      actions.finishRecording();
      await jest.advanceTimersByTimeAsync(20_000);

      expect(maxTotalMs).toBeLessThanOrEqual(60_000);
      expect(isCaptureBusy(controller.stateStore.getState())).toBe(false);
      expect(session.unresolvedFinishCount).toBe(0);
      expect(describeSegments(store)).toEqual(
        expect.arrayContaining(describeWrittenFiles(session, (file) => file.isResolved)),
      );

      // The camera records again, after Retry if it failed, unless the project is full.
      controller.dispatchEvent({ type: 'remountRequested' });
      await jest.advanceTimersByTimeAsync(2 * OPEN_DELAY_MS);
      const totalMs = session.getProjectRows()?.totalDurationMs ?? 0;
      services.camera.faults = {};
      await session.recordSegment(500);
      expect(session.getProjectRows().totalDurationMs).toBe(
        totalMs > 59_500 ? totalMs : totalMs + 500,
      );
      expect(services.camera.overlappingStartCount).toBe(0);
      for (const { maxDurationSeconds } of session.attempts.values()) {
        expect(Number.isInteger(maxDurationSeconds) && maxDurationSeconds > 0).toBe(true);
      }

      for (const { fileUri } of listReplacedSegments(store)) {
        expect(services.fileStorage.files.has(fileUri)).toBe(true);
      }

      // A restart adds the files whose promise never resolved, and none twice.
      expect(
        describeSegments(await openRecordStore(services), listReplacedSegments(store)),
      ).toEqual([...seededSegments, ...describeWrittenFiles(session, () => true)].sort());
    },
  );
  await assertProperty(property, 250);
});

it('stops at exactly 60,000 ms after any recorded segments, start delay and overshoot', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fc.integer({ min: 1000, max: 5000 }), speedArbitrary), { maxLength: 5 }),
    speedArbitrary,
    fc.record({
      startDelayMs: fc.nat(MAX_START_DELAY_MS),
      overshootMs: fc.nat(2000),
      lostStopCount: fc.nat(5),
    }),
    async (recordings, speed, faults) => {
      const { services, controller, recordSegment, startRecording, getProjectRows } =
        await createCaptureFixture();
      for (const [durationMs, recordedSpeed] of recordings) {
        await recordSegment(durationMs, { speed: recordedSpeed });
      }
      services.camera.faults = faults;
      startRecording({ speed });
      await jest.advanceTimersByTimeAsync(130_000);

      expect(getProjectRows().totalDurationMs).toBe(60_000);
      expect(isCaptureBusy(controller.stateStore.getState())).toBe(false);
    },
  );
  await assertProperty(property, 100);
});

const timedRunArbitrary = fc.record({
  speed: speedArbitrary,
  lengthMs: lengthArbitrary,
  countdownSeconds: fc.constantFrom(0, 3),
  repeatCount: fc.integer({ min: 1, max: 3 }),
  isRetake: fc.boolean(),
  musicOffsetMs: fc.option(fc.nat(6000), { nil: undefined, freq: 2 }),
  soundDelayMs: fc.nat(200),
  faults: fc.record({
    startDelayMs: fc.nat(MAX_START_DELAY_MS),
    lostStopCount: createRareArbitrary(fc.nat(3)),
    settleDelayMs: fc.nat(500),
  }),
});

/** Runs a series after three segments, or a retake of the second. `onReady` receives the services. */
async function runTimedCapture(
  { isRetake, musicOffsetMs, soundDelayMs, faults, ...request },
  onReady,
) {
  const segments = [{}, { id: 'middle' }, {}];
  const fixture = await createCaptureFixture({ segments, faults, musicOffsetMs });
  await jest.advanceTimersByTimeAsync(100);
  fixture.services.camera.soundDelayMs = soundDelayMs;
  onReady?.(fixture.services);
  fixture.startRecording({
    ...request,
    ...(isRetake && { retakeSegmentId: 'middle', repeatCount: 1 }),
    ...(musicOffsetMs !== undefined && { isMuted: true, leadInMs: MAX_START_DELAY_MS }),
  });
  await jest.advanceTimersByTimeAsync(150_000);
  return fixture;
}

it('gives timed segments their exact length, no beep, and the song’s beat', async () => {
  const property = fc.asyncProperty(timedRunArbitrary, async (run) => {
    const { services, store } = await runTimedCapture(run);
    const { lengthMs, repeatCount, isRetake, musicOffsetMs } = run;
    const { writtenFiles, playedSounds } = services.camera;
    const segments = listSegments(store);
    expect(segments.map(getEffectiveMs)).toEqual(
      isRetake ? [2000, lengthMs, 2000] : [2000, 2000, 2000, ...Array(repeatCount).fill(lengthMs)],
    );

    writtenFiles.forEach(({ firstFrameMs, durationMs }, fileIndex) => {
      if (musicOffsetMs === undefined) {
        const isRecorded = ({ startMs, endMs }) =>
          endMs > firstFrameMs && startMs < firstFrameMs + durationMs;
        expect(playedSounds.length).toBeGreaterThan(fileIndex);
        expect(playedSounds.filter(isRecorded)).toEqual([]);
      } else if (!run.faults.lostStopCount) {
        const index = isRetake ? 1 : 3 + fileIndex;
        expect(playedSounds.filter(({ isLooping }) => isLooping)[fileIndex]).toMatchObject({
          startMs: firstFrameMs + segments[index].trimStartMs,
          positionMs:
            (musicOffsetMs + getOutputStartTimesMs(segments)[index]) % FAKE_SONG_DURATION_MS,
          rate: 1 / SPEED_FACTORS[run.speed],
        });
      }
    });
  });
  await assertProperty(property, 100);
});

it('keeps each written take of a series or retake, with its trim, after a kill at any storage call', async () => {
  const describeTakes = (segments) =>
    segments.map(({ fileUri, trimStartMs, trimEndMs }) => `${fileUri} ${trimStartMs} ${trimEndMs}`);
  const property = fc.asyncProperty(timedRunArbitrary, async (run) => {
    const kills = [];
    const { store } = await runTimedCapture(run, (services) =>
      interceptStorageCalls(services, () =>
        kills.push({
          device: cloneDevice(services),
          fileCount: services.camera.writtenFiles.length,
        }),
      ),
    );
    const segments = listSegments(store);
    for (const { device, fileCount } of kills) {
      const expected =
        run.isRetake && fileCount === 0
          ? segments.with(1, listReplacedSegments(store)[0])
          : segments.slice(0, 3 + fileCount);
      for (let restartIndex = 0; restartIndex < 2; restartIndex++) {
        const restarted = await openRecordStore(device);
        await jest.advanceTimersByTimeAsync(0);
        expect(describeTakes(listSegments(restarted))).toEqual(describeTakes(expected));
        for (const { fileUri } of [
          ...listSegments(restarted),
          ...listReplacedSegments(restarted),
        ]) {
          expect(device.fileStorage.files.has(fileUri)).toBe(true);
        }
      }
    }
  });
  await assertProperty(property, 12);
});
