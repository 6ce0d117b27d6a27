import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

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
    ['Exact start', 'decrement'],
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
    { musicUri: mediaItems[0].fileUri, voiceVolume: 95, musicVolume: 55, musicOffsetMs: 4900 },
  ]);
  expect(loadPreview.mock.lastCall[0].audio).toMatchObject({
    voiceGain: 0.95,
    music: { gain: 0.55, offsetMs: 4900 },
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

function advanceStart() {
  const event = { nativeEvent: { actionName: 'increment' } };
  fireEvent(screen.getByLabelText('Music start'), 'accessibilityAction', event);
  return advanceTime(300);
}

it('takes a removed song out of the video, and Undo returns it with a working Start', async () => {
  const { services } = await importFile('Song.m4a', await createVideoBytes(9000));
  await pressControl(screen.getByLabelText('Remove Song.m4a'));
  await pressControl(screen.getByTestId('confirm-button'));
  expect(await readStoredRows(services)).toMatchObject({
    mediaItems: [],
    projects: [{ musicUri: null }],
  });

  await pressControl(screen.getByTestId('edit-undo-button'));
  await advanceStart();
  const [musicUri] = await services.fileStorage.listFiles('media');
  expect((await readStoredRows(services)).projects).toMatchObject([
    { musicUri, musicOffsetMs: 5000 },
  ]);
});

it('keeps Start across None, and lists a file that is added twice once', async () => {
  const { services } = await importFile('Song.m4a', await createVideoBytes(9000));
  await advanceStart();
  for (const label of ['Song.m4a', 'Add Music from Files']) {
    await pressControl(screen.getByLabelText('None'));
    await pressControl(screen.getByLabelText(label));
    const paths = await services.fileStorage.listFiles('media');
    expect(paths).toHaveLength(1);
    expect(await readStoredRows(services)).toMatchObject({
      mediaItems: [{ fileUri: paths[0] }],
      projects: [{ musicUri: paths[0], musicOffsetMs: 5000 }],
    });
  }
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
