import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from './render-app';
import { readStoredRows, seedProject, selectProjectRows } from './seed-records';
import { createFakeEngineView } from '../fakes/fake-engine';
import { createFakeServices } from '../fakes/fake-services';

export const TIMELINE_WIDTH = 360;
const PREVIEW_SIZE = { width: 270, height: 480 };
/** Long enough for worklets and the store write that follow an event. */
const SETTLE_DELAY_MS = 50;

export async function fireAndSettle(element, ...eventArguments) {
  fireEvent(element, ...eventArguments);
  await advanceTime(SETTLE_DELAY_MS);
}

export function pressControl(testId) {
  return fireAndSettle(screen.getByTestId(testId), 'press');
}

export function performAction(testId, actionName) {
  const event = { nativeEvent: { actionName } };
  return fireAndSettle(screen.getByTestId(testId), 'accessibilityAction', event);
}

export async function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(SETTLE_DELAY_MS);
}

export function performTap(testId, point) {
  return performGesture(testId, [{ state: State.ACTIVE, ...point }]);
}

/** The bottom sheet's own mock omits the handle, which holds the header of each panel. */
function renderSheetWithHandle() {
  const { handleComponent: Handle, children } = this.props;
  return (
    <>
      <Handle />
      {children}
    </>
  );
}

export function renderSheetHandles() {
  jest.spyOn(BottomSheet.prototype, 'render').mockImplementation(renderSheetWithHandle);
}

/** Opens the Editor on a new project. `engine` holds a mock for each of its preview methods. */
export async function renderEditor({ overlays = [], ...project } = {}, engineHandlers = {}) {
  renderSheetHandles();
  const engine = {
    loadPreview: jest.fn(),
    seekPreview: jest.fn(),
    setPreviewPlaying: jest.fn(),
    renderEffectThumbnail: jest.fn(async () => ({ base64: '' })),
    ...engineHandlers,
  };
  const services = createFakeServices({ EngineView: createFakeEngineView(engine) });
  const projectId = services.createId();
  await seedProject(services, {
    ...project,
    id: projectId,
    overlays,
  });
  const app = await renderApp(services, `/editor?projectId=${projectId}`);
  await advanceTime(SETTLE_DELAY_MS);

  const layouts = { timeline: { width: TIMELINE_WIDTH }, preview: PREVIEW_SIZE };
  for (const [testId, layout] of Object.entries(layouts)) {
    const element = screen.queryByTestId(testId);
    if (element) await fireAndSettle(element, 'layout', { nativeEvent: { layout } });
  }
  return {
    ...app,
    services,
    engine,
    getLastRequest: (method) => engine[method].mock.lastCall?.[0],
    readProject: async () => selectProjectRows(await readStoredRows(services), projectId),
  };
}
