import {
  APP_METHODS,
  type AppMethods,
  ENGINE_METHODS,
  type EngineMethods,
} from '@/pipeline/protocol';
import { type MethodHandlers, RpcPeer, type SendRequest } from '@/pipeline/rpc-peer';

import { postToHost } from './post-to-host';

let peer: RpcPeer<EngineMethods, AppMethods> | null = null;

export function connectToApp(handlers: MethodHandlers<EngineMethods>): void {
  const enginePeer = new RpcPeer(ENGINE_METHODS, APP_METHODS, handlers, postToHost);
  peer = enginePeer;
  // Android dispatches on `document` without bubbling; the capture phase receives that too.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<unknown>) => {
      if (typeof data === 'string') enginePeer.receiveMessage(data);
    },
    { capture: true },
  );
}

export const callApp: SendRequest<AppMethods> = (method, params, options) => {
  if (!peer) throw new Error('connectToApp must run before callApp');
  return peer.sendRequest(method, params, options);
};
