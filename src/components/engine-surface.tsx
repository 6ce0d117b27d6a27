import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';

import { RenderError } from '@/pipeline/render-error';
import type { EngineConnection } from '@/render/bridge/engine-client';
import type { EngineViewHandle } from '@/services/renderer';
import { useServices } from '@/services/services';

function ConnectedEngineView(): ReactElement {
  const { EngineView, engineClient } = useServices();
  const viewRef = useRef<EngineViewHandle>(null);
  const connectionRef = useRef<EngineConnection>(null);

  // A layout effect, so that requests from the screen's effects go to this engine.
  useLayoutEffect(() => {
    const connection = engineClient.connectEngine((message) =>
      viewRef.current?.postMessage(message),
    );
    connectionRef.current = connection;
    return () => connection.close();
  }, [engineClient]);

  const handleMessage = useCallback((message: string) => {
    connectionRef.current?.receiveMessage(message);
  }, []);
  const handleCrash = useCallback(() => {
    connectionRef.current?.close(new RenderError('engineFailed', 'The engine process ended'));
  }, []);

  return <EngineView ref={viewRef} onMessage={handleMessage} onCrash={handleCrash} />;
}

/** Runs the engine and shows its canvas while the screen is in focus. A new `key` restarts it. */
export function EngineSurface(): ReactElement | null {
  return useIsFocused() ? <ConnectedEngineView /> : null;
}
