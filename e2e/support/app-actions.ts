import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { mapRowsToRecords } from '@/store/record-mapper';
import { buildProject } from '@dev/build-project';
import {
  readStoredRows,
  stopApp,
  writeStoredFiles,
  writeStoredRecords,
} from '@dev/node/browser-storage';

import { probeFile } from './inspect-video';

/** Screens below the top of the stack stay in the DOM, so only visible elements are matched. */
export function getControl(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Locator actions wait for the guard by themselves; input at raw coordinates needs this first. */
export function waitForTapGuard(page) {
  return expect(getControl(page, 'tap-guard')).toHaveCount(0);
}

/**
 * Stops the app and stores a project; returns its id. Each entry of `segments` has the local
 * `sourcePath` of its file and any segment fields.
 */
export async function seedProject(page, { segments, overlays = [], ...projectFields }) {
  await stopApp(page);
  const projectId = randomUUID();
  const storedSegments = [];
  for (const { sourcePath, ...fields } of segments) {
    const id = randomUUID();
    const fileUri = `imports/${id}${path.extname(sourcePath)}`;
    await writeStoredFiles(page, sourcePath, [fileUri]);
    const sourceDurationMs = Math.round(probeFile(sourcePath).video.duration * 1000);
    storedSegments.push({ id, fileUri, sourceDurationMs, ...fields });
  }
  const project = buildProject({
    ...projectFields,
    id: projectId,
    segments: storedSegments,
    overlays: overlays.map((fields) => ({ id: randomUUID(), ...fields })),
  });
  const { projects } = mapRowsToRecords(await readStoredRows(page));
  await writeStoredRecords(page, { projects: [...projects, project] });
  return projectId;
}

export async function openEditor(page, projectId, options = {}) {
  await page.goto(`/editor?${new URLSearchParams({ projectId, camera: 'synthetic', ...options })}`);
  await expect(getControl(page, 'play-button')).toBeEnabled();
  await waitForTapGuard(page);
}

export async function openCamera(page, options = {}) {
  await page.goto(`/?${new URLSearchParams({ camera: 'synthetic', ...options })}`);
  await getControl(page, 'open-camera-button').click();
}

/** Records for `durationMs` of real time, and waits until the clip is listed. */
export async function recordSegment(page, durationMs) {
  const thumbnails = getControl(page, 'clip-thumbnail');
  await expect(getControl(page, 'capture-button')).toBeEnabled();
  const segmentCount = await thumbnails.count();
  await getControl(page, 'capture-button').click();
  await page.waitForTimeout(durationMs);
  await getControl(page, 'capture-button').click({ force: true });
  await expect(thumbnails).toHaveCount(segmentCount + 1);
}

/** Taps the control, and returns the local path of the file that the dev entry downloads. */
export async function downloadVideo(page, testId = 'save-to-library-button') {
  await expect(getControl(page, testId)).toBeVisible({ timeout: 150_000 });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getControl(page, testId).click(),
  ]);
  const outputPath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(outputPath);
  return outputPath;
}

/** From the Editor: exports, saves to the library and returns the local path of the video. */
export async function exportVideo(page) {
  await getControl(page, 'export-button').click();
  return downloadVideo(page);
}

export async function closePanel(page) {
  await getControl(page, 'close-panel-button').click();
  await expect(getControl(page, 'tool-panel')).toHaveCount(0);
}
