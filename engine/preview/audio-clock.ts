import { SAMPLE_RATE, type StereoPcm } from '../audio/pcm';

declare global {
  interface Navigator {
    audioSession?: { type: string };
  }
}

/** Loops the preview's sound, and is the clock that the picture follows. */
export class AudioClock {
  private context: AudioContext | null = null;
  private buffer: AudioBuffer | null = null;
  private playback: { node: AudioBufferSourceNode; startedAtSeconds: number } | null = null;
  private offsetMs = 0;
  private shouldPlay = false;

  get isPlaying(): boolean {
    return this.shouldPlay;
  }

  get timeMs(): number {
    if (!this.playback || !this.buffer) return this.offsetMs;
    const { node, startedAtSeconds } = this.playback;
    const elapsedMs = (node.context.currentTime - startedAtSeconds) * 1000;
    return (this.offsetMs + elapsedMs) % (this.buffer.duration * 1000);
  }

  /** Replaces the sound at the current position. With null, the clock waits for the next sound. */
  setSound(pcm: StereoPcm | null): void {
    const { timeMs } = this;
    this.buffer =
      pcm &&
      new AudioBuffer({ length: pcm[0].length, numberOfChannels: 2, sampleRate: SAMPLE_RATE });
    pcm?.forEach((channel, channelIndex) => this.buffer?.copyToChannel(channel, channelIndex));
    this.seekToTime(timeMs);
  }

  setPlaying(isPlaying: boolean): void {
    this.shouldPlay = isPlaying;
    this.seekToTime(this.timeMs);
  }

  seekToTime(timeMs: number): void {
    this.playback?.node.stop();
    this.playback?.node.disconnect();
    this.playback = null;
    this.offsetMs = timeMs;
    if (!this.shouldPlay || !this.buffer) return;

    // Without this, the ring/silent switch mutes Web Audio on iOS.
    if (navigator.audioSession) navigator.audioSession.type = 'playback';
    this.context ??= new AudioContext({ sampleRate: SAMPLE_RATE });
    void this.context.resume();
    if (timeMs >= this.buffer.duration * 1000) this.offsetMs = 0;
    const node = new AudioBufferSourceNode(this.context, { buffer: this.buffer, loop: true });
    node.connect(this.context.destination);
    node.start(0, this.offsetMs / 1000);
    this.playback = { node, startedAtSeconds: this.context.currentTime };
  }
}
