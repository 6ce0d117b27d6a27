import * as fc from 'fast-check';

import { SPEED_FACTORS, RECORDING_SPEEDS } from '@/domain/speeds';
import { getDurationMs } from '@/domain/timeline';
import { openRecordStore } from '@/features/startup/open-record-store';
import { createCaptureFixture } from '@dev/jest/camera-controller';
import { getRows } from '@dev/jest/seed-records';

import { LIMIT_OVERRUN_MS } from './capture-machine';
import { isCaptureBusy } from './capture-state';

// A file holds only its duration, so that hundreds of sessions run in a few seconds.
jest.mock('@dev/fakes/video-bytes', () => ({
  createVideoBytes: async (durationMs) => new Uint8Array(Uint32Array.of(durationMs).buffer),
}));
jest.mock('@/render/probe', () => ({
  probeVideo: async ({ files }, path) => ({
    durationMs: new Uint32Array(files.get(path).buffer)[0],
  }),
}));

const SEED = 20270108;
const OPEN_DELAY_MS = 1000;

function createRareArbitrary(arbitrary) {
  return fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
}

const speedArbitrary = fc.constantFrom(...RECORDING_SPEEDS);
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
        'switchCamera',
        'reportReady',
        'failCamera',
        'remountView',
      ),
    },
  ),
  speed: speedArbitrary,
  countdownMs: createRareArbitrary(fc.constant(3000)),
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

  attachView(view);
  stateStore.subscribe((state, previous) => {
    if (state.mountCount !== previous.mountCount) setTimeout(remountView);
  });
  session.actions = {
    remountView,
    requestStart({ speed, countdownMs, faults }) {
      services.camera.faults = faults;
      fixture.startRecording({ speed }, countdownMs);
    },
    requestStop: () => dispatchEvent({ type: 'stopRequested' }),
    interruptApp: () => dispatchEvent({ type: 'appInterrupted' }),
    finishRecording() {
      session.unresolvedFinishCount++;
      void controller.finishRecording().then(() => session.unresolvedFinishCount--);
    },
    switchCamera() {
      if (!isCaptureBusy(stateStore.getState())) dispatchEvent({ type: 'cameraSwitched' });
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

function describeSegments(store) {
  return getRows(store)
    .segments.map(({ sourceDurationMs, speed }) => `${sourceDurationMs} ${speed}`)
    .sort();
}

/** Describes the files that reach the minimum duration, like `describeSegments`. */
function describeWrittenFiles({ services, attempts }, isIncluded) {
  return services.camera.writtenFiles
    .map((file) => ({ ...file, ...attempts.get(file.requestedAtMs) }))
    .filter((file) => file.durationMs >= 500 * SPEED_FACTORS[file.speed] && isIncluded(file))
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

      // A restart adds the files whose promise never resolved, and none twice.
      expect(describeSegments(await openRecordStore(services))).toEqual(
        [...seededSegments, ...describeWrittenFiles(session, () => true)].sort(),
      );
    },
  );
  await assertProperty(property, 500);
});

it('stops at exactly 60,000 ms after any recorded segments, start delay and overshoot', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fc.integer({ min: 1000, max: 5000 }), speedArbitrary), { maxLength: 5 }),
    speedArbitrary,
    fc.record({
      startDelayMs: fc.nat(LIMIT_OVERRUN_MS),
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
  await assertProperty(property, 200);
});
