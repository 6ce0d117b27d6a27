import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { formatVideoFileName } from '@/services/file-paths';
import { listStoredFiles, readStoredRows } from '@dev/node/browser-storage';

import { downloadVideo, getControl, seedProject, waitForTapGuard } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { tapTwice } from '../support/double-tap';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment } from '../support/generate-media';
import {
  decodeFrames,
  getDecodeErrors,
  getPixel,
  probeFile,
  readFrameIndex,
} from '../support/inspect-video';
import { expectNotice, recordNotices } from '../support/notices';

const SOURCE_METADATA = { location: '+48.8577+002.2950/', make: 'Acme Phones', title: 'Private' };

/** Opens the Export screen of a new one-second project, and returns the list of downloads. */
async function openExport(page, devOptions = {}, segmentFields = {}) {
  const sourcePath = generateSegment({
    seconds: 1,
    color: 'red',
    extension: '.mov',
    outputArgs: Object.entries(SOURCE_METADATA).flatMap((entry) => ['-metadata', entry.join('=')]),
  });
  const projectId = await seedProject(page, { segments: [{ sourcePath, ...segmentFields }] });
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.goto(`/export?${new URLSearchParams({ projectId, ...devOptions })}`);
  return downloads;
}

function expectStatus(page, expectedStatus) {
  return expect
    .poll(async () => (await readStoredRows(page)).projects[0].status)
    .toBe(expectedStatus);
}

test.beforeEach(({ page }) => recordNotices(page));

test('acceptance check 9: permission refused', async ({ page }) => {
  const downloads = await openExport(page, { photoLibrary: 'denied' });
  await getControl(page, 'save-to-library-button').click();

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('needs permission to add videos to your photo library');
  await expect(dialog.getByRole('button', { name: 'Share' })).toBeVisible();
  await expectAccessible(page);
  await getControl(page, 'open-settings-button').click();

  await expectNotice(page, /system settings/);
  await expect(getControl(page, 'save-to-library-button')).toHaveText('Save to Library');
  expect(downloads).toEqual([]);
  expect((await readStoredRows(page)).projects[0].savedToLibraryAt).toBeNull();
});

// A trim that starts between keyframes cannot be copied.
for (const [mode, firstFrameIndex, width, height] of [
  ['copied', 0, 360, 640],
  ['transcoded', 9, 720, 1280],
]) {
  test(`saves a ${mode} video as a dated, upright MP4 without source metadata`, async ({
    page,
  }) => {
    const startTimeMs = Date.now();
    await openExport(page, {}, { trimStartMs: (firstFrameIndex * 1000) / 30 });
    const videoPath = await downloadVideo(page);

    const { format, streams, video, audio } = probeFile(videoPath);
    const creationTime = new Date(format.tags.creation_time);
    expect(path.basename(videoPath)).toMatch(/^Takelet-\d{4}-\d\d-\d\d-\d{6}\.mp4$/);
    expect(path.basename(videoPath)).toBe(formatVideoFileName(creationTime));
    expect(creationTime.getTime()).toBeGreaterThan(startTimeMs - 1000);
    expect(creationTime.getTime()).toBeLessThanOrEqual(Date.now());

    expect(streams).toHaveLength(2);
    expect(video).toMatchObject({ codec_tag_string: 'avc1', width, height });
    expect(video.pix_fmt).toMatch(/^yuvj?420p$/);
    expect(audio).toMatchObject({ codec_name: 'aac', profile: 'LC' });
    const content = readFileSync(videoPath);
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
    expect(Object.values(SOURCE_METADATA).filter((value) => content.includes(value))).toEqual([]);
    expect(Object.keys(format.tags).sort()).toEqual([
      'compatible_brands',
      'creation_time',
      'major_brand',
      'minor_version',
    ]);

    const frames = decodeFrames(videoPath);
    expect(getDecodeErrors(videoPath)).toBe('');
    expect(getPixel(frames[0], 0.5, 0.5)[0]).toBeGreaterThan(200);
    expect([frames[0], frames.at(-1)].map(readFrameIndex)).toEqual([firstFrameIndex, 29]);
    await expect(getControl(page, 'video-summary')).toContainText(`0:01 · ${width}×${height} · `);
  });
}

