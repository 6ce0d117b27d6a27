import { act, screen } from '@testing-library/react-native';

import { advanceTime, changeAppState } from '@dev/jest/render-app';
import { performAction, renderEditor } from '@dev/jest/render-editor';

/** Opens the Editor with its playhead after the start, and returns that time as `timeMs`. */
async function renderEditorAfterSeek() {
  const editor = await renderEditor({ segments: [{ sourceDurationMs: 8000 }] });
  await performAction('timeline', 'increment');
  const { timeMs } = editor.getLastRequest('seekPreview');
  expect(timeMs).toBeGreaterThan(0);
  editor.engine.loadPreview.mockClear();
  return { ...editor, timeMs };
}

async function terminateEngine({ EngineView }) {
  act(() => screen.UNSAFE_getByType(EngineView).props.onCrash());
  await advanceTime(100);
}

async function expectResumed({ engine, timeMs, getLastRequest }) {
  await advanceTime(100);
  expect(getLastRequest('loadPreview')).toMatchObject({ timeMs });
  expect(engine.loadPreview).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Could not show the preview')).toBeNull();
  expect(screen.getByTestId('play-button')).toBeEnabled();
}

it('resumes at the same playhead after its process was killed in the background', async () => {
  const editor = await renderEditorAfterSeek();
  await changeAppState('background');
  await terminateEngine(editor.services);
  expect(editor.engine.loadPreview).not.toHaveBeenCalled();

  await changeAppState('active');
  await expectResumed(editor);
});

it('resumes after its process was killed in the foreground, and shows a repeated failure', async () => {
  const editor = await renderEditorAfterSeek();
  await terminateEngine(editor.services);
  await expectResumed(editor);

  await terminateEngine(editor.services);
  expect(screen.getByText('Could not show the preview')).toBeOnTheScreen();
});
