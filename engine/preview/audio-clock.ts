import { SAMPLE_RATE, type StereoPcm } from '../audio/pcm';

declare global {
  interface Navigator {
    audioSession?: { type: string };
  }
}

/** Starts and stops fade over this time, so that a seek or a new mix does not click. */
const FADE_SECONDS = 0.02;
const FADE_TIME_CONSTANT = FADE_SECONDS / 5;

/** Loops the preview's sound, and is the clock that the picture follows. */
export class AudioClock {
  private context: AudioContext | null = null;
  private buffer: AudioBuffer | null = null;
  private nodes: { source: AudioBufferSourceNode; fader: GainNode } | null = null;
  /** The position when the clock was stopped, or at `startedAtSeconds` while it runs. */
  private offsetMs = 0;
  private startedAtSeconds = 0;
  private shouldPlay = false;

  get isPlaying(): boolean {
    return this.shouldPlay;
  }

  /** False also while playback waits for a sound. */
  get isRunning(): boolean {
    return this.nodes !== null;
  }

  /** The position that is audible, which trails by a fifth of a second on Bluetooth. */
  get timeMs(): number {
    return this.getPositionMs(this.context?.outputLatency ?? 0);
  }

  /**
   * Replaces the sound at the current position. With null, the clock waits for the next sound,
   * which can then have another duration.
   */
  setBuffer(pcm: StereoPcm | null): void {
    const { timeMs } = this;
    this.buffer =
      pcm &&
      new AudioBuffer({ length: pcm[0].length, numberOfChannels: 2, sampleRate: SAMPLE_RATE });
    pcm?.forEach((channel, channelIndex) => this.buffer?.copyToChannel(channel, channelIndex));
    if (pcm && this.context && this.isRunning)
      this.startSource(this.context, this.getPositionMs(0));
    else this.seekToTime(timeMs);
  }

  setPlaying(isPlaying: boolean): void {
    this.shouldPlay = isPlaying;
    this.seekToTime(this.timeMs);
  }

  seekToTime(timeMs: number): void {
    this.offsetMs = timeMs;
    if (!this.shouldPlay || !this.buffer) return this.stopSource();

    // Without this, the ring/silent switch mutes Web Audio on iOS.
    if (navigator.audioSession) navigator.audioSession.type = 'playback';
    this.context ??= new AudioContext({ sampleRate: SAMPLE_RATE });
    void this.context.resume();
    if (Math.ceil(timeMs) >= Math.round(this.buffer.duration * 1000)) this.offsetMs = 0;
    this.startedAtSeconds = this.context.currentTime;
    this.startSource(this.context, this.offsetMs);
  }

  private getPositionMs(latencySeconds: number): number {
    if (!this.context || !this.buffer || !this.isRunning) return this.offsetMs;
    const elapsedSeconds = this.context.currentTime - this.startedAtSeconds - latencySeconds;
    return (this.offsetMs + Math.max(0, elapsedSeconds) * 1000) % (this.buffer.duration * 1000);
  }

  private startSource(context: AudioContext, positionMs: number): void {
    this.stopSource();
    const source = new AudioBufferSourceNode(context, { buffer: this.buffer, loop: true });
    const fader = new GainNode(context, { gain: 0 });
    fader.gain.setTargetAtTime(1, context.currentTime, FADE_TIME_CONSTANT);
    source.connect(fader).connect(context.destination);
    source.onended = () => {
      fader.disconnect();
      // A running context keeps the audio hardware on, also when it is silent.
      if (!this.shouldPlay) void context.suspend();
    };
    source.start(0, positionMs / 1000);
    this.nodes = { source, fader };
  }

  private stopSource(): void {
    if (!this.nodes) return;
    const { source, fader } = this.nodes;
    fader.gain.setTargetAtTime(0, source.context.currentTime, FADE_TIME_CONSTANT);
    source.stop(source.context.currentTime + FADE_SECONDS);
    this.nodes = null;
  }
}