test('keeps the video and Saved across a restart, and shares the same file', async ({ page }) => {
  await openExport(page);
  const savedPath = await downloadVideo(page);
  const savedContent = readFileSync(savedPath);
  await expect(getControl(page, 'save-to-library-button')).toHaveText('Saved');

  await page.reload();
  await expect(getControl(page, 'save-to-library-button')).toHaveText('Saved');
  await expectAccessible(page);
  const sharedPath = await downloadVideo(page, 'share-button');
  expect(path.basename(sharedPath)).toBe(path.basename(savedPath));
  expect(readFileSync(sharedPath).equals(savedContent)).toBe(true);
});

test('shows the frames of a transcode, and leaves no file after Cancel @slow', async ({ page }) => {
  const segment = { sourcePath: generateSegment({ seconds: 10 }), speed: 'slow' };
  const projectId = await seedProject(page, { splitId: 'nine', segments: Array(3).fill(segment) });
  await page.goto(`/export?projectId=${projectId}`);
  await expect(page.locator('iframe')).toBeVisible();
  await expect(getControl(page, 'export-cover')).toHaveCount(0);
  await expectAccessible(page);

  await getControl(page, 'cancel-export-button').click();
  await expectStatus(page, 'draft');
  // A complete audio track may stay cached for the next export.
  await expect
    .poll(() => listStoredFiles(page))
    .not.toContainEqual(expect.stringMatching(/^(renders\/|temporary\/(?!audio))/));
});

test('ignores a tap on Cancel that lands just after the export ends', async ({ page }) => {
  // An observer cannot miss the progress state, and taps before any timer can end the tap guard.
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      const cancelButton = document.querySelector('[data-testid="cancel-export-button"]');
      if (cancelButton) {
        const { x, y, width, height } = cancelButton.getBoundingClientRect();
        window.cancelBox = { x, y, width, height };
      }
      if (!document.querySelector('[data-testid="post-button"]')) return;
      observer.disconnect();
      const { x, y, width, height } = window.cancelBox;
      document.elementFromPoint(x + width / 2, y + height / 2).click();
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await openExport(page, { renderer: 'fake' });
  await expect(getControl(page, 'post-button')).toBeVisible();
  const cancelBox = await page.evaluate(() => window.cancelBox);
  await waitForTapGuard(page);

  expect(await getControl(page, 'done-button').boundingBox()).toEqual(cancelBox);
  expect((await readStoredRows(page)).posts).toEqual([]);
});

test('takes a double tap on Save, a row’s menu and Delete as one action each @slow', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  for (let index = 0; index < 4; index++) {
    await seedProject(page, { segments: [{ sourcePath: generateSegment({ seconds: 1 }) }] });
  }
  await page.goto('/');
  await tapTwice(getControl(page, 'draft-menu-button').last());
  await getControl(page, 'delete-draft-button').click();
  await tapTwice(getControl(page, 'confirm-button'));
  await expect(getControl(page, 'draft-card')).toHaveCount(3);

  await getControl(page, 'draft-menu-button').first().click();
  await page.getByRole('button', { name: 'Export' }).click();
  await getControl(page, 'video-menu-button').click();
  await getControl(page, 'rename-button').click();
  await getControl(page, 'project-name-input').fill('../海 <b>');
  await expectAccessible(page);
  await getControl(page, 'confirm-button').click();
  const fileNames = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await tapTwice(getControl(page, 'save-to-library-button'));
  await expect.poll(() => fileNames).toEqual(['海 b.mp4']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await getControl(page, 'done-button').click();
  await expect(getControl(page, 'finished-card')).toContainText('../海 <b>');
  await expectAccessible(page);
  await page.goto('/storage');
  await expect(getControl(page, 'storage-card')).toHaveCount(3);
  await expectAccessible(page);
});

