import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type {
  Camera,
  CameraHandle,
  CameraPermissions,
  CameraPreviewProps,
} from '@/services/camera';

import { createFakeSoundPlayer, type FakeSpeaker } from './fake-camera-sounds';
import type { MemoryFileStorage } from './memory-file-storage';
import { createVideoBytes } from './video-bytes';

export const GRANTED = { isGranted: true, canAskAgain: true };
/** A cached recording is named after its creation time. */
const CACHE_URI_PATTERN = /\/Camera\/(\d*)/;

/** A file that ends at `maxDuration` is a few frames shorter than that. */
const MAX_DURATION_SHORTFALL_MS = 150;

/** The failure modes of an expo-camera recording. */
export interface RecordingFaults {
  /** Time until the first frame. A stop before it is lost, as on iOS. */
  startDelayMs?: number;
  /** A stop before the first frame rejects instead, as on Android. */
  rejectsEarlyStop?: boolean;
  /** How many later stops are lost. */
  lostStopCount?: number;
  /** How long the camera goes on writing after a stop. */
  overshootMs?: number;
  /** The recording ends by itself at this duration. */
  selfStopMs?: number;
  /** Time from the last frame until the promise settles. Infinity for never. */
  settleDelayMs?: number;
  /** The promise rejects although the file is playable, as on Android with a full disk. */
  rejectsAtEnd?: boolean;
  /** An unmount resolves the promise, as on Android. Otherwise it rejects, as on iOS. */
  resolvesOnUnmount?: boolean;
}

interface FakeCameraView extends CameraHandle {
  /** Ends a running recording, and leaves its file in the cache. */
  unmountView(): void;
}

export interface FakeCamera extends Camera, FakeSpeaker {
  permissions: CameraPermissions;
  /** Time from a mount until the ready event. */
  openDelayMs: number;
  /** Read at the start of each recording. */
  faults: RecordingFaults;
  /** Every file written, oldest first. The start call and the first frame are in Unix time. */
  writtenFiles: { requestedAtMs: number; firstFrameMs: number; durationMs: number }[];
  /** Start calls that arrived during a recording. Like those on iOS, they never settle. */
  overlappingStartCount: number;
  /** Null while no preview is mounted. */
  previewProps: CameraPreviewProps | null;
  /** Creates what a mounted preview exposes, for tests without React. */
  createView(): FakeCameraView;
}

function createCameraView(camera: FakeCamera, fileStorage: MemoryFileStorage): FakeCameraView {
  let recording: Pick<FakeCameraView, 'stopRecording' | 'unmountView'> | null = null;

  async function recordFile(maxDurationSeconds: number): Promise<string> {
    const { startDelayMs = 0, overshootMs = 0, settleDelayMs = 0 } = camera.faults;
    const { selfStopMs = Infinity, rejectsEarlyStop, resolvesOnUnmount } = camera.faults;
    let { lostStopCount = 0, rejectsAtEnd } = camera.faults;
    const requestedAtMs = Date.now();
    const firstFrameMs = requestedAtMs + startDelayMs;
    const maxDurationMs = Math.min(
      selfStopMs,
      maxDurationSeconds * 1000 - MAX_DURATION_SHORTFALL_MS,
    );

    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>((endWriting) => {
      timeoutId = setTimeout(endWriting, startDelayMs + maxDurationMs);
      recording = {
        stopRecording() {
          if (Date.now() < firstFrameMs) return rejectsEarlyStop ? endWriting() : undefined;
          if (lostStopCount-- > 0) return;
          if (overshootMs > 0) setTimeout(endWriting, overshootMs);
          else endWriting();
        },
        unmountView() {
          rejectsAtEnd ||= !resolvesOnUnmount;
          endWriting();
        },
      };
    });
    clearTimeout(timeoutId);

    const durationMs = Date.now() - firstFrameMs;
    if (durationMs <= 0) throw new Error('The recording ended before its first frame');
    const bytes = await createVideoBytes(durationMs);
    const cacheUri = fileStorage.addCachedFile(`Camera/${firstFrameMs}.mp4`, bytes);
    camera.writtenFiles.push({ requestedAtMs, firstFrameMs, durationMs });
    if (settleDelayMs > 0) {
      await new Promise(
        (resolve) => settleDelayMs < Infinity && setTimeout(resolve, settleDelayMs),
      );
    }
    if (rejectsAtEnd) throw new Error('The recording failed after its last frame');
    return cacheUri;
  }

  return {
    startRecording(maxDurationSeconds) {
      if (!recording) return recordFile(maxDurationSeconds).finally(() => (recording = null));
      camera.overlappingStartCount++;
      return new Promise(() => undefined);
    },
    stopRecording: () => recording?.stopRecording(),
    unmountView: () => recording?.unmountView(),
  };
}

/**
 * A camera whose recordings are valid files, by default as long as the time between start and
 * stop. Like iOS, it reports that it is ready once per mount.
 */
export function createFakeCamera(fileStorage: MemoryFileStorage): FakeCamera {
  function setPreviewProps(props: CameraPreviewProps | null): void {
    camera.previewProps = props;
  }

  function FakeCameraPreview({ ref, ...props }: CameraPreviewProps): null {
    const [view] = useState(camera.createView);
    const reportReady = useEffectEvent(props.onReady);
    useImperativeHandle(ref, () => view, [view]);
    useEffect(() => {
      if (camera.openDelayMs === 0) reportReady();
      else setTimeout(() => reportReady(), camera.openDelayMs);
      return view.unmountView;
    }, [view]);
    useEffect(() => {
      setPreviewProps({ ref, ...props });
      return () => setPreviewProps(null);
    });
    return null;
  }

  const camera: FakeCamera = {
    permissions: { camera: GRANTED, microphone: GRANTED },
    openDelayMs: 0,
    faults: {},
    soundDelayMs: 0,
    playedSounds: [],
    openPlayerCount: 0,
    createSoundPlayer: (_, options) => createFakeSoundPlayer(camera, options),
    writtenFiles: [],
    overlappingStartCount: 0,
    previewProps: null,
    createView: () => createCameraView(camera, fileStorage),
    Preview: FakeCameraPreview,
    getPermissions: async () => camera.permissions,
    requestPermissions: async () => camera.permissions,
    prepareAudioSession: async () => undefined,
    listCachedRecordings: async () =>
      [...fileStorage.cachedFiles.keys()].flatMap((cacheUri) => {
        const match = CACHE_URI_PATTERN.exec(cacheUri);
        return match ? { cacheUri, createdAtMs: Number(match[1] || Date.now()) } : [];
      }),
  };
  return camera;
}
