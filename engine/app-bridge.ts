/** Calls to the app, from the engine's page or from one of its workers. */
import {
  APP_METHODS,
  type AppMethods,
  ENGINE_METHODS,
  type EngineMethods,
} from '@/pipeline/protocol';
import { createCancellationError } from '@/pipeline/render-error';
import {
  type MethodHandlers,
  type MethodTable,
  type RequestContext,
  RpcPeer,
  type SendRequest,
} from '@/pipeline/rpc-peer';
import { createSerialQueue, type SerialQueue } from '@/utils/serial-queue';

import { postToHost } from './post-to-host';

let sendAppRequest: SendRequest<AppMethods> | null = null;

export const callApp: SendRequest<AppMethods> = (method, params, options) => {
  if (!sendAppRequest) throw new Error('connectToApp or connectToRelay must run before callApp');
  return sendAppRequest(method, params, options);
};

/** In the page: answers the app's requests with `handlers`, and enables `callApp`. */
export function connectToApp(handlers: MethodHandlers<EngineMethods>): void {
  const peer = new RpcPeer(ENGINE_METHODS, APP_METHODS, handlers, postToHost);
  sendAppRequest = peer.sendRequest;
  // Android dispatches on `document` without bubbling; the capture phase receives that too.
  self.addEventListener(
    'message',
    ({ data }: MessageEvent<unknown>) => {
      if (typeof data === 'string') peer.receiveMessage(data);
    },
    { capture: true },
  );
}

function createPortPeer<Local extends MethodTable, Remote extends MethodTable>(
  port: MessagePort,
  localMethods: Local,
  remoteMethods: Remote,
  handlers: MethodHandlers<Local>,
): RpcPeer<Local, Remote> {
  const peer = new RpcPeer(localMethods, remoteMethods, handlers, (message) =>
    port.postMessage(message),
  );
  port.onmessage = ({ data }: MessageEvent<string>) => peer.receiveMessage(data);
  return peer;
}

export interface AppRelay {
  /** Transfer it to one worker, which passes it to `connectToRelay`. */
  port: MessagePort;
  /** Cancels the worker's pending calls. Call it when the worker is terminated. */
  close(): void;
}

/**
 * In the page: forwards one worker's `callApp` requests to the app. With `isBackground` it forwards
 * one at a time, so that a request of the preview waits for at most one block.
 */
export function createAppRelay(isBackground: boolean): AppRelay {
  const scheduleCall: SerialQueue = isBackground ? createSerialQueue() : (task) => task();
  const { port1: pagePort, port2: workerPort } = new MessageChannel();
  const handlers = Object.fromEntries(
    Object.keys(APP_METHODS).map((method) => [
      method,
      (params: never, context: RequestContext) =>
        scheduleCall(() => callApp(method as keyof AppMethods, params, context)),
    ]),
  ) as MethodHandlers<AppMethods>;
  const peer = createPortPeer(pagePort, APP_METHODS, {}, handlers);
  return {
    port: workerPort,
    close() {
      peer.close(createCancellationError());
      pagePort.close();
    },
  };
}

/** In a worker: enables `callApp`, through the `port` of an `AppRelay`. */
export function connectToRelay(port: MessagePort): void {
  sendAppRequest = createPortPeer(port, {}, APP_METHODS, {}).sendRequest;
}
