import { toBase64 } from '@exodus/bytes/base64.js';

import { RenderError } from '@/pipeline/render-error';
import { createFakeEnginePeer } from '@dev/fakes/fake-engine';
import { createFakeServices } from '@dev/fakes/fake-services';

const SEEK_REQUEST = ['seekPreview', { timeMs: 0 }];
const CHECK_DECODERS_REQUEST = [
  'checkDecoders',
  { fileId: 'segment', trackType: 'video', startMs: 0 },
];
const FILES = { segment: 'imports/segment.mp4' };

function waitForever() {
  return new Promise(() => undefined);
}

function connectEngine(handlers) {
  const { engineClient, fileStorage } = createFakeServices();
  const messages = [];
  const connection = engineClient.connectEngine((message) => {
    messages.push(message);
    engine.receiveMessage(message);
  });
  const engine = createFakeEnginePeer(connection.receiveMessage, handlers);
  const reportReady = (isSupported = true) => engine.sendRequest('reportReady', { isSupported });
  return { engineClient, fileStorage, connection, engine, messages, reportReady };
}

beforeEach(() => jest.useFakeTimers());

it('holds requests until the handshake', async () => {
  const { engineClient, messages, reportReady } = connectEngine();
  const request = engineClient.sendRequest(...SEEK_REQUEST);
  await jest.advanceTimersByTimeAsync(1000);
  expect(messages).toEqual([]);
  await reportReady();
  await expect(request).resolves.toEqual({});
});

it('rejects requests to an engine without WebCodecs', async () => {
  const { engineClient, reportReady } = connectEngine();
  await reportReady(false);
  await expect(engineClient.sendRequest(...SEEK_REQUEST)).rejects.toMatchObject({
    code: 'engineUnsupported',
  });
});

it('carries a long payload in messages of at most 1 MiB', async () => {
  const { engineClient, fileStorage, engine, messages } = connectEngine();
  const bytes = Uint8Array.from({ length: 3_000_000 }, (_, index) => index % 251);
  fileStorage.files.set(FILES.segment, bytes);
  engineClient.grantFiles(FILES);

  const { base64 } = await engine.sendRequest('readFile', {
    fileId: 'segment',
    start: 0,
    end: bytes.length,
  });
  expect(base64 === toBase64(bytes)).toBe(true);
  expect(messages.map(({ length }) => length <= 2 ** 20)).toEqual([true, true, true, true]);
});

it('serves only granted files, and only by id', async () => {
  const { engineClient, fileStorage, engine } = connectEngine();
  fileStorage.files.set(FILES.segment, new Uint8Array(7));
  const revokeFiles = engineClient.grantFiles(FILES);

  await expect(engine.sendRequest('getFileSize', { fileId: 'segment' })).resolves.toEqual({
    byteCount: 7,
  });
  await expect(engine.sendRequest('getFileSize', { fileId: FILES.segment })).rejects.toThrow();
  revokeFiles();
  await expect(engine.sendRequest('getFileSize', { fileId: 'segment' })).rejects.toThrow();
});

it('names the path of the file at fault', async () => {
  const { engineClient, engine, reportReady } = connectEngine({
    checkDecoders: ({ fileId }) => engine.sendRequest('getFileSize', { fileId }),
  });
  await reportReady();
  await expect(
    engineClient.sendRequest(...CHECK_DECODERS_REQUEST, { files: FILES }),
  ).rejects.toMatchObject({
    code: 'fileMissing',
    file: FILES.segment,
  });
});

it('settles a cancellation without an answer, and aborts the handler', async () => {
  const seekPreview = jest.fn(waitForever);
  const { engineClient, reportReady } = connectEngine({ seekPreview });
  await reportReady();
  const controller = new AbortController();
  const request = engineClient.sendRequest(...SEEK_REQUEST, { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  expect(seekPreview.mock.calls[0][1].signal.aborted).toBe(true);
});

it('times out 30 s after the last progress', async () => {
  const seekPreview = jest.fn(waitForever);
  const { engineClient, reportReady } = connectEngine({ seekPreview });
  await reportReady();
  const onError = jest.fn();
  engineClient.sendRequest(...SEEK_REQUEST).catch(onError);

  await jest.advanceTimersByTimeAsync(29_000);
  seekPreview.mock.calls[0][1].onProgress(0.5);
  await jest.advanceTimersByTimeAsync(29_000);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'engineTimeout' }));
});

it('does not count the time that the app was suspended', async () => {
  const { engineClient, reportReady } = connectEngine({ seekPreview: waitForever });
  await reportReady();
  const onError = jest.fn();
  engineClient.sendRequest(...SEEK_REQUEST).catch(onError);

  // On resume, each timer that was pending fires once.
  await jest.runOnlyPendingTimersAsync();
  expect(onError).not.toHaveBeenCalled();
});

it('rejects at once after an idle engine crashed', async () => {
  const { engineClient, connection } = connectEngine();
  connection.close(new RenderError('engineFailed', 'Crashed'));
  const onError = jest.fn();
  engineClient.sendRequest(...SEEK_REQUEST).catch(onError);

  await jest.advanceTimersByTimeAsync(0);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'engineFailed' }));
});

it('waits for the next engine once the crashed one is unmounted', async () => {
  const { engineClient, connection } = connectEngine();
  connection.close(new RenderError('engineFailed', 'Crashed'));
  connection.close();
  const request = engineClient.sendRequest(...SEEK_REQUEST);

  const { receiveMessage } = engineClient.connectEngine((message) =>
    engine.receiveMessage(message),
  );
  const engine = createFakeEnginePeer(receiveMessage);
  await engine.sendRequest('reportReady', { isSupported: true });
  await expect(request).resolves.toEqual({});
});

it.each(['', 'not JSON\n', '{"type":"unknown"}\n'])(
  'fails requests on the message %j',
  async (message) => {
    const { engineClient, connection, reportReady } = connectEngine({ seekPreview: waitForever });
    await reportReady();
    const request = engineClient.sendRequest(...SEEK_REQUEST);
    await jest.advanceTimersByTimeAsync(0);
    connection.receiveMessage(message);
    await expect(request).rejects.toMatchObject({ code: 'engineFailed' });
  },
);
