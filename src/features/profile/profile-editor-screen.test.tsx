import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { advanceTime, renderApp } from '@dev/jest/render-app';
import { readStoredRows } from '@dev/jest/seed-records';

/** One character of 11 UTF-16 code units. */
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

let services;
let view;
beforeEach(async () => {
  services = createFakeServices();
  services.mediaPicker.pickImage = async () => ({
    cacheUri: services.fileStorage.addCachedFile('photo.heic', new Uint8Array(5000)),
  });
  ({ view } = await renderApp(services));
  await pressButton('Edit Profile');
});

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function readProfiles() {
  return (await readStoredRows(services)).profiles;
}

it('saves trimmed text once on a double tap, and returns to Home', async () => {
  await enterText('Display name', '  Ada ');
  await enterText('Bio', 'Films\nand boats\n');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(view.getPathname()).toBe('/');
  expect(screen.getByText('Ada')).toBeOnTheScreen();
  expect(await readProfiles()).toMatchObject([{ displayName: 'Ada', bio: 'Films\nand boats' }]);
});

it('shows every line of a bio, and refuses more than 12', async () => {
  await enterText('Bio', `First${'\n'.repeat(12)}Last`);
  expect(screen.getByRole('alert')).toHaveTextContent('Use 12 lines or fewer.');

  const bio = `First${'\n'.repeat(11)}Last`;
  await enterText('Bio', bio);
  await pressButton('Save');
  expect(screen.getByTestId('profile-bio').props.children).toBe(bio);
  expect(screen.getByTestId('profile-bio')).not.toHaveProp('numberOfLines');
});

it('refuses a name without a visible character', async () => {
  await enterText('Display name', ' \u200B\u3164\u2800 ');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(await readProfiles()).toEqual([]);
});

it.each([
  ['Display name', 30, 'displayName'],
  ['Bio', 150, 'bio'],
])('limits %s to %i characters, and never cuts an emoji', async (label, limit, fieldName) => {
  const longestText = `${FAMILY_EMOJI.repeat(limit - 2)}🇸🇪👍🏽`;
  await enterText(label, longestText + FAMILY_EMOJI);
  expect(screen.getByText(`${limit + 1}/${limit}`)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(`Use ${limit} characters or fewer.`);
  await pressButton('Save');
  expect(screen.getByLabelText(label)).toHaveDisplayValue(longestText + FAMILY_EMOJI);
  expect(await readProfiles()).toEqual([]);

  await enterText(label, longestText);
  expect(screen.getByText(`${limit}/${limit}`)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  await pressButton('Save');
  expect(await readProfiles()).toMatchObject([{ [fieldName]: longestText }]);
});

it('closes without a question when nothing changed', async () => {
  await pressButton('Back');
  expect(view.getPathname()).toBe('/');
});

it('asks before any back navigation discards changes, and deletes the unsaved avatar', async () => {
  await enterText('Bio', 'Unsaved');
  await pressButton('Add Photo');
  act(() => router.back());
  await pressButton('Cancel');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Unsaved');

  await pressButton('Back');
  await pressButton('Discard');
  expect(view.getPathname()).toBe('/');
  expect(await readProfiles()).toEqual([]);
  expect(services.fileStorage.files.size).toBe(0);
});

it('stores only the scaled copy of the saved avatar', async () => {
  const { files, cachedFiles } = services.fileStorage;
  const scaleImage = jest.spyOn(services.thumbnailExtractor, 'scaleImage');
  for (const name of [
    'Add Photo',
    'Change Photo',
    'Save',
    'Edit Profile',
    'Change Photo',
    'Save',
  ]) {
    await pressButton(name);
  }
  const [{ avatarUri }] = await readProfiles();
  expect(scaleImage).toHaveBeenLastCalledWith('file:///cache/photo.heic', 512);
  expect(files.get(avatarUri).length).toBeLessThan(5000);
  expect(cachedFiles.size).toBe(0);

  for (const name of ['Edit Profile', 'Remove photo', 'Back', 'Discard']) await pressButton(name);
  expect([...files.keys()]).toEqual([avatarUri]);

  for (const name of ['Edit Profile', 'Remove photo', 'Save']) await pressButton(name);
  expect(files.size).toBe(0);
});

it('reports an unreadable photo, and keeps the typed text', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  services.thumbnailExtractor.scaleImage = () => Promise.reject(new Error('Cannot decode'));
  await enterText('Bio', 'Kept');
  await pressButton('Add Photo');

  expect(screen.getByTestId('notice')).toHaveTextContent(/Could not use that photo/);
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Kept');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(services.fileStorage.cachedFiles.size).toBe(0);
});

it('shows a failed write, and keeps the profile in memory', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  services.keyValueStore.setItem = () => Promise.reject(new Error('Disk full'));
  await enterText('Display name', 'Ada');
  await pressButton('Save');

  expect(screen.getByTestId('notice')).toHaveTextContent('Could not save');
  expect(screen.getByText('Ada')).toBeOnTheScreen();
});

it('scrolls the focused field and its error above the keyboard', () => {
  const reportLayout = (element, layout) =>
    fireEvent(element, 'layout', { nativeEvent: { layout } });
  const bioInput = screen.getByLabelText('Bio');
  reportLayout(bioInput, { y: 280, height: 156 });
  fireEvent(bioInput, 'focus');
  reportLayout(screen.getByTestId('profile-form'), { height: 300 });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 152 });

  reportLayout(bioInput, { y: 280, height: 180 });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 176 });
});
