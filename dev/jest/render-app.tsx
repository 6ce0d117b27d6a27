import './native-scroll-view';

import { act, renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { openRecordStore } from '@/features/startup/open-record-store';
import { ServicesContext } from '@/services/services';
import { dismissNotice } from '@/store/notice-store';
import { RecordStoreContext } from '@/store/use-records';

// expo-router's testing library installs a mock whose shared values change on every render.
jest.dontMock('react-native-reanimated');

const appStateListeners = new Set();

/** Advances the fake timers, and flushes the promises and renders that follow. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function changeAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

/** Runs start-up and renders the real routes at `initialUrl`, with fake timers. */
export async function renderApp(services, initialUrl = '/') {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  dismissNotice();
  const store = await openRecordStore(services);
  const view = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <RecordStoreContext value={store}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </RecordStoreContext>
      </ServicesContext>
    ),
  });
  await advanceTime();
  return { store, view };
}
