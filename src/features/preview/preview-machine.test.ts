import * as fc from 'fast-check';

import { createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import { RenderError } from '@/pipeline/render-error';

import {
  EXTRAPOLATION_MS,
  MAX_FAILURE_DELAY_MS,
  MIN_RESTART_INTERVAL_MS,
  reducePreview,
} from './preview-machine';
import { INITIAL_PREVIEW_STATE, isEngineRunning, isPreviewPlaying } from './preview-state';

const error = new RenderError('engineFailed', 'Simulated');

function createEdit(sourceDurationMs) {
  const fields = { id: 'a', fileUri: 'imports/a.mp4', sourceType: 'import', sourceDurationMs };
  return { ...EMPTY_EDIT, segments: [createSegment(fields)] };
}

/** A machine whose engine shows a 5 s edit. `dispatchEvent` returns the commands. */
function createMachine() {
  const machine = {
    state: INITIAL_PREVIEW_STATE,
    nowMs: 0,
    playheadMs: 0,
    dispatchEvent(type, fields) {
      const { state, commands } = reducePreview(machine.state, { ...fields, type }, machine);
      machine.state = state;
      machine.playheadMs =
        commands.findLast((command) => command.type.endsWith('Playhead'))?.timeMs ??
        machine.playheadMs;
      return commands;
    },
  };
  const edit = createEdit(5000);
  ['editChanged', 'engineMounted', 'editDrawn'].forEach((type) =>
    machine.dispatchEvent(type, { edit }),
  );
  return machine;
}

it('animates the playhead between reports, and sets it after a loop or a seek', () => {
  const { dispatchEvent } = createMachine();
  const reportTime = (timeMs) => dispatchEvent('playbackReported', { timeMs, isPlaying: true });
  expect(reportTime(100)).toEqual([]);
  dispatchEvent('playRequested');
  expect(reportTime(100)).toEqual([{ type: 'animatePlayhead', timeMs: 100 + EXTRAPOLATION_MS }]);
  expect(reportTime(4950)).toEqual([{ type: 'animatePlayhead', timeMs: 5000 }]);
  expect(reportTime(50)).toEqual([{ type: 'setPlayhead', timeMs: 50 }]);
  dispatchEvent('seekRequested', { timeMs: 2000 });
  expect(reportTime(2050)).toEqual([{ type: 'setPlayhead', timeMs: 2050 }]);
});

it('pauses for a scrub, and settles on its last time', () => {
  const machine = createMachine();
  machine.dispatchEvent('playRequested');
  expect(machine.dispatchEvent('scrubRequested', { timeMs: 700 })).toContainEqual({
    type: 'setEnginePlaying',
    isPlaying: false,
  });
  // The UI thread has moved the playhead further by the time that this event arrives.
  expect(machine.dispatchEvent('scrubRequested', { timeMs: 900 })).toEqual([
    { type: 'seekEngine', timeMs: 900 },
  ]);
  machine.dispatchEvent('timerElapsed');
  expect(machine.state.playback).toEqual({ phase: 'paused', timeMs: 900 });
});

it('keeps the playhead within an edit that became shorter', () => {
  const machine = createMachine();
  machine.dispatchEvent('seekRequested', { timeMs: 4000 });
  machine.dispatchEvent('editChanged', { edit: createEdit(3000) });
  expect([machine.playheadMs, machine.state.playback.timeMs]).toEqual([3000, 3000]);
});

it('does not start playing outside the foreground', () => {
  const { dispatchEvent } = createMachine();
  dispatchEvent('appInterrupted');

  expect(dispatchEvent('playRequested')).toEqual([]);
});

it('resets the decoders once on return to the foreground', () => {
  const { dispatchEvent } = createMachine();
  dispatchEvent('appInterrupted');
  expect(dispatchEvent('appActivated')).toEqual([{ type: 'resetEngine' }]);
  expect(dispatchEvent('appActivated')).toEqual([]);
});

it.each([
  [MAX_FAILURE_DELAY_MS - 1, 'unmounted'],
  [MAX_FAILURE_DELAY_MS, 'failed'],
])('treats a failure %d ms after the return as %s', (delayMs, status) => {
  const machine = createMachine();
  machine.dispatchEvent('appInterrupted');
  machine.dispatchEvent('appActivated');
  machine.nowMs += delayMs;
  machine.dispatchEvent('previewFailed', { error });
  expect(machine.state.engine.status).toBe(status);
});

it('restarts a page that ended, unless it ends again at once', () => {
  const machine = createMachine();
  const engineKeys = [0, MIN_RESTART_INTERVAL_MS, 1000].map((delayMs) => {
    machine.nowMs += delayMs;
    machine.dispatchEvent('engineMounted');
    machine.dispatchEvent('engineDisconnected', { error });
    return machine.state.engineKey;
  });
  expect(engineKeys).toEqual([1, 2, 2]);
  expect(machine.state.engine).toEqual({ status: 'failed', error });

  machine.dispatchEvent('editChanged', { edit: createEdit(3000) });
  expect(machine.state).toMatchObject({ engineKey: 3, engine: { status: 'unmounted' } });
});

it('addresses only a running engine, plays only a ready one and never waits in the foreground', () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom(
      ...['engineMounted', 'engineUnmounted', 'engineReady', 'restartRequested', 'editChanged'],
      ...['editDrawn', 'appActivated', 'appInterrupted', 'previewFailed', 'engineDisconnected'],
      ...['playRequested', 'pauseRequested', 'seekRequested', 'scrubRequested', 'timerElapsed'],
      'playbackReported',
    ),
    timeMs: fc.nat(1000),
    isPlaying: fc.boolean(),
    edit: fc.constantFrom(createEdit(1000), createEdit(2000)),
  });
  fc.assert(
    fc.property(fc.array(eventArbitrary, { minLength: 30 }), (events) => {
      const machine = createMachine();
      return events.every((event) => {
        const commands = machine.dispatchEvent(event.type, { ...event, error });
        const { state } = machine;
        return (
          (isEngineRunning(state) || commands.every(({ type }) => type === 'setPlayhead')) &&
          (!isPreviewPlaying(state) || state.engine.status === 'ready') &&
          (state.engine.status !== 'suspended' || state.activatedAtMs === null)
        );
      });
    }),
    { seed: 12 },
  );
});
