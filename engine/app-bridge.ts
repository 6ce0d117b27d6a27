/** Calls to the app, from the engine's page or from one of its workers. */
import { fromBase64 } from '@exodus/bytes/base64.js';

import {
  APP_METHODS,
  type AppMethods,
  ENGINE_METHODS,
  type EngineMethods,
} from '@/pipeline/protocol';
import {
  type MethodHandlers,
  type MethodParams,
  RpcPeer,
  type SendRequest,
} from '@/pipeline/rpc-peer';

import { postToHost } from './post-to-host';

export interface AppLink {
  callApp: SendRequest<AppMethods>;
  /** Is the `readFile` method with its result decoded, so that a worker holds no base64 strings. */
  readFile(range: MethodParams<AppMethods, 'readFile'>): Promise<Uint8Array<ArrayBuffer>>;
}

let appLink: AppLink | null = null;

function requireAppLink(): AppLink {
  if (!appLink) throw new Error('connectToApp or setAppLink must run before a call to the app');
  return appLink;
}

export const callApp: AppLink['callApp'] = (...args) => requireAppLink().callApp(...args);
export const readAppFile: AppLink['readFile'] = (range) => requireAppLink().readFile(range);

export function createAppLink(sendRequest: AppLink['callApp']): AppLink {
  return {
    callApp: sendRequest,
    readFile: async (range) => fromBase64((await sendRequest('readFile', range)).base64),
  };
}

/** In a worker: enables calls to the app, through the page's `link`. */
export function setAppLink(link: AppLink): void {
  appLink = link;
}

/** In the page: answers the app's requests with `handlers`, and enables calls to the app. */
export function connectToApp(handlers: MethodHandlers<EngineMethods>): void {
  const peer = new RpcPeer(ENGINE_METHODS, APP_METHODS, handlers, postToHost);
  setAppLink(createAppLink(peer.sendRequest));
  // Android dispatches on `document` without bubbling; the capture phase receives that too.
  self.addEventListener(
    'message',
    ({ data }: MessageEvent<unknown>) => {
      if (typeof data === 'string') peer.receiveMessage(data);
    },
    { capture: true },
  );
}
