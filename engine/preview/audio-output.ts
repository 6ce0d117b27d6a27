import { tryOperation } from '@/utils/log-error';

import { SAMPLE_RATE } from '../audio/pcm';

declare global {
  interface Navigator {
    audioSession?: { type: string };
  }
}

/** Starts and stops fade over this time, so that a seek or a new mix does not click. */
const FADE_SECONDS = 0.02;
const FADE_TIME_CONSTANT = FADE_SECONDS / 5;

/** Loops one buffer at a time, and has a clock. */
export interface AudioOutput {
  getTimeMs(): number;
  /** How far the audible sound trails the clock: a fifth of a second on Bluetooth. */
  getLatencyMs(): number;
  startLoop(buffer: AudioBuffer, positionMs: number): void;
  stopLoop(): void;
  close(): void;
}

/** Keeps the picture moving while the system allows no sound, as during a call. */
export const SILENT_OUTPUT: AudioOutput = {
  getTimeMs: () => performance.now(),
  getLatencyMs: () => 0,
  startLoop: () => undefined,
  stopLoop: () => undefined,
  close: () => undefined,
};

export function createAudioOutput(): AudioOutput {
  // Without this, the ring/silent switch mutes Web Audio on iOS.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  let nodes: { source: AudioBufferSourceNode; fader: GainNode } | null = null;

  function changeState(method: 'resume' | 'suspend' | 'close'): void {
    if (context.state === 'closed') return;
    void tryOperation(`AudioContext.${method}`, () => context[method]());
  }

  function stopLoop(): void {
    nodes?.fader.gain.setTargetAtTime(0, context.currentTime, FADE_TIME_CONSTANT);
    nodes?.source.stop(context.currentTime + FADE_SECONDS);
    nodes = null;
  }

  return {
    getTimeMs: () => context.currentTime * 1000,
    getLatencyMs: () => (context.outputLatency ?? 0) * 1000,
    startLoop(buffer, positionMs) {
      stopLoop();
      changeState('resume');
      const source = new AudioBufferSourceNode(context, { buffer, loop: true });
      const fader = new GainNode(context, { gain: 0 });
      fader.gain.setTargetAtTime(1, context.currentTime, FADE_TIME_CONSTANT);
      source.connect(fader).connect(context.destination);
      source.onended = () => {
        fader.disconnect();
        // A running context keeps the audio hardware on, also when it is silent.
        if (!nodes) changeState('suspend');
      };
      source.start(0, positionMs / 1000);
      nodes = { source, fader };
    },
    stopLoop,
    close: () => changeState('close'),
  };
}
