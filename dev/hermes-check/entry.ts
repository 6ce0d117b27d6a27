/** Bundled by Metro for Android. Runs the app's media code on files that the test hands in. */
import '@/polyfills';

import { createSegment, EMPTY_EDIT } from '@/domain/record-factories';
import { probeAudioDurationMs, probeVideo } from '@/render/probe';

import { createFakeEnginePeer } from '../fakes/fake-engine';
import { createFakeServices } from '../fakes/fake-services';

interface MediaCheckResult {
  videoMode: string;
  audioMode: string;
  outputBytes: Uint8Array | undefined;
  musicDurationMs: number;
  musicExtractBase64: string | undefined;
}

async function runMediaCheck(
  videoBytes: Uint8Array,
  musicBytes: Uint8Array,
): Promise<MediaCheckResult> {
  const { fileStorage, videoRenderer, engineClient } = createFakeServices();
  const [fileUri, musicUri] = ['imports/clip.mp4', 'media/song.mp3'];
  fileStorage.files
    .set(fileUri, new Uint8Array(videoBytes))
    .set(musicUri, new Uint8Array(musicBytes));

  const { durationMs: sourceDurationMs } = await probeVideo(fileStorage, fileUri);
  const segments = ['first', 'second'].map((id) =>
    createSegment({ id, fileUri, sourceDurationMs }),
  );
  const { outputUri, ...modes } = await videoRenderer.render(
    { ...EMPTY_EDIT, segments },
    () => undefined,
    new AbortController().signal,
  );

  const connection = engineClient.connectEngine((message) => engine.receiveMessage(message));
  const engine = createFakeEnginePeer(connection.receiveMessage);
  engineClient.grantFiles({ music: musicUri });
  const extract = await engine.sendRequest('extractAudio', {
    fileId: 'music',
    startMs: 500,
    endMs: 1000,
  });
  return {
    ...modes,
    outputBytes: fileStorage.files.get(outputUri),
    musicDurationMs: await probeAudioDurationMs(fileStorage, musicUri),
    musicExtractBase64: extract?.base64,
  };
}

Object.assign(globalThis, { runMediaCheck });
