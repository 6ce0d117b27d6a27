import {
  type CSSProperties,
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';

import type { EngineViewProps } from '@/services/renderer';

import { HOSTED_ENGINE_HTML } from '../hosted-engine-html';

const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  pointerEvents: 'none',
};

/** Hosts the engine in an iframe. Only strings cross, as with the WebView. */
export function EngineFrame({ ref, onMessage }: EngineViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );
  useLayoutEffect(() => {
    const handleMessage = ({ source, data }: MessageEvent<unknown>): void => {
      if (source === frameRef.current?.contentWindow) onMessage(String(data));
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Video preview"
      srcDoc={HOSTED_ENGINE_HTML}
      allow="autoplay"
      tabIndex={-1}
      style={FRAME_STYLE}
    />
  );
}
