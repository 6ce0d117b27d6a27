import { nativeLibrary, resetNativeLibrary } from '@dev/jest/native-media-library';

import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { openExport, pressButton } from '@dev/jest/export-actions';
import { changeAppState } from '@dev/jest/render-app';

import { devicePhotoLibrary } from './photo-library';

const BLOCKED = { status: 'denied', canAskAgain: false, remainingPromptCount: 0 };
const ANDROID_UNASKED = { remainingPromptCount: 2 };

/** Name, native state, the user's answer to each expected prompt, and the result of each tap. */
const PERMISSION_CASES = {
  ios: [
    ['iOS, granted earlier', { status: 'granted' }, [], ['saved']],
    ['iOS, allowed at the prompt', {}, ['allow'], ['saved']],
    ['iOS, refused at the only prompt', {}, ['deny'], ['refused', 'refused']],
    ['iOS, refused earlier or restricted', BLOCKED, [], ['refused']],
  ],
  android: [
    ['Android 13 and later', { needsPermission: false }, [], ['saved']],
    ['Android 10 to 12, granted earlier', { status: 'granted' }, [], ['saved']],
    ['Android 10 to 12, allowed at the prompt', ANDROID_UNASKED, ['allow'], ['saved']],
    ['Android 10 to 12, refused once', ANDROID_UNASKED, ['deny', 'allow'], ['refused', 'saved']],
    ['Android 11 and 12, dismissed', ANDROID_UNASKED, ['dismiss', 'allow'], ['refused', 'saved']],
    [
      'Android 10 to 12, refused twice',
      ANDROID_UNASKED,
      ['deny', 'deny'],
      ['refused', 'refused', 'refused'],
    ],
    ['Android 10 to 12, refused for good', BLOCKED, [], ['refused']],
  ],
}[Platform.OS];

const SETTINGS_INSTRUCTION = { ios: /Add Photos Only/, android: /allow Storage/ }[Platform.OS];

it('hands the native module a file URI, which the package root never does', async () => {
  resetNativeLibrary({ status: 'granted' });
  await devicePhotoLibrary.saveVideo('renders/Takelet-2027-01-07-181502.mp4');
  expect(nativeLibrary.savedUris).toEqual([
    `${Paths.document.uri}renders/Takelet-2027-01-07-181502.mp4`,
  ]);
});

it('encodes a filename so that Android finds its extension', async () => {
  resetNativeLibrary({ status: 'granted' });
  const fileName = "Mia's 30th, 100% fun! (海) #1 & more~.mp4";
  await devicePhotoLibrary.saveVideo(`outgoing/${fileName}`);
  const encodedName = nativeLibrary.savedUris[0].split('/').at(-1);
  expect(encodedName).toMatch(/^[a-zA-Z_0-9.\-()%]+$/);
  expect(decodeURIComponent(encodedName)).toBe(fileName);
});

it.each(PERMISSION_CASES)('ends with one copy: %s', async (_, state, answers, expectedResults) => {
  resetNativeLibrary({ ...state, answers });
  const systemSettings = { openSettings: jest.fn() };
  await openExport(createFakeServices({ photoLibrary: devicePhotoLibrary, systemSettings }));
  expect(nativeLibrary.promptCount).toBe(0);

  for (const [index, expectedResult] of expectedResults.entries()) {
    if (index > 0) await pressButton('Not Now');
    await pressButton('Save to Library');
    const isRefused = expectedResult === 'refused';
    expect(screen.queryAllByText(SETTINGS_INSTRUCTION)).toHaveLength(isRefused ? 1 : 0);
    expect(nativeLibrary.savedUris).toHaveLength(isRefused ? 0 : 1);
  }
  if (expectedResults.at(-1) === 'refused') {
    await pressButton('Open Settings');
    expect(systemSettings.openSettings).toHaveBeenCalledTimes(1);
    await changeAppState('background');
    nativeLibrary.status = 'granted';
    await changeAppState('active');
  }

  expect(nativeLibrary.promptCount).toBe(answers.length);
  expect(nativeLibrary.savedUris).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});
