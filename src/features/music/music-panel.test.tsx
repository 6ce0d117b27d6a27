import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

import { openRecordStore } from '@/features/startup/open-record-store';
import { createFakeEngineView } from '@dev/fakes/fake-engine';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createVideoBytes } from '@dev/fakes/video-bytes';
import { pressElement } from '@dev/jest/press';
import { advanceTime, renderApp } from '@dev/jest/render-app';
import { readStoredRows, seedProject } from '@dev/jest/seed-records';

function pressControl(element) {
  return pressElement(element, 300);
}

async function importFile(name, bytes) {
  const loadPreview = jest.fn();
  const services = createFakeServices({ EngineView: createFakeEngineView({ loadPreview }) });
  services.mediaPicker.pickDocument = async () => ({
    cacheUri: services.fileStorage.addCachedFile(name, bytes),
    name,
    byteCount: bytes.length,
  });
  await renderApp(services, `/editor?projectId=${await seedProject(services)}`);
  await pressControl(screen.getByTestId('tool-music'));
  await pressControl(screen.getByLabelText('Add Music from Files'));
  return { services, loadPreview };
}

it('selects imported music, and sends each slider change to the preview and the draft', async () => {
  const { services, loadPreview } = await importFile('Song.m4a', await createVideoBytes(9000));
  for (const [label, actionName] of [
    ['Voice volume', 'decrement'],
    ['Music volume', 'increment'],
    ['Music start', 'increment'],
  ]) {
    const slider = screen.getByLabelText(label);
    // VoiceOver adjusts by swiping only with this role; `role="slider"` gives no trait on iOS.
    expect(slider).toHaveProp('accessibilityRole', 'adjustable');
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime(300);
  }

  const { projects, mediaItems } = await readStoredRows(services);
  expect(mediaItems).toMatchObject([{ kind: 'music', name: 'Song.m4a' }]);
  expect(projects).toMatchObject([
    { musicUri: mediaItems[0].fileUri, voiceVolume: 95, musicVolume: 55, musicOffsetMs: 5000 },
  ]);
  expect(loadPreview.mock.lastCall[0].audio).toMatchObject({
    voiceGain: 0.95,
    music: { gain: 0.55, offsetMs: 5000 },
  });
});

it('previews a slider drag, and writes once on release', async () => {
  const { services, loadPreview } = await importFile('Song.m4a', await createVideoBytes(1000));
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');
  for (const value of [80, 60, 40]) {
    fireEvent(screen.UNSAFE_getAllByType(Slider)[0], 'valueChange', value);
    await advanceTime(150);
  }
  await advanceTime(50);
  expect(loadPreview.mock.lastCall[0].audio.voiceGain).toBe(0.4);
  expect(setItem).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getAllByType(Slider)[0], 'slidingComplete', 30);
  await advanceTime(150);
  expect(setItem).toHaveBeenCalledTimes(1);
});

it('keeps the music of a draft when it is removed from the list', async () => {
  const { services } = await importFile('Song.m4a', await createVideoBytes(1000));
  await pressControl(screen.getByLabelText('Remove Song.m4a'));
  await pressControl(screen.getByTestId('confirm-button'));

  const { projects, mediaItems } = await readStoredRows(services);
  expect(mediaItems).toEqual([]);
  expect(await services.fileStorage.listFiles('media')).toEqual([projects[0].musicUri]);

  await pressControl(screen.getByLabelText('None'));
  await openRecordStore(services);
  expect(await services.fileStorage.listFiles('media')).toEqual([]);
});

it('names an unreadable file, and keeps no copy of it', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await importFile(
    'Notes.mp3',
    new TextEncoder().encode('This is not audio.'),
  );

  expect(screen.getByTestId('notice')).toHaveTextContent(/“Notes.mp3” is damaged/);
  expect(await services.fileStorage.listFiles('media')).toEqual([]);
  expect(services.fileStorage.cachedFiles.size).toBe(0);
});
