import { createCaptureController } from '@/features/camera/capture-controller';
import { openRecordStore } from '@/features/startup/open-record-store';
import { dismissNotice, useNoticeStore } from '@/store/notice-store';

import { getRows, seedProject, selectProjectRows } from './seed-records';
import { createFakeServices } from '../fakes/fake-services';

export const PROJECT_ID = 'project';

export function getNoticeMessage() {
  return useNoticeStore.getState().notice?.message ?? null;
}

/** Connects a capture controller to a ready fake camera, without React. Needs fake timers. */
export async function createCaptureFixture({ recordedMs = 0, faults = {} } = {}) {
  const services = createFakeServices();
  services.camera.faults = faults;
  if (recordedMs > 0) {
    await seedProject(services, { id: PROJECT_ID, segments: [{ sourceDurationMs: recordedMs }] });
  }
  const store = await openRecordStore(services);
  const controller = createCaptureController(services, store, PROJECT_ID);
  const view = services.camera.createView();
  controller.dispatchEvent({ type: 'cameraMounted' });
  controller.setCameraHandle(view);
  controller.dispatchEvent({ type: 'cameraReady' });
  dismissNotice();

  function startRecording(settings = {}, countdownMs = 0) {
    const defaults = { speed: 'medium', camera: 'back', blur: false, vignette: false };
    controller.startRecording({ ...defaults, ...settings }, countdownMs);
  }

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
