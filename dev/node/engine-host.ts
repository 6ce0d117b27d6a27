import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { WebSocketServer } from 'ws';

import { RenderError } from '@/pipeline/render-error';
import { allowDirectReads } from '@/render/bridge/direct-access';
import type { EngineClient } from '@/render/bridge/engine-client';
import { createSerialQueue } from '@/utils/serial-queue';

import { HOSTED_ENGINE_HTML } from '../hosted-engine-html';

/** Relays strings between a WebSocket and the engine's iframe, as react-native-webview does. */
function createHostHtml(socketUrl: string): string {
  // Playwright has the browser copy every frame of a page's own socket to it, but not a shared worker's.
  const socketScript = `onconnect = ({ ports: [port] }) => {
    const socket = new WebSocket('${socketUrl}');
    socket.onopen = () => (port.onmessage = ({ data }) => socket.send(data));
    socket.onmessage = ({ data }) => port.postMessage(data);
  };`;
  return `<!doctype html>
<body style="margin: 0">
<iframe style="display: block; border: 0; width: 360px; height: 640px" allow="autoplay"></iframe>
<script>
  const frame = document.querySelector('iframe');
  const { port } = new SharedWorker(URL.createObjectURL(new Blob([${JSON.stringify(socketScript)}])));
  port.onmessage = ({ data }) => {
    const target = /Android/.test(navigator.userAgent) ? frame.contentDocument : frame.contentWindow;
    target.dispatchEvent(new MessageEvent('message', { data }));
  };
  addEventListener('message', ({ data }) => port.postMessage(data));
  frame.src = 'engine.html';
</script>`;
}

/** Writes the pages to the document directory, which gives them a `file:` origin. */
function writeFilePages(rootUri: string, hostHtml: string): void {
  writeFileSync(new URL('host.html', rootUri), hostHtml);
  writeFileSync(new URL('engine.html', rootUri), allowDirectReads(HOSTED_ENGINE_HTML, rootUri));
}

export interface BrowserSession {
  close(): Promise<void>;
}

export interface BridgeLink {
  /** Characters sent so far, in both directions together. */
  transferredByteCount: number;
  /** Bandwidth that both directions share. */
  bytesPerSecond: number;
}

export interface EngineHost<Session extends BrowserSession = BrowserSession> {
  session: Session;
  link: BridgeLink;
  close(): Promise<void>;
}

/** Returns a function that delivers messages in order, no faster than `link` allows. */
function createTransmitter(
  link: BridgeLink,
): (message: string, deliverMessage: () => void) => void {
  const enqueueTask = createSerialQueue();
  let busyUntilMs = 0;
  return (message, deliverMessage) => {
    link.transferredByteCount += message.length;
    const transferMs = (1000 * message.length) / link.bytesPerSecond;
    const arrivalMs = (busyUntilMs = Math.max(busyUntilMs, performance.now()) + transferMs);
    void enqueueTask(async () => {
      const delayMs = arrivalMs - performance.now();
      if (delayMs >= 1) await waitForTimeout(delayMs);
      deliverMessage();
    });
  };
}

/** Runs the engine page in a browser, behind the string bridge, and connects `engineClient`. */
export async function startEngineHost<Session extends BrowserSession>(
  engineClient: EngineClient,
  openUrl: (url: string) => Promise<Session>,
  directRootUri?: string,
): Promise<EngineHost<Session>> {
  // The random path keeps other local pages from connecting.
  const basePath = `/${randomUUID()}/`;
  const pages = new Map([[`${basePath}engine.html`, HOSTED_ENGINE_HTML]]);
  const server = createServer((request, response) => {
    const html = pages.get(request.url ?? '');
    response.writeHead(html ? 200 : 404, { 'content-type': 'text/html; charset=utf-8' }).end(html);
  });
  const link: BridgeLink = { transferredByteCount: 0, bytesPerSecond: Infinity };
  const transmitMessage = createTransmitter(link);
  const socketServer = new WebSocketServer({ server, path: basePath, skipUTF8Validation: true });
  const connected = once(socketServer, 'connection');
  socketServer.on('connection', (socket) => {
    const connection = engineClient.connectEngine((message) =>
      transmitMessage(message, () => socket.send(message)),
    );
    socket.on('message', (data) => {
      const message = data.toString();
      transmitMessage(message, () => connection.receiveMessage(message));
    });
    socket.on('close', () =>
      connection.close(new RenderError('engineFailed', 'The engine page closed')),
    );
  });

  function closeServer(): void {
    socketServer.clients.forEach((socket) => socket.terminate());
    server.closeAllConnections();
    server.close();
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    const { port } = server.address() as AddressInfo;
    const address = `127.0.0.1:${port}${basePath}`;
    const hostHtml = createHostHtml(`ws://${address}`);
    if (directRootUri) writeFilePages(directRootUri, hostHtml);
    else pages.set(`${basePath}host.html`, hostHtml);
    const session = await openUrl(`${directRootUri ?? `http://${address}`}host.html`);
    await connected;
    return { session, link, close: () => session.close().finally(closeServer) };
  } catch (error) {
    closeServer();
    throw error;
  }
}
