import type { FileTable } from '@/pipeline/plan';
import {
  APP_METHODS,
  type AppMethods,
  ENGINE_METHODS,
  type EngineMethods,
} from '@/pipeline/protocol';
import {
  convertToRenderError,
  createCancellationError,
  deserializeError,
  isCancellationError,
  RenderError,
  throwIfAborted,
} from '@/pipeline/render-error';
import {
  type MethodParams,
  type MethodResult,
  type RequestOptions,
  RpcPeer,
} from '@/pipeline/rpc-peer';
import type { BundledAssets } from '@/services/bundled-assets';
import type { FileStorage, FileWriter } from '@/services/storage';

import { readAssetSvg, requireAssetFile } from '../bundled-art';
import { createFileAccess, type FileAccess } from './file-access';

/** Requests fail when the engine sends no message for this long. */
const PROGRESS_TIMEOUT_MS = 30_000;
/** The timeout elapses in steps, so that a suspension of the app counts as one step. */
const TIMEOUT_STEP_MS = 5000;

export type EngineEvent =
  | { type: 'ready' }
  | { type: 'disconnected'; error: RenderError }
  | { type: 'playback'; timeMs: number; isPlaying: boolean }
  | { type: 'previewError'; error: RenderError };

/** The link to one load of the engine page. */
export interface EngineConnection {
  receiveMessage(message: string): void;
  /** Fails pending requests with `error`; by default, as cancelled. */
  close(error?: RenderError): void;
}

export interface EngineRequestOptions extends RequestOptions {
  /** Files that the engine may read during the request. */
  files?: FileTable;
}

type AppPeer = RpcPeer<AppMethods, EngineMethods>;

/** The app's end of the bridge. It outlives the views that host the engine, one at a time. */
export class EngineClient {
  private readonly fileAccess: FileAccess;
  private readonly listeners = new Set<(event: EngineEvent) => void>();
  private peer: AppPeer | null = null;
  private handshake: { isSupported: boolean } | null = null;
  /** The error of an engine that failed with no request pending, until its view is unmounted. */
  private idleFailure: { peer: AppPeer; error: RenderError } | null = null;
  private pendingRequestCount = 0;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  /** `directRootUri` is set if the host applies `allowDirectReads` to the engine's page. */
  constructor(
    fileStorage: FileStorage,
    private readonly bundledAssets: BundledAssets,
    directRootUri?: string,
  ) {
    this.fileAccess = createFileAccess(fileStorage, directRootUri);
  }

  /** Connects a newly mounted engine page, and closes the previous connection. */
  connectEngine(postMessage: (message: string) => void): EngineConnection {
    if (this.peer) this.disconnectEngine(createCancellationError());
    this.idleFailure = null;
    const peer: AppPeer = new RpcPeer(
      APP_METHODS,
      ENGINE_METHODS,
      {
        ...this.fileAccess.handlers,
        readAssetFile: async ({ type, id }) => ({
          base64: await this.bundledAssets.readBase64(requireAssetFile(type, id)),
        }),
        readAssetSvg: async ({ type, id }) => ({
          svg: await readAssetSvg(this.bundledAssets, type, id),
        }),
        reportReady: (handshake) => {
          this.handshake = handshake;
          this.emitEvent({ type: 'ready' });
        },
        reportPlayback: (playback) => this.emitEvent({ type: 'playback', ...playback }),
        reportActivity: () => undefined,
        reportPreviewError: (serializedError) => {
          const error = this.fileAccess.resolveErrorFile(deserializeError(serializedError));
          this.emitEvent({ type: 'previewError', error });
        },
      },
      postMessage,
    );
    this.peer = peer;

    const closeConnection = (error: RenderError = createCancellationError()): void => {
      const isUnmounted = isCancellationError(error);
      if (isUnmounted && this.idleFailure?.peer === peer) this.idleFailure = null;
      if (this.peer !== peer) return;
      if (!isUnmounted && this.pendingRequestCount === 0) this.idleFailure = { peer, error };
      this.disconnectEngine(error);
    };
    return {
      close: closeConnection,
      receiveMessage: (message) => {
        if (this.peer !== peer) return;
        this.restartTimeout();
        try {
          peer.receiveMessage(message);
        } catch (error) {
          closeConnection(convertToRenderError(error, 'engineFailed'));
        }
      },
    };
  }

