/**
 * Replaces the global `VideoDecoder` of this page or worker with one that bounds its open frames,
 * keeps PAL colours unconverted, and corrects two faults of iOS: before 18.4 it reports no queue,
 * and after the background it may never answer.
 */
import { exceedsFullHd } from '@/pipeline/plan';
import { convertToRenderError, type RenderError } from '@/pipeline/render-error';

import { replacePalPrimaries } from './decoder-primaries';

/** H.264 and HEVC decoders can take this many packets before they return a frame. */
const MAX_REORDER_COUNT = 16;
/** A sink decodes while it has fewer than 4 packets and frames queued. This leaves it one. */
const OVERSIZED_QUEUE_PADDING = 3;
const STALL_TIMEOUT_MS = 4000;
/** The timeout elapses in steps, so that a suspension of the page counts as one step. */
const TIMEOUT_STEP_MS = 500;

let hasReportedQueue = false;
/** One for each configured decoder. It resolves when that decoder closes. */
const pendingCloses = new Set<Promise<void>>();

/** Resolves once at most `getMaxCount()` decoders are open in this page or worker. */
export async function waitForDecoderCount(getMaxCount: () => number): Promise<void> {
  while (pendingCloses.size > getMaxCount()) await Promise.race(pendingCloses);
}

/** Whether decoders are known to limit their input. If not, each can hold about 20 frames. */
export function hasDecoderBackpressure(): boolean {
  return hasReportedQueue;
}

function createGuardedDecoderClass(): typeof VideoDecoder {
  return class GuardedDecoder extends VideoDecoder {
    /** Of the packets that have no frame yet, in decoding order. */
    private pendingTimestamps: number[] = [];
    private pendingFlushCount = 0;
    private queuePadding = 0;
    private hasOutput = false;
    private idleMs = 0;
    private readonly intervalId: ReturnType<typeof setInterval>;
    private resolveClose: (() => void) | undefined;
    private readonly pendingClose = new Promise<void>((resolve) => (this.resolveClose = resolve));

    constructor({ output, error }: VideoDecoderInit) {
      super({
        output: (frame) => {
          this.recordOutput(frame.timestamp);
          output(frame);
        },
        error: (cause) => {
          this.recordClose();
          error(cause);
        },
      });
      this.intervalId = setInterval(() => this.checkProgress(error), TIMEOUT_STEP_MS);
    }

    override get decodeQueueSize(): number {
      return this.getQueueSize() + this.queuePadding;
    }

    override configure(config: VideoDecoderConfig): void {
      super.configure(replacePalPrimaries(config));
      pendingCloses.add(this.pendingClose);
      const { codedWidth = 0, codedHeight = 0 } = config;
      this.queuePadding = exceedsFullHd(codedWidth, codedHeight) ? OVERSIZED_QUEUE_PADDING : 0;
    }

    override decode(chunk: EncodedVideoChunk): void {
      super.decode(chunk);
      this.pendingTimestamps.push(chunk.timestamp);
    }

    override flush(): Promise<void> {
      this.pendingFlushCount++;
      return super.flush().finally(() => {
        this.pendingFlushCount--;
        this.pendingTimestamps = [];
      });
    }

    override close(): void {
      super.close();
      this.recordClose();
    }

    private recordClose(): void {
      clearInterval(this.intervalId);
      pendingCloses.delete(this.pendingClose);
      this.resolveClose?.();
    }

    private getQueueSize(): number {
      return Math.max(this.getNativeQueueSize(), this.pendingTimestamps.length - MAX_REORDER_COUNT);
    }

    private getNativeQueueSize(): number {
      return super.decodeQueueSize;
    }

    private recordOutput(timestamp: number): void {
      // Packets that wait for `configure` are reported as a queue even without backpressure.
      hasReportedQueue ||= this.hasOutput && this.getNativeQueueSize() > 0;
      this.hasOutput = true;
      this.idleMs = 0;
      // A packet that precedes this frame in both orders will never have one of its own.
      const packetIndex = Math.max(0, this.pendingTimestamps.indexOf(timestamp));
      this.pendingTimestamps = this.pendingTimestamps.filter(
        (pending, index) => index > packetIndex || (index < packetIndex && pending > timestamp),
      );
    }

    private checkProgress(reportError: VideoDecoderInit['error']): void {
      const expectsOutput = this.getQueueSize() > 0 || this.pendingFlushCount > 0;
      this.idleMs = expectsOutput ? this.idleMs + TIMEOUT_STEP_MS : 0;
      if (this.idleMs < STALL_TIMEOUT_MS) return;
      const message = `The video decoder returned no frame for ${STALL_TIMEOUT_MS} ms`;
      reportError(new DOMException(message, 'TimeoutError'));
      this.close();
    }
  };
}

/** Returns the error of a file whose decoding failed with `cause`. A stall is not the file's fault. */
export function classifyDecoderError(cause: unknown, fileId: string): RenderError {
  return cause instanceof DOMException && cause.name === 'TimeoutError'
    ? convertToRenderError(cause, 'engineTimeout')
    : convertToRenderError(cause, 'fileDamaged', fileId);
}

// Lockdown Mode removes WebCodecs, which the handshake then reports.
if ('VideoDecoder' in globalThis) globalThis.VideoDecoder = createGuardedDecoderClass();
