import { screen } from '@testing-library/react-native';

import { createCancellationError } from '@/pipeline/render-error';
import { advanceTime } from '@dev/jest/render-app';
import { fireAndSettle, pressControl, renderEditor } from '@dev/jest/render-editor';

it('prepares spans only while the Editor is paused and untouched, until they are complete', async () => {
  const { services } = await renderEditor();
  const prepareVideo = jest
    .spyOn(services.videoRenderer, 'prepareVideo')
    .mockImplementation(
      (_, signal) =>
        new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(createCancellationError())),
        ),
    );
  const listAbortedFlags = () => prepareVideo.mock.calls.map(([, signal]) => signal.aborted);
  const touchScreen = () =>
    fireAndSettle(screen.getByTestId('play-button'), 'startShouldSetResponderCapture');

  await advanceTime(1500);
  expect(listAbortedFlags()).toEqual([false]);
  await touchScreen();
  expect(listAbortedFlags()).toEqual([true]);
  await advanceTime(1500);
  expect(listAbortedFlags()).toEqual([true, false]);

  await pressControl('play-button');
  await advanceTime(1500);
  expect(listAbortedFlags()).toEqual([true, true]);

  prepareVideo.mockResolvedValue();
  await pressControl('play-button');
  await advanceTime(1500);
  await touchScreen();
  await advanceTime(1500);
  expect(prepareVideo).toHaveBeenCalledTimes(3);
});
