import { videoPlayers } from '@dev/jest/native-video';

import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '@/services/services';
import { createFakeServices } from '@dev/fakes/fake-services';

import { LoopingVideo } from './looping-video';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

async function renderVideo(props) {
  const services = createFakeServices();
  services.fileStorage.files.set('imports/a.mp4', new Uint8Array());
  const createElement = (changes) => (
    <ServicesContext value={services}>
      <LoopingVideo path="imports/a.mp4" {...props} {...changes} />
    </ServicesContext>
  );
  const { rerender, unmount } = render(createElement());
  await act(async () => undefined);
  const setProps = (changes) => rerender(createElement(changes));
  return { player: videoPlayers.at(-1), setProps, unmount };
}

it('loops a whole file natively, without time events', async () => {
  const { player } = await renderVideo();
  expect(player).toMatchObject({ playing: true, loop: true, timeUpdateEventInterval: 0 });
});

it('returns to the start of the range at its end, and at the end of the file', async () => {
  const { player } = await renderVideo({ startMs: 1000, endMs: 2000 });
  expect(player).toMatchObject({ currentTime: 1, loop: false, preservesPitch: true });

  player.currentTime = 2;
  player.emit('timeUpdate', { currentTime: 2 });
  expect(player.currentTime).toBe(1);

  Object.assign(player, { currentTime: 1.99, playing: false });
  player.emit('playToEnd');
  expect(player).toMatchObject({ currentTime: 1, playing: true });
});

it('stays on a still frame outside the range, also when the speed changes', async () => {
  const { player, setProps } = await renderVideo({ endMs: 2000 });
  setProps({ stillTimeMs: 2500, speedFactor: 2 });
  player.emit('timeUpdate', { currentTime: 2.5 });
  expect(player).toMatchObject({ currentTime: 2.5, playing: false });
});

it('says that a file cannot be played, and retries when the app returns', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { player } = await renderVideo();
  act(() => player.emit('statusChange', { status: 'error', error: { message: 'Invalid data' } }));
  expect(screen.getByText('This video can’t be played')).toBeOnTheScreen();
  expect(player.isReleased).toBe(true);

  act(() => listeners.forEach((listener) => listener('active')));
  expect(screen.queryByTestId('player-error')).toBeNull();
  expect(videoPlayers.at(-1)).toMatchObject({ playing: true, isReleased: false });
});

it('pauses before the player is released', async () => {
  const { player, unmount } = await renderVideo();
  unmount();
  expect(player).toMatchObject({ playing: false, isReleased: true });
});
