import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { openEditorTool } from '@dev/jest/open-editor-tool';
import { pressByRole, pressElement } from '@dev/jest/press';
import { advanceTime } from '@dev/jest/render-app';
import { pressControl, renderEditor } from '@dev/jest/render-editor';
import { readStoredRows } from '@dev/jest/seed-records';

async function typeText(text) {
  fireEvent.changeText(screen.getByTestId('text-input'), text);
  await advanceTime();
}

function pressBack() {
  return pressElement(within(screen.getByTestId('text-composer')).getByTestId('back-button'));
}

it('previews and stores the text with each chosen property', async () => {
  const services = createFakeServices();
  const sendRequest = jest.spyOn(services.engineClient, 'sendRequest');
  await openEditorTool(services, 'text');
  await typeText(' <b>"Hi"</b>\nthere\n');
  for (const [tabName, optionName] of Object.entries({
    Font: 'Pacifico',
    Colour: 'Black',
    Background: 'White',
    Shadow: 'Yellow',
    Align: 'Right',
  })) {
    await pressByRole('tab', tabName);
    await pressByRole('radio', optionName);
  }
  const expectedFields = {
    text: '<b>"Hi"</b>\nthere',
    fontId: 'pacifico',
    textColor: '#000000',
    bgColor: '#FFFFFF',
    shadowColor: '#FFE600',
    align: 'right',
  };
  expect(sendRequest).toHaveBeenCalledWith(
    'renderOverlayBitmap',
    {
      overlay: expect.objectContaining(expectedFields),
      timeMs: 0,
    },
    { files: {} },
  );
  await pressElement(screen.getByTestId('text-done-button'));

  expect(screen.queryByTestId('text-composer')).toBeNull();
  expect((await readStoredRows(services)).overlays).toMatchObject([
    { kind: 'text', startMs: 0, endMs: 2000, ...expectedFields },
  ]);
});

it('shrinks an enlarged text to fit when its words change, and only then', async () => {
  const sizes = [{ width: 0.8, height: 0.2 }];
  const { readProject } = await renderEditor(
    { overlays: [{ id: 'text', kind: 'text', text: 'Hi', x: 0.3, scale: 1.5 }] },
    { measureOverlays: async () => ({ sizes }) },
  );
  await pressControl('layers-button');
  await pressControl('layer-tile');
  await pressControl('edit-text-button');
  await pressByRole('tab', 'Background');
  await pressByRole('radio', 'White');
  await pressControl('text-done-button');
  expect((await readProject()).overlays).toMatchObject([
    { textColor: '#000000', x: 0.3, scale: 1.5 },
  ]);

  await pressControl('edit-text-button');
  await typeText('A much longer caption');
  await pressControl('text-done-button');
  expect((await readProject()).overlays).toMatchObject([{ x: 0.5, scale: 1.2 }]);
});

it('keeps a text that the engine fails to measure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const measureOverlays = () => Promise.reject(new Error('The font is missing'));
  const { readProject } = await renderEditor({}, { measureOverlays });
  await pressControl('tool-text');
  await typeText('Hi');
  await pressControl('text-done-button');
  expect((await readProject()).overlays).toMatchObject([{ text: 'Hi' }]);
});

it('reopens a text and edits it in place', async () => {
  const services = createFakeServices();
  await openEditorTool(services, 'text', 29);
  await typeText('First');
  await pressByRole('tab', 'Shadow');
  await pressByRole('radio', 'Red');
  await pressElement(screen.getByTestId('text-done-button'));
  const original = (await readStoredRows(services)).overlays[29];

  await pressByRole('button', /^Edit text/i);
  expect(screen.getByTestId('text-input')).toHaveDisplayValue('First');
  await typeText('Second');
  await pressByRole('tab', 'Shadow');
  expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
  await pressByRole('radio', 'None');
  await pressElement(screen.getByTestId('text-done-button'));

  expect((await readStoredRows(services)).overlays.slice(29)).toEqual([
    { ...original, text: 'Second', shadowColor: null },
  ]);
});

it('accepts 1 to 200 characters, and counts an emoji as one', async () => {
  await openEditorTool(createFakeServices(), 'text');
  await typeText(' \n');
  expect(screen.getByTestId('text-done-button')).toBeDisabled();
  await typeText('👍🏽'.repeat(200));
  expect(screen.getByTestId('text-done-button')).toBeEnabled();
  await typeText('a'.repeat(201));
  expect(screen.getByTestId('text-done-button')).toBeDisabled();
  expect(screen.getByText('Too long. Remove 1 character.')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  const services = createFakeServices();
  await openEditorTool(services, 'text');
  await typeText('Draft');
  await pressBack();
  await pressByRole('button', 'Cancel');
  expect(screen.getByTestId('text-input')).toHaveDisplayValue('Draft');

  await pressBack();
  await pressElement(screen.getByTestId('confirm-button'));
  expect(screen.queryByTestId('text-composer')).toBeNull();
  expect((await readStoredRows(services)).overlays).toEqual([]);
});

it('refuses the 31st overlay before anything is typed', async () => {
  await openEditorTool(createFakeServices(), 'text', 30);
  expect(screen.queryByTestId('text-input')).toBeNull();
  expect(screen.getByTestId('notice')).toHaveTextContent(/up to 30/);
});

it('loads only the fonts near the viewport, and shows each in its own face', async () => {
  const services = createFakeServices();
  const resolveUri = jest.spyOn(services.bundledAssets, 'resolveUri');
  await openEditorTool(services, 'text');
  expect(screen.getByText('Pacifico')).toHaveStyle({ fontFamily: 'bundled-pacifico' });
  expect(resolveUri).toHaveBeenCalledTimes(12);
});
