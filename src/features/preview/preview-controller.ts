import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Edit } from '@/domain/edit';
import { convertToRenderError, isCancellationError, throwIfAborted } from '@/pipeline/render-error';
import type { EngineEvent } from '@/render/bridge/engine-client';
import { createRenderPlan, probeSources } from '@/render/create-plan';
import { createErrorLogger } from '@/render/log-engine-error';
import type { Services } from '@/services/services';

import { reducePreview } from './preview-machine';
import {
  INITIAL_PREVIEW_STATE,
  isEngineRunning,
  isPreviewPlaying,
  type PreviewCommand,
  type PreviewEvent,
  type PreviewState,
} from './preview-state';

/** The output time that the interface shows. It changes on every display frame. */
interface Playhead {
  getTimeMs(): number;
  setTimeMs(timeMs: number): void;
  /** Moves at a constant speed, and arrives after `EXTRAPOLATION_MS`. */
  animateToTime(timeMs: number): void;
}

export interface PreviewController {
  stateStore: StoreApi<PreviewState>;
  dispatchEvent(event: PreviewEvent): void;
  /** Previews in the engine view that is now mounted, until the returned function is called. */
  attachEngine(): () => void;
}

/** Runs the state machine's commands and timer against the engine and the playhead. */
export function createPreviewController(
  { engineClient, fileStorage }: Pick<Services, 'engineClient' | 'fileStorage'>,
  playhead: Playhead,
): PreviewController {
  const stateStore = createStore<PreviewState>(() => INITIAL_PREVIEW_STATE);
  let loadController: AbortController | undefined;
  let lastProbe: Promise<unknown> | undefined;
  let revokeFiles: (() => void) | undefined;
  /** The latest seek, until the engine has drawn it. */
  let pendingSeek: { timeMs: number } | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  /** `playhead` is set asynchronously on a phone, so it is read only while it moves by itself. */
  function getPlayheadMs(): number {
    const { playback } = stateStore.getState();
    return 'timeMs' in playback ? playback.timeMs : playhead.getTimeMs();
  }

  function dispatchEvent(event: PreviewEvent): void {
    const nowMs = performance.now();
    const { state, commands } = reducePreview(stateStore.getState(), event, {
      nowMs,
      playheadMs: getPlayheadMs(),
    });
    clearTimeout(timeoutId);
    if (state.playback.phase === 'scrubbing') {
      const delayMs = state.playback.deadlineMs - nowMs;
      timeoutId = setTimeout(() => dispatchEvent({ type: 'timerElapsed' }), delayMs);
    }
    if (!isEngineRunning(state)) loadController?.abort();
    stateStore.setState(state, true);
    for (const command of commands) runCommand(command).catch(createErrorLogger(command.type));
  }

  /** Replaces a load that is still running. */
  async function loadEdit(edit: Edit): Promise<void> {
    loadController?.abort();
    const { signal } = (loadController = new AbortController());
    try {
      const sources = await (lastProbe = probeSources(fileStorage, edit, signal));
      throwIfAborted(signal);
      const { files, ...plan } = createRenderPlan(edit, sources);
      revokeFiles?.();
      revokeFiles = engineClient.grantFiles(files);
      const timeMs = isPreviewPlaying(stateStore.getState()) ? undefined : getPlayheadMs();
      await engineClient.sendRequest('loadPreview', { ...plan, timeMs }, { signal });
      throwIfAborted(signal);
      dispatchEvent({ type: 'editDrawn', edit });
    } catch (error) {
      if (signal.aborted || isCancellationError(error)) return;
      dispatchEvent({ type: 'previewFailed', error: convertToRenderError(error, 'engineFailed') });
    }
  }

  /** Follows any edit from the same event, so that the engine never shows the old one at `timeMs`. */
  async function seekEngine(timeMs: number): Promise<void> {
    const seek = (pendingSeek = { timeMs });
    try {
      // React reports that edit in a microtask that is already queued.
      await Promise.resolve();
      await Promise.allSettled([lastProbe]);
      if (seek !== pendingSeek || !isEngineRunning(stateStore.getState())) return;
      await engineClient.sendRequest('seekPreview', seek);
    } finally {
      if (seek === pendingSeek) pendingSeek = null;
    }
  }

  async function runCommand(command: PreviewCommand): Promise<unknown> {
    switch (command.type) {
      case 'loadEdit':
        return loadEdit(command.edit);
      case 'resetEngine':
        return engineClient.sendRequest('resetPreview', {});
      case 'setEnginePlaying':
        return engineClient.sendRequest('setPreviewPlaying', { isPlaying: command.isPlaying });
      case 'seekEngine':
        return seekEngine(command.timeMs);
      case 'setPlayhead':
        return playhead.setTimeMs(command.timeMs);
      case 'animatePlayhead':
        return playhead.animateToTime(command.timeMs);
    }
  }

  function handleEngineEvent(event: EngineEvent): void {
    if (event.type === 'ready') {
      dispatchEvent({ type: 'engineReady' });
    } else if (event.type === 'playback') {
      // A report that was in flight at a seek would undo it.
      if (!pendingSeek) dispatchEvent({ ...event, type: 'playbackReported' });
    } else if (!isCancellationError(event.error)) {
      const type = event.type === 'disconnected' ? 'engineDisconnected' : 'previewFailed';
      dispatchEvent({ type, error: event.error });
    }
  }

  return {
    stateStore,
    dispatchEvent,
    attachEngine() {
      const removeListener = engineClient.addListener(handleEngineEvent);
      dispatchEvent({ type: 'engineMounted' });
      return () => {
        removeListener();
        dispatchEvent({ type: 'engineUnmounted' });
        revokeFiles?.();
      };
    },
  };
}
