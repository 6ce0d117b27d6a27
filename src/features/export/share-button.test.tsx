import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { openExport, pressButton } from '@dev/jest/export-actions';
import { advanceTime } from '@dev/jest/render-app';

const SHEET_DURATION_MS = 5000;

async function openFinishedVideo() {
  const shareSheet = {
    isAvailable: jest.fn(async () => true),
    shareVideo: jest.fn(() => new Promise((resolve) => setTimeout(resolve, SHEET_DURATION_MS))),
  };
  const services = createFakeServices({ shareSheet });
  const { getProject } = await openExport(services);
  return { ...services, videoPath: getProject().outputUri };
}

it('opens no second sheet until the first has closed', async () => {
  const { shareSheet, videoPath } = await openFinishedVideo();
  await pressButton('Share');
  await pressButton('Share');
  expect(shareSheet.shareVideo.mock.calls).toEqual([[videoPath]]);

  await advanceTime(SHEET_DURATION_MS);
  await pressButton('Share');
  expect(shareSheet.shareVideo).toHaveBeenCalledTimes(2);
});

it.each([
  [/not available/, ({ shareSheet }) => shareSheet.isAvailable.mockResolvedValue(false)],
  [/no longer on this device/, ({ fileStorage, videoPath }) => fileStorage.files.delete(videoPath)],
])('says %s instead of opening the sheet', async (expectedMessage, injectFault) => {
  const context = await openFinishedVideo();
  injectFault(context);
  await pressButton('Share');
  expect(screen.getByTestId('notice')).toHaveTextContent(expectedMessage);
  expect(context.shareSheet.shareVideo).not.toHaveBeenCalled();
});

it('reports a sheet that fails, and opens it on the next tap', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { shareSheet } = await openFinishedVideo();
  shareSheet.shareVideo.mockRejectedValueOnce(new Error('Simulated share failure'));
  await pressButton('Share');
  expect(screen.getByTestId('notice')).toHaveTextContent(/Could not share/);

  await pressButton('Share');
  expect(shareSheet.shareVideo).toHaveBeenCalledTimes(2);
});