  addListener(listener: (event: EngineEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Lets the engine read `files` until the returned function is called. */
  grantFiles(files: FileTable): () => void {
    return this.fileAccess.grantFiles(files);
  }

  /** Waits for an engine to be ready, and calls `method` on it. Rejects with a `RenderError`. */
  async sendRequest<M extends keyof EngineMethods>(
    method: M,
    params: MethodParams<EngineMethods, M>,
    { files = {}, ...options }: EngineRequestOptions = {},
  ): Promise<MethodResult<EngineMethods, M>> {
    const revokeFiles = this.grantFiles(files);
    if (this.pendingRequestCount++ === 0) this.restartTimeout();
    try {
      const peer = await this.waitUntilReady(options.signal);
      return await peer.sendRequest(method, params, options);
    } catch (error) {
      throw this.fileAccess.resolveErrorFile(convertToRenderError(error, 'engineFailed'));
    } finally {
      revokeFiles();
      if (--this.pendingRequestCount === 0) clearTimeout(this.timeoutId);
    }
  }

  /** Calls a method whose output the engine writes to `writer`. */
  async requestOutput<M extends 'renderSpan' | 'renderAudio'>(
    method: M,
    params: Omit<MethodParams<EngineMethods, M>, 'outputId'>,
    writer: FileWriter,
    options: EngineRequestOptions,
  ): Promise<void> {
    await this.fileAccess.grantOutput(writer, (outputId) =>
      this.sendRequest(method, { ...params, outputId } as MethodParams<EngineMethods, M>, options),
    );
  }

  private async waitUntilReady(signal: AbortSignal | undefined): Promise<AppPeer> {
    throwIfAborted(signal);
    if (this.idleFailure) throw this.idleFailure.error;
    if (!this.handshake) {
      await new Promise<void>((resolve, reject) => {
        const settlePromise = (error: RenderError | null): void => {
          removeListener();
          signal?.removeEventListener('abort', handleAbort);
          if (error) reject(error);
          else resolve();
        };
        const handleAbort = (): void => settlePromise(createCancellationError());
        const removeListener = this.addListener((event) => {
          if (event.type === 'ready') settlePromise(null);
          if (event.type === 'disconnected') settlePromise(event.error);
        });
        signal?.addEventListener('abort', handleAbort);
      });
    }
    if (!this.peer || !this.handshake) throw createCancellationError();
    if (!this.handshake.isSupported) {
      throw new RenderError('engineUnsupported', 'WebCodecs, Web Audio or WebAssembly is missing');
    }
    return this.peer;
  }

  private restartTimeout(remainingMs: number = PROGRESS_TIMEOUT_MS): void {
    clearTimeout(this.timeoutId);
    if (this.pendingRequestCount === 0) return;
    this.timeoutId = setTimeout(() => {
      if (remainingMs > TIMEOUT_STEP_MS) return this.restartTimeout(remainingMs - TIMEOUT_STEP_MS);
      const message = `The engine sent no message for ${PROGRESS_TIMEOUT_MS} ms`;
      this.disconnectEngine(new RenderError('engineTimeout', message));
    }, TIMEOUT_STEP_MS);
  }

  private disconnectEngine(error: RenderError): void {
    this.peer?.close(error);
    this.peer = null;
    this.handshake = null;
    this.emitEvent({ type: 'disconnected', error });
  }

  private emitEvent(event: EngineEvent): void {
    [...this.listeners].forEach((listener) => listener(event));
  }
}
