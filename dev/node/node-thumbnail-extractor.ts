import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ThumbnailExtractor } from '@/services/media';

export interface ScriptablePage {
  evaluate(script: string): Promise<unknown>;
}

/** Runs in the browser, and returns one JPEG data URL for each time. */
const EXTRACT_FRAMES_SCRIPT = `async (base64, timesMs, maxSize) => {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  const waitForEvent = (type) => new Promise((resolve, reject) => {
    video.addEventListener(type, resolve);
    video.onerror = () => reject(new Error(video.error.message));
    setTimeout(() => reject(new Error('The video element sent no ' + type + ' event')), 10000);
  });
  // Each event can precede its frame, and a detached element does not always announce that frame.
  const waitForFrame = (type) => Promise.all([waitForEvent(type), new Promise((resolve) => {
    video.requestVideoFrameCallback(resolve);
    setTimeout(resolve, 1000);
  })]);
  const showsTime = (timeMs) => {
    const frame = new VideoFrame(video);
    const offsetMs = timeMs - frame.timestamp / 1000;
    frame.close();
    return Math.abs(offsetMs) < 1000 / 30;
  };
  const blob = await (await fetch('data:video/mp4;base64,' + base64)).blob();
  const url = (video.src = URL.createObjectURL(blob));
  const dataUrls = [];
  try {
    await waitForFrame('loadeddata');
    const scale = Math.min(1, maxSize / Math.max(video.videoWidth, video.videoHeight));
    const [width, height] = [scale * video.videoWidth, scale * video.videoHeight].map(Math.ceil);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    for (const timeMs of timesMs) {
      video.currentTime = timeMs / 1000;
      await waitForFrame('seeked');
      // Chromium can announce the previous frame. In WebKit, every frame has the current time.
      for (let count = 0; count < 500 && !showsTime(timeMs); count++) {
        await new Promise((resolve) => setTimeout(resolve, 10));
      }
      canvas.getContext('2d').drawImage(video, 0, 0, width, height);
      dataUrls.push(canvas.toDataURL('image/jpeg', 0.8));
    }
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  }
  return dataUrls;
}`;

/** Extracts frames of a small file with the browser's own player, as a phone does with its own. */
export function createNodeThumbnailExtractor(
  rootDirectory: string,
  page: ScriptablePage,
): Pick<ThumbnailExtractor, 'extractFrames'> {
  return {
    async extractFrames(videoPath, timesMs, maxSize) {
      const base64 = readFileSync(path.resolve(rootDirectory, videoPath), 'base64');
      const script = `(${EXTRACT_FRAMES_SCRIPT})(...${JSON.stringify([base64, timesMs, maxSize])})`;
      return ((await page.evaluate(script)) as string[]).map((dataUrl) => {
        const imagePath = path.join(rootDirectory, `${randomUUID()}.jpg`);
        writeFileSync(imagePath, dataUrl.split(',')[1], 'base64');
        return pathToFileURL(imagePath).href;
      });
    },
  };
}
