import '@dev/jest/native-application';
import '@dev/jest/native-image-manipulator';
import '@dev/jest/native-pickers';
import '@dev/jest/native-web-view';
import { nativeDatabase } from '@dev/jest/native-async-storage';
import { nativeCameraView } from '@dev/jest/native-camera';
import {
  emptyNativeDirectory,
  listNativeFiles,
  moveDocumentDirectory,
  nativeDisk,
  writeNativeFile,
} from '@dev/jest/native-file-system';
import { nativeLibrary, resetNativeLibrary } from '@dev/jest/native-media-library';

import { render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createCaptureController } from '@/features/camera/capture-controller';
import { exportProject } from '@/features/export/export-project';
import { saveToLibrary } from '@/features/export/save-to-library';
import { createPost, deletePost } from '@/features/posts/post-actions';
import { openRecordStore } from '@/features/startup/open-record-store';
import { collectReferencedPaths } from '@/store/file-references';
import { dismissNotice } from '@/store/notice-store';
import { createVideoBytes } from '@dev/fakes/video-bytes';
import { createCaptureRequest, getNoticeMessage, PROJECT_ID } from '@dev/jest/camera-controller';
import { readStoredRows } from '@dev/jest/seed-records';

import { createDeviceServices } from './device-services';

const { freeByteCount: INITIAL_FREE_BYTE_COUNT } = nativeDisk;

/** Lets the fake time pass that `promise`, and the background work after it, need. */
async function runToCompletion(promise) {
  const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(5000)]);
  return result;
}

async function launchApp() {
  const services = createDeviceServices();
  return { services, store: await runToCompletion(openRecordStore(services)) };
}

function setDiskFull(isFull) {
  nativeDisk.freeByteCount = isFull ? 0 : INITIAL_FREE_BYTE_COUNT;
  nativeDatabase.maxByteCount = isFull ? 0 : Infinity;
}

/** Records 2 s through expo-camera, which the user ends, or with `fillsDisk` the system. */
async function recordSegment({ services, store }, { fillsDisk = false } = {}) {
  const bytes = await createVideoBytes(2000);
  nativeCameraView.record.mockImplementationOnce(async () => {
    // The package's mock dates its files by a counter.
    jest.spyOn(File.prototype, 'creationTime', 'get').mockReturnValue(Date.now());
    await new Promise((resolve) => setTimeout(resolve, 2050));
    const uri = writeNativeFile(Paths.cache, `Camera/${services.createId()}.mp4`, bytes);
    setDiskFull(fillsDisk);
    if (fillsDisk && Platform.OS === 'android') throw new Error('Video recording failed');
    return { uri };
  });
  const controller = createCaptureController(services, store, PROJECT_ID);
  controller.dispatchEvent({ type: 'cameraMounted' });
  const view = render(<services.camera.Preview ref={controller.setCameraHandle} zoomFactor={1} />);
  controller.dispatchEvent({ type: 'cameraReady' });
  controller.startRecording(createCaptureRequest());
  await jest.advanceTimersByTimeAsync(2000);
  await runToCompletion(fillsDisk ? null : controller.finishRecording());
  view.unmount();
}

async function postVideo(app) {
  const { services, store } = app;
  await recordSegment(app);
  const { signal } = new AbortController();
  await runToCompletion(exportProject(services, store, PROJECT_ID, jest.fn(), signal));
  await runToCompletion(createPost(services, store, PROJECT_ID));
  return store.getState().posts[0];
}

function savePost({ services, store }, { videoUri }) {
  return saveToLibrary(services, store, { videoUri, name: null, copy: null }, jest.fn());
}

beforeEach(() => {
  jest.useFakeTimers();
  setDiskFull(false);
  nativeDatabase.rows = new Map();
  [Paths.document, Paths.cache].forEach(emptyNativeDirectory);
  resetNativeLibrary({ status: 'granted' });
  dismissNotice();
});

it('opens and saves everything after an update has moved the document directory', async () => {
  const previousApp = await launchApp();
  const post = await postVideo(previousApp);
  await moveDocumentDirectory();

  const app = await launchApp();
  expect(app.store.getState().posts).toEqual([post]);
  expect(getNoticeMessage()).toBeNull();
  const paths = [...collectReferencedPaths(app.store.getState())];
  expect(paths.join()).toMatch(/^(?=.*recordings\/)(?=.*renders\/)(?=.*thumbnails\/)/);
  const uris = await Promise.all(paths.map(app.services.fileStorage.resolveUri));
  expect(listNativeFiles(Paths.document)).toEqual(expect.arrayContaining(uris));
  expect(await runToCompletion(savePost(app, post))).toMatchObject({ status: 'saved' });
  expect(nativeLibrary.savedUris).toEqual([Paths.document.uri + post.videoUri]);
});

it('completes the save of a post that is deleted meanwhile, and then deletes its file', async () => {
  const app = await launchApp();
  const post = await postVideo(app);
  const file = new File(Paths.document, post.videoUri);
  let finishCopy;
  nativeLibrary.readFile.mockImplementation(async (uri) => {
    await new Promise((resolve) => (finishCopy = resolve));
    await new File(uri).bytes();
  });
  const result = savePost(app, post);
  await jest.advanceTimersByTimeAsync(100);

  await runToCompletion(deletePost(app.store, post));
  finishCopy();
  expect(await runToCompletion(result)).toMatchObject({ status: 'saved' });
  expect(nativeLibrary.savedUris).toEqual([file.uri]);
  expect(file.exists).toBe(false);
  expect(await readStoredRows((await launchApp()).services)).toMatchObject({
    posts: [],
    projects: [{ status: 'draft', totalDurationMs: 2000 }],
  });
});

it.each([1, 2])('keeps recording number %d if it fills the disk', async (segmentCount) => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const app = await launchApp();
  if (segmentCount === 2) await recordSegment(app);
  await recordSegment(app, { fillsDisk: true });
  expect(getNoticeMessage()).toMatch(/out of space|Reopen Takelet/);

  // The disk is still full during the first of these launches.
  await launchApp();
  setDiskFull(false);
  const { services } = await launchApp();
  const { projects, segments } = await readStoredRows(services);
  expect(projects).toMatchObject([{ id: PROJECT_ID, totalDurationMs: 2000 * segmentCount }]);
  expect(segments.filter(({ fileUri }) => new File(Paths.document, fileUri).exists)).toHaveLength(
    segmentCount,
  );
  warnSpy.mockRestore();
});