test('saves a smaller copy beside full quality, also of a post without its clips @slow', async ({
  page,
}) => {
  // Constant bitrate pads the 2 s to 12 MB.
  const sourcePath = generateSegment({
    seconds: 2,
    color: 'red',
    outputArgs: [
      ...['-b:v', '-minrate', '-maxrate'].flatMap((name) => [name, '48M']),
      '-bufsize',
      '2M',
      '-nal-hrd',
      'cbr',
    ],
  });
  const projectId = await seedProject(page, { name: 'Beach', segments: [{ sourcePath }] });
  async function downloadAtSize(name, testId) {
    await getControl(page, 'smaller-copy-button').click();
    await expect(page.getByRole('radio', { name: /^Email/ })).toContainText('already fits');
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0, { timeout: 150_000 });
    const videoPath = await downloadVideo(page, testId);
    expect(path.basename(videoPath)).toBe('Beach.mp4');
    expect(readFrameIndex(decodeFrames(videoPath).at(-1))).toBe(59);
    return readFileSync(videoPath).length;
  }

  await page.goto(`/export?projectId=${projectId}`);
  expect(await downloadAtSize(/^Small/)).toBeLessThanOrEqual(10_000_000);
  await getControl(page, 'done-button').click();
  await expect(getControl(page, 'finished-card')).toContainText('Saved to library (smaller copy)');
  await getControl(page, 'finished-card').click();
  const fullByteCount = readFileSync(await downloadVideo(page)).length;
  expect(fullByteCount).toBeGreaterThan(10_000_000);
  expect(await downloadAtSize(/^Email/, 'share-button')).toBe(fullByteCount);

  for (const name of ['post', 'about', 'storage', 'delete-clips', 'confirm']) {
    await getControl(page, `${name}-button`).click();
  }
  await expect(getControl(page, 'delete-clips-button')).toHaveCount(0);
  await page.goto('/');
  await getControl(page, 'post-tile').click();
  expect((await listStoredFiles(page)).filter((name) => name.endsWith('.mp4'))).toHaveLength(1);
  expect(await downloadAtSize(/^Small/, 'share-button')).toBeLessThanOrEqual(10_000_000);
});

test('blocks the export under 200 MB of free space', async ({ page }) => {
  await openExport(page, { freeSpaceMb: '199' });
  await expect(page.getByText('needs at least 200 MB of free space')).toBeVisible();
  await expectStatus(page, 'draft');
});

test('finishes a failed export on Retry', async ({ page }) => {
  await openExport(page, { renderer: 'failing' });
  await expect(page.getByRole('heading', { name: 'Could not export' })).toBeVisible();
  await expectStatus(page, 'failed');
  await expectAccessible(page);

  await tapTwice(getControl(page, 'retry-button'));
  await expect(getControl(page, 'save-to-library-button')).toBeVisible();
  await expectStatus(page, 'rendered');
});

test('explains unavailable sharing and a failing library', async ({ page }) => {
  const downloads = await openExport(page, { sharing: 'unavailable', photoLibrary: 'failing' });
  await getControl(page, 'share-button').click();
  await expectNotice(page, 'Sharing is not available on this device.');

  await getControl(page, 'save-to-library-button').click();
  await expect(page.getByRole('dialog')).toContainText('It is still safe in Takelet.');
  expect(downloads).toEqual([]);
});

test('exports and saves a video while records cannot be written', async ({ page }) => {
  await openExport(page, { storage: 'failing' });
  await expectNotice(page, 'Could not save');
  const videoPath = await downloadVideo(page);
  await expectNotice(page, /The video is in your library/);
  expect(getDecodeErrors(videoPath)).toBe('');
  await expect(getControl(page, 'save-to-library-button')).toHaveText('Saved');
  await expectStatus(page, 'draft');
});
