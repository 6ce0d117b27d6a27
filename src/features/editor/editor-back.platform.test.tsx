import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { advanceTime } from '@dev/jest/render-app';
import { pressControl, renderEditor } from '@dev/jest/render-editor';

it('closes the panel, then the selection, then the screen, and keeps the draft', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  /** Uses the Back button on Android, and the control on the screen on iOS. */
  async function pressBack(testId) {
    if (Platform.OS === 'ios') return pressControl(testId);
    act(() => void [...listeners].reverse().some((listener) => listener()));
    await advanceTime(50);
  }
  const { view, readProject } = await renderEditor({
    overlays: [{ id: 'text', kind: 'text', text: 'Hello' }],
  });

  await pressControl('tool-filters');
  await pressControl('filter-mono');
  await pressBack('close-panel-button');
  expect(screen.queryByTestId('filter-mono')).toBeNull();

  await pressControl('layers-button');
  await pressControl('layer-tile');
  await pressBack('deselect-button');
  expect(screen.queryByTestId('overlay-handle')).toBeNull();
  expect(view.getPathname()).toBe('/editor');

  await pressBack('back-button');
  expect(view.getPathname()).toBe('/');
  expect(await readProject()).toMatchObject({ status: 'draft', colorFilterId: 'mono' });
});
