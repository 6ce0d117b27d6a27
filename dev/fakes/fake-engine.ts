import { type ComponentType, useEffect, useImperativeHandle, useMemo } from 'react';

import {
  APP_METHODS,
  type AppMethods,
  ENGINE_METHODS,
  type EngineMethods,
} from '@/pipeline/protocol';
import { type MethodHandlers, RpcPeer } from '@/pipeline/rpc-peer';
import type { EngineViewProps } from '@/services/renderer';

type EngineHandlers = MethodHandlers<EngineMethods>;

const OVERLAY_SIZE = { width: 0.4, height: 0.4 };
const OVERLAY_HANDLERS: Partial<EngineHandlers> = {
  measureOverlays: async ({ overlays }) => ({ sizes: overlays.map(() => OVERLAY_SIZE) }),
  renderOverlayBitmap: async () => ({ base64: '', ...OVERLAY_SIZE }),
};

/** The engine's end of the real protocol. A method without a handler succeeds with no content. */
export function createFakeEnginePeer(
  postMessage: (message: string) => void,
  handlers: Partial<EngineHandlers> = {},
): RpcPeer<EngineMethods, AppMethods> {
  const defaultHandlers = Object.fromEntries(
    Object.keys(ENGINE_METHODS).map((method) => [method, async () => ({ base64: '' })]),
  );
  const allHandlers = { ...defaultHandlers, ...OVERLAY_HANDLERS, ...handlers } as EngineHandlers;
  return new RpcPeer(ENGINE_METHODS, APP_METHODS, allHandlers, postMessage);
}

export function createFakeEngineView(
  handlers?: Partial<EngineHandlers>,
): ComponentType<EngineViewProps> {
  return function FakeEngineView({ ref, onMessage }: EngineViewProps): null {
    const peer = useMemo(() => createFakeEnginePeer(onMessage, handlers), [onMessage]);
    useImperativeHandle(ref, () => ({ postMessage: (message) => peer.receiveMessage(message) }), [
      peer,
    ]);
    useEffect(() => void peer.sendRequest('reportReady', { isSupported: true }), [peer]);
    return null;
  };
}
