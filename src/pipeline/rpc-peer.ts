import * as z from 'zod/mini';

import { errorSchema } from './protocol';
import {
  createCancellationError,
  deserializeError,
  RenderError,
  serializeError,
  throwIfAborted,
} from './render-error';

export type MethodTable = Record<string, { params: z.ZodMiniType; result: z.ZodMiniType }>;
export type MethodParams<T extends MethodTable, M extends keyof T> = z.infer<T[M]['params']>;
export type MethodResult<T extends MethodTable, M extends keyof T> = z.infer<T[M]['result']>;

export interface RequestOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export type RequestContext = Required<RequestOptions>;

export type MethodHandlers<T extends MethodTable> = {
  [M in keyof T]: (
    params: MethodParams<T, M>,
    context: RequestContext,
  ) => Promise<MethodResult<T, M> | void> | void;
};

export type SendRequest<T extends MethodTable> = <M extends keyof T & string>(
  method: M,
  params: MethodParams<T, M>,
  options?: RequestOptions,
) => Promise<MethodResult<T, M>>;

/** Leaves room for the header within 1 MiB. */
const MAX_PAYLOAD_LENGTH = 2 ** 20 - 1024;

const headerSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('request'), id: z.int(), method: z.string(), body: z.unknown() }),
  z.object({ type: z.literal('response'), id: z.int(), body: z.unknown() }),
  z.object({ type: z.literal('error'), id: z.int(), error: errorSchema }),
  z.object({ type: z.literal('progress'), id: z.int(), fraction: z.number() }),
  z.object({ type: z.literal('cancel'), id: z.int() }),
  // The leading part of a long payload, for the request or response named by `messageKey`.
  z.object({ type: z.literal('chunk'), id: z.int(), messageKey: z.string() }),
]);

type Header = z.infer<typeof headerSchema>;
type BodyHeader = Extract<Header, { type: 'request' | 'response' }>;

interface PendingRequest {
  resolve(body: unknown): void;
  reject(error: unknown): void;
  onProgress?(fraction: number): void;
}

function hasPayload(body: unknown): body is { base64: string } {
  return typeof body === 'object' && body !== null && 'base64' in body;
}

function getMessageKey({ type, id }: BodyHeader): string {
  return `${type}-${id}`;
}

/**
 * One end of the bridge; the app and the engine each run one. A message is a JSON header, a
 * newline and an optional base64 payload.
 */
export class RpcPeer<Local extends MethodTable, Remote extends MethodTable> {
  private nextRequestId = 0;
  private closeReason: RenderError | null = null;
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private readonly runningHandlers = new Map<number, AbortController>();
  private readonly partialPayloads = new Map<string, string>();

  constructor(
    private readonly localMethods: Local,
    private readonly remoteMethods: Remote,
    private readonly handlers: MethodHandlers<Local>,
    private readonly postMessage: (message: string) => void,
  ) {}

  /** Aborting `signal` rejects at once, without the other side's answer. */
  readonly sendRequest: SendRequest<Remote> = async (method, params, options = {}) => {
    const body = await this.awaitResponse(
      (id) => this.sendBody({ type: 'request', id, method, body: params }),
      options,
    );
    const result = this.remoteMethods[method].result.safeParse(body);
    if (!result.success) throw new RenderError('engineFailed', `Invalid result of ${method}`);
    return result.data as MethodResult<Remote, typeof method>;
  };

  /** Throws if `message` is malformed. */
  receiveMessage(message: string): void {
    if (this.closeReason) return;
    const separatorIndex = message.indexOf('\n');
    const header = headerSchema.parse(JSON.parse(message.slice(0, separatorIndex)));
    const payload = message.slice(separatorIndex + 1);
    const pending = this.pendingRequests.get(header.id);
    switch (header.type) {
      case 'request':
        void this.handleRequest(header.id, header.method, this.assembleBody(header, payload));
        break;
      case 'response': {
        const body = this.assembleBody(header, payload);
        pending?.resolve(body);
        break;
      }
      case 'error':
        pending?.reject(deserializeError(header.error));
        break;
      case 'progress':
        pending?.onProgress?.(header.fraction);
        break;
      case 'cancel':
        this.runningHandlers.get(header.id)?.abort();
        break;
      case 'chunk': {
        const { id, messageKey } = header;
        this.partialPayloads.set(
          messageKey,
          (this.partialPayloads.get(messageKey) ?? '') + payload,
        );
        this.sendMessage({ type: 'response', id, body: null });
      }
    }
  }

  /** Rejects pending and future requests with `reason`, and aborts running handlers. */
  close(reason: RenderError): void {
    this.closeReason ??= reason;
    this.pendingRequests.forEach((pending) => pending.reject(reason));
    this.runningHandlers.forEach((controller) => controller.abort());
    this.partialPayloads.clear();
  }

  private async awaitResponse(
    sendWithId: (id: number) => Promise<void>,
    { signal, onProgress }: RequestOptions = {},
  ): Promise<unknown> {
    throwIfAborted(signal);
    if (this.closeReason) throw this.closeReason;
    const id = this.nextRequestId++;
    const cancelRequest = (): void => {
      this.pendingRequests.get(id)?.reject(createCancellationError());
      this.sendMessage({ type: 'cancel', id });
    };
    signal?.addEventListener('abort', cancelRequest);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingRequests.set(id, { resolve, reject, onProgress });
        sendWithId(id).catch(reject);
      });
    } finally {
      this.pendingRequests.delete(id);
      signal?.removeEventListener('abort', cancelRequest);
    }
  }

  private async handleRequest(id: number, method: keyof Local, body: unknown): Promise<void> {
    const controller = new AbortController();
    this.runningHandlers.set(id, controller);
    try {
      if (!Object.hasOwn(this.localMethods, method)) {
        throw new TypeError(`Unknown method ${String(method)}`);
      }
      const params = this.localMethods[method].params.parse(body);
      const result = await this.handlers[method](params as MethodParams<Local, keyof Local>, {
        signal: controller.signal,
        onProgress: (fraction) => this.sendMessage({ type: 'progress', id, fraction }),
      });
      await this.sendBody({ type: 'response', id, body: result === undefined ? {} : result });
    } catch (error) {
      this.sendMessage({ type: 'error', id, error: serializeError(error) });
    } finally {
      this.runningHandlers.delete(id);
    }
  }

  private async sendBody(header: BodyHeader): Promise<void> {
    if (!hasPayload(header.body)) return this.sendMessage(header);
    const messageKey = getMessageKey(header);
    let payload = header.body.base64;
    while (payload.length > MAX_PAYLOAD_LENGTH) {
      const chunk = payload.slice(0, MAX_PAYLOAD_LENGTH);
      payload = payload.slice(MAX_PAYLOAD_LENGTH);
      await this.awaitResponse(async (id) =>
        this.sendMessage({ type: 'chunk', id, messageKey }, chunk),
      );
    }
    this.sendMessage({ ...header, body: { ...header.body, base64: '' } }, payload);
  }

  private assembleBody(header: BodyHeader, payload: string): unknown {
    if (!hasPayload(header.body)) return header.body;
    const messageKey = getMessageKey(header);
    const base64 = (this.partialPayloads.get(messageKey) ?? '') + payload;
    this.partialPayloads.delete(messageKey);
    return { ...header.body, base64 };
  }

  private sendMessage(header: Header, payload = ''): void {
    if (!this.closeReason) this.postMessage(`${JSON.stringify(header)}\n${payload}`);
  }
}
