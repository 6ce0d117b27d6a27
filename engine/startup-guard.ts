/**
 * Runs before the engine, in syntax that any WebView parses. If the engine's script cannot be
 * parsed or throws at start-up, this sends the handshake of an unsupported engine in its place.
 */
import { postToHost } from './post-to-host';

window.onerror = (): void => {
  const header = { type: 'request', id: -1, method: 'reportReady', body: { isSupported: false } };
  postToHost(`${JSON.stringify(header)}\n`);
};
