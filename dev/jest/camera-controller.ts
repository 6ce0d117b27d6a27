import { resolveSpeed } from '@/domain/speeds';
import { createCaptureController } from '@/features/camera/capture-controller';
import { openRecordStore } from '@/features/startup/open-record-store';
import { dismissNotice, useNoticeStore } from '@/store/notice-store';

import { getRows, seedProject, selectProjectRows } from './seed-records';
import { FAKE_SONG_DURATION_MS } from '../fakes/fake-camera-sounds';
import { createFakeServices } from '../fakes/fake-services';
import { createVideoBytes } from '../fakes/video-bytes';

export const PROJECT_ID = 'project';

export function getNoticeMessage() {
  return useNoticeStore.getState().notice?.message ?? null;
}

/** Stores a song, and returns the project fields that make it the music. */
export async function seedSong(services) {
  const musicUri = 'media/song.mp4';
  services.fileStorage.files.set(musicUri, await createVideoBytes(FAKE_SONG_DURATION_MS));
  return { musicUri };
}

export function createCaptureRequest({
  speed = 1,
  countdownSeconds = 0,
  repeatCount = 1,
  ...settings
} = {}) {
  const defaults = {
    projectId: PROJECT_ID,
    camera: 'back',
    blur: false,
    vignette: false,
    isMuted: false,
  };
  return {
    countdownSeconds,
    repeatCount,
    settings: { ...defaults, ...settings, speed: resolveSpeed(speed) },
  };
}

/** Connects a capture controller to a ready fake camera, without React. Needs fake timers. */
export async function createCaptureFixture({
  recordedMs = 0,
  segments = recordedMs > 0 ? [{ sourceDurationMs: recordedMs }] : [],
  faults = {},
  musicOffsetMs,
} = {}) {
  const services = createFakeServices();
  services.camera.faults = faults;
  if (segments.length > 0) {
    const music = musicOffsetMs !== undefined && { ...(await seedSong(services)), musicOffsetMs };
    await seedProject(services, { id: PROJECT_ID, segments, ...music });
  }
  const store = await openRecordStore(services);
  const controller = createCaptureController(services, store, PROJECT_ID);
  const view = services.camera.createView();
  controller.dispatchEvent({ type: 'cameraMounted' });
  controller.setCameraHandle(view);
  controller.dispatchEvent({ type: 'cameraReady' });
  dismissNotice();

  const startRecording = (fields) => controller.startRecording(createCaptureRequest(fields));

  return {
    services,
    store,
    controller,
    view,
    startRecording,
    getProjectRows: () => selectProjectRows(getRows(store), PROJECT_ID),
    /** Requests the stop after `durationMs`, and waits longer than any timeout. */
    async recordSegment(durationMs, settings = {}) {
      startRecording(settings);
      await jest.advanceTimersByTimeAsync(durationMs);
      controller.dispatchEvent({ type: 'stopRequested' });
      await jest.advanceTimersByTimeAsync(10_000);
    },
  };
}
