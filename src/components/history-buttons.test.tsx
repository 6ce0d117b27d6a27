import { screen } from '@testing-library/react-native';

import { pressButton, recordSegment, renderCamera } from '@dev/jest/camera-screen';
import { renderApp } from '@dev/jest/render-app';
import { readStoredRows } from '@dev/jest/seed-records';
import { cloneDevice } from '@dev/jest/storage-faults';

it('undoes and redoes in the Editor what was done in the Camera', async () => {
  const { readProject } = await renderCamera({ segments: [{}, {}] });
  const { segments } = await readProject();
  await pressButton('undo-button', 100);
  await recordSegment(1000);
  await pressButton('next-button', 100);
  expect(screen.getByTestId('edit-redo-button')).toBeDisabled();

  await pressButton('edit-undo-button', 100);
  await pressButton('edit-undo-button', 100);
  expect((await readProject()).segments).toMatchObject(
    segments.map(({ fileUri }) => ({ fileUri })),
  );
  expect(screen.getByTestId('edit-undo-button')).toBeDisabled();
  await pressButton('edit-redo-button', 100);
  await pressButton('edit-redo-button', 100);
  expect((await readProject()).totalDurationMs).toBe(3000);
});

it('keeps the text of a draft whose only clip was undone before a kill', async () => {
  const { services, view } = await renderCamera({
    overlays: [{ id: 'text', kind: 'text', text: 'Hello' }],
  });
  await pressButton('undo-button', 100);
  const device = cloneDevice(services);
  view.unmount();

  await renderApp(device, '/?tab=drafts');
  await pressButton('draft-card', 1000);
  await recordSegment(1000);
  expect((await readStoredRows(device)).overlays).toMatchObject([
    { text: 'Hello', startMs: 0, endMs: 1000 },
  ]);
});
