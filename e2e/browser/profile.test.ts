import { expect } from '@playwright/test';

import { collectReferencedPaths } from '@/store/file-references';
import { listStoredFiles, readStoredRows } from '@dev/node/browser-storage';
import { generateMedia } from '@dev/node/ffmpeg';

import { getControl, seedProject } from '../support/app-actions';
import { test } from '../support/browser-fixture';
import { tapTwice } from '../support/double-tap';
import { expectAccessible } from '../support/expect-accessible';
import { generateSegment } from '../support/generate-media';

/** Runs in the page, and returns RGBA. */
async function readCenterPixel(image) {
  await image.decode();
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  context.drawImage(image, -image.naturalWidth / 2, -image.naturalHeight / 2);
  return [...context.getImageData(0, 0, 1, 1).data];
}

/** The screen shows a change before it is written. */
function pollStoredRows(page, type) {
  return expect.poll(async () => (await readStoredRows(page))[type]);
}

test('acceptance check 1: first launch', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'No videos yet' })).toBeVisible();
  await expect(page.getByText('0 posts · 0 likes')).toBeVisible();
  for (const name of ['Record', 'Import', 'Open camera', 'Edit Profile', 'About']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByText(/log ?in|sign ?(in|up)|account/i)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);
});

test('acceptance check 10: post, like and delete', async ({ page }) => {
  const projectId = await seedProject(page, {
    segments: [{ sourcePath: generateSegment({ seconds: 1 }) }],
  });
  await page.goto(`/export?projectId=${projectId}`);
  await tapTwice(getControl(page, 'post-button'));

  const tile = getControl(page, 'post-tile');
  await expect(tile.locator('img')).toHaveJSProperty('naturalHeight', 640);
  await pollStoredRows(page, 'posts').toMatchObject([{ thumbnailUri: expect.any(String) }]);
  const { posts, segments } = await readStoredRows(page);
  const postPaths = [posts[0].videoUri, posts[0].thumbnailUri];
  expect(await listStoredFiles(page)).toEqual(expect.arrayContaining(postPaths));

  await tile.click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
  await expect(getControl(page, 'like-count')).toHaveText('0');
  await getControl(page, 'like-button').click();
  await expect(getControl(page, 'like-count')).toHaveText('1');
  await expectAccessible(page);

  await page.goto('/');
  await expect(page.getByText('1 post · 1 like')).toBeVisible();
  await tile.click();
  await getControl(page, 'delete-button').click();
  await getControl(page, 'confirm-button').click();

  await expect(page.getByRole('heading', { name: 'No videos yet' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  for (const path of postPaths) await expect.poll(() => listStoredFiles(page)).not.toContain(path);
  expect(await listStoredFiles(page)).toContain(segments[0].fileUri);
  expect((await readStoredRows(page)).posts).toEqual([]);
});

test('shows a draft’s effects on its cover, also after a restart', async ({ page }) => {
  const sourcePath = generateSegment({ seconds: 1, color: 'red' });
  await seedProject(page, { colorFilterId: 'mono', segments: [{ sourcePath }] });
  const readRedness = () =>
    getControl(page, 'draft-card')
      .locator('img')
      .evaluate(readCenterPixel)
      .then(([red, green]) => red - green);
  await page.goto('/');
  await expect.poll(readRedness).toBeGreaterThan(150);

  // With no panel open, the cover is the only JPEG that the engine sends; `/9j/` starts its base64.
  await page.evaluate(() =>
    window.addEventListener('message', ({ data }) => {
      window.isCoverDrawn ||= /^\{"type":"response".*\n\/9j\//.test(data);
    }),
  );
  await getControl(page, 'draft-card').click();
  await page.waitForFunction(() => window.isCoverDrawn);
  await getControl(page, 'back-button').click();
  await pollStoredRows(page, 'projects').toMatchObject([{ coverUri: expect.any(String) }]);
  // `readRedness` rejects if the image is replaced while it decodes, which `toPass` retries.
  await expect(async () => expect(await readRedness()).toBeLessThan(10)).toPass();
  await page.reload();
  expect(await readRedness()).toBeLessThan(10);
});

test('sample data is added once, and keeps a draft and a profile with a transparent avatar @slow', async ({
  page,
}) => {
  const projectId = await seedProject(page, {
    segments: [{ sourcePath: generateSegment({ seconds: 1 }) }],
  });
  const photoPath = generateMedia(
    ['-f', 'lavfi', '-i', 'color=black@0:s=2048x1536,format=rgba', '-frames:v', '1'],
    '.png',
  );
  await page.goto('/profile');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Add Photo' }).click(),
  ]);
  await fileChooser.setFiles(photoPath);
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 512);
  expect(await page.locator('img').evaluate(readCenterPixel)).toEqual([0, 0, 0, 0]);
  await page.getByLabel('Display name').fill('Ada 🎬');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Ada 🎬')).toBeVisible();
  await pollStoredRows(page, 'profiles').toHaveLength(1);
  const { profiles } = await readStoredRows(page);

  await page.goto('/?sampleData=1');
  await expect(getControl(page, 'post-tile')).toHaveCount(6, { timeout: 60_000 });
  await expect
    .poll(async () => (await readStoredRows(page)).projects.filter(({ coverUri }) => coverUri))
    .toHaveLength(2);
  const records = await readStoredRows(page);
  expect(records.profiles).toEqual(profiles);
  expect(records.projects.map(({ id }) => id)).toContain(projectId);

  await page.goto('/?sampleData=1');
  await page.getByRole('tab', { name: 'Drafts, 4' }).click();
  await expect(getControl(page, 'draft-card')).toHaveCount(4);
  await expectAccessible(page);
  expect(await readStoredRows(page)).toEqual(records);
  expect(await listStoredFiles(page)).toEqual([...collectReferencedPaths(records)].sort());
});
