import { copyFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { getControl, waitForTapGuard } from './app-actions';
import { dragFinger, getCenter } from './touch';

/**
 * Taps the control that opens the picker, and picks `files`: local paths by filename. Waits until
 * the import ends or asks a question.
 */
export async function pickVideos(page, control, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(
    Object.entries(files).map(([name, filePath]) => {
      const namedPath = test.info().outputPath(name);
      copyFileSync(filePath, namedPath);
      return namedPath;
    }),
  );
  const nextControl = page.getByTestId(/^(add-videos|confirm)-button$/).last();
  await expect(nextControl).toBeEnabled({ timeout: 120_000 });
}

/** Drags a finger from the centre of `control`, once that has stopped moving. */
export async function dragControl(page, control, deltaX, deltaY = 0) {
  await waitForTapGuard(page);
  await control.hover({ trial: true });
  await dragFinger(page, await getCenter(control), deltaX, deltaY);
}

/** Drags a part of the trim bar by a fraction of the trimmed range. */
export async function dragAlongRange(page, control, fraction) {
  await getControl(page, 'trim-range').hover({ trial: true });
  const { width } = await getControl(page, 'trim-range').boundingBox();
  await dragControl(page, control, fraction * width);
}

/** Drags the overview's marker by a fraction of the source. */
export async function dragOverview(page, fraction) {
  const { width } = await getControl(page, 'source-overview').boundingBox();
  await dragControl(page, getControl(page, 'overview-marker'), fraction * width);
}
