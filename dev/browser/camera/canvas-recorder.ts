import {
  AppendOnlyStreamTarget,
  MediaStreamAudioTrackSource,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

import { createRecordingFile } from './recording-cache';

const VIDEO_BITRATE = 4_000_000;
const AUDIO_BITRATE = 96_000;
/** A fragment is written at each keyframe. A page that closes loses the one in progress. */
const FRAGMENT_SECONDS = 0.25;
/** Further frames are dropped while the encoder is this far behind. */
const MAX_QUEUED_FRAME_COUNT = 15;

export interface CanvasRecorder {
  /** Resolves with the file's cache URI after `stopRecording`. */
  result: Promise<string>;
  /** Records what the canvas shows from now on. */
  captureFrame(): void;
  stopRecording(): void;
}

async function writeRecording(
  frames: ReadableStream<VideoSample>,
  audioTrack: MediaStreamAudioTrack | undefined,
): Promise<string> {
  const file = createRecordingFile();
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'fragmented', minimumFragmentDuration: 0 }),
    target: new AppendOnlyStreamTarget(file.stream),
  });
  const videoSource = new VideoSampleSource({
    codec: 'avc',
    quality: new Quality({ bitrate: VIDEO_BITRATE }),
    keyFrameInterval: FRAGMENT_SECONDS,
  });
  output.addVideoTrack(videoSource);
  const audioSource =
    audioTrack &&
    new MediaStreamAudioTrackSource(audioTrack, {
      codec: 'opus',
      quality: new Quality({ bitrate: AUDIO_BITRATE }),
    });
  if (audioSource) output.addAudioTrack(audioSource);

  async function encodeFrames(): Promise<void> {
    await output.start();
    const writeFrame = (frame: VideoSample): Promise<void> =>
      videoSource.add(frame).finally(() => frame.close());
    await frames.pipeTo(new WritableStream({ write: writeFrame }));
    await output.finalize();
  }

  await Promise.race([...(audioSource ? [audioSource.errorPromise] : []), encodeFrames()]);
  return file.createCacheUri();
}

/**
 * Records `canvas` to an MP4 whose video ends exactly at the stop, which a song's timing relies on.
 * MediaRecorder drops the frames that are still being encoded then.
 */
export function startCanvasRecorder(
  canvas: HTMLCanvasElement,
  audioTrack: MediaStreamAudioTrack | undefined,
): CanvasRecorder {
  const { readable, writable } = new TransformStream<VideoSample, VideoSample>(undefined, {
    highWaterMark: MAX_QUEUED_FRAME_COUNT,
  });
  const writer = writable.getWriter();
  const startMs = performance.now();
  const getElapsedSeconds = (): number => (performance.now() - startMs) / 1000;
  /** The latest frame, whose duration is not known yet; null after the stop. */
  let openFrame: VideoSample | null = new VideoSample(canvas, { timestamp: 0 });

  function submitFrame(frame: VideoSample, endSeconds: number): void {
    frame.setDuration(endSeconds - frame.timestamp);
    void writer.write(frame);
  }

  return {
    result: writeRecording(readable, audioTrack),
    captureFrame() {
      if (!openFrame || (writer.desiredSize ?? 0) <= 0) return;
      const timestamp = getElapsedSeconds();
      submitFrame(openFrame, timestamp);
      openFrame = new VideoSample(canvas, { timestamp });
    },
    stopRecording() {
      if (!openFrame) return;
      submitFrame(openFrame, getElapsedSeconds());
      openFrame = null;
      void writer.close();
    },
  };
}
