import { type AudioOutput, createAudioOutput, SILENT_OUTPUT } from './audio-output';
import { SAMPLE_RATE, type StereoPcm } from '../audio/pcm';

/** An output whose clock has not moved for this long has stopped. Bluetooth starts within it. */
const STALL_TIMEOUT_MS = 1500;

/** Loops the preview's sound, and is the clock that the picture follows. */
export class AudioClock {
  private output: AudioOutput | null = null;
  private buffer: AudioBuffer | null = null;
  /** The position when the clock was stopped, or at `startedAtMs` while it runs. */
  private offsetMs = 0;
  /** On the output's clock. */
  private startedAtMs = 0;
  private shouldPlay = false;
  /** The last distinct time of the output, and when it was first seen. */
  private progress: { outputTimeMs: number; observedAtMs: number } | null = null;
  private hasStalled = false;

  get isPlaying(): boolean {
    return this.shouldPlay;
  }

  /** False also while playback waits for a sound. */
  get isRunning(): boolean {
    return this.shouldPlay && this.buffer !== null;
  }

  /** The position that is audible. */
  get timeMs(): number {
    return this.getPositionMs(this.output?.getLatencyMs() ?? 0);
  }

  /**
   * Replaces the sound at the current position. With null, the clock waits for the next sound,
   * which can then have another duration.
   */
  setBuffer(pcm: StereoPcm | null): void {
    const { timeMs, isRunning } = this;
    this.buffer =
      pcm &&
      new AudioBuffer({ length: pcm[0].length, numberOfChannels: 2, sampleRate: SAMPLE_RATE });
    pcm?.forEach((channel, channelIndex) => this.buffer?.copyToChannel(channel, channelIndex));
    if (this.buffer && isRunning) this.output?.startLoop(this.buffer, this.getPositionMs(0));
    else this.seekToTime(timeMs);
  }

  setPlaying(isPlaying: boolean): void {
    const { timeMs } = this;
    this.shouldPlay = isPlaying;
    if (this.output === SILENT_OUTPUT) this.output = null;
    this.seekToTime(timeMs);
  }

  seekToTime(timeMs: number): void {
    this.offsetMs = timeMs;
    this.progress = null;
    if (!this.shouldPlay || !this.buffer) return this.output?.stopLoop();

    if (Math.ceil(timeMs) >= Math.round(this.buffer.duration * 1000)) this.offsetMs = 0;
    this.output ??= createAudioOutput();
    this.startedAtMs = this.output.getTimeMs();
    this.output.startLoop(this.buffer, this.offsetMs);
  }

  /** Continues on `output`; by default, on a new `AudioContext`. */
  replaceOutput(output: AudioOutput | null = null): void {
    const { timeMs } = this;
    this.output?.close();
    this.output = output;
    this.seekToTime(timeMs);
  }

  /**
   * Call it regularly during playback. On iOS, an `AudioContext` can stop for good, and only a new
   * one helps. If that does not run either, playback continues in silence until the next start.
   */
  recoverFromStall(): void {
    if (!this.isRunning || !this.output) return;
    const outputTimeMs = this.output.getTimeMs();
    const nowMs = performance.now();
    if (outputTimeMs !== this.progress?.outputTimeMs) {
      if (this.progress) this.hasStalled = false;
      this.progress = { outputTimeMs, observedAtMs: nowMs };
    } else if (nowMs - this.progress.observedAtMs >= STALL_TIMEOUT_MS) {
      this.replaceOutput(this.hasStalled ? SILENT_OUTPUT : null);
      this.hasStalled = true;
    }
  }

  private getPositionMs(latencyMs: number): number {
    if (!this.output || !this.buffer || !this.shouldPlay) return this.offsetMs;
    const elapsedMs = Math.max(0, this.output.getTimeMs() - this.startedAtMs - latencyMs);
    return (this.offsetMs + elapsedMs) % (this.buffer.duration * 1000);
  }
}
