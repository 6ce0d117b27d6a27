import { expect } from '@playwright/test';

import { generateSegment } from '../support/generate-media';
import { getDecodeErrors } from '../support/inspect-video';
import { test } from '../support/render-fixture';

test('keeps the audio track of a running export while another is prepared', async ({
  renderer,
}) => {
  const segments = [{ fileUri: generateSegment({ size: '72x128' }) }];
  const otherProject = await renderer.loadProject({ segments, project: { voiceVolume: 31 } });
  const { openWriter } = renderer.fileStorage;
  let preparation;
  renderer.fileStorage.openWriter = async (path) => {
    if (path.includes('output')) {
      renderer.fileStorage.openWriter = openWriter;
      preparation = renderer.videoRenderer.prepareAudio(otherProject, new AbortController().signal);
      // Long enough for a preparation that is not queued to delete the cached track.
      await renderer.session.page.waitForTimeout(300);
    }
    return openWriter(path);
  };
  const { outputPath } = await renderer.renderProject({ segments, project: { voiceVolume: 32 } });

  expect(getDecodeErrors(outputPath)).toBe('');
  await expect(preparation).resolves.toBeUndefined();
});
