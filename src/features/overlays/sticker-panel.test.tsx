import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { createGifBytes } from '@dev/fakes/gif-bytes';
import { openEditorTool } from '@dev/jest/open-editor-tool';
import { pressByRole, pressElement } from '@dev/jest/press';
import { advanceTime } from '@dev/jest/render-app';
import { readStoredRows } from '@dev/jest/seed-records';

const FRAME = { color: 'red', delayMs: 250 };
const GIF_BYTES = createGifBytes(4, 4, [FRAME, FRAME]);

/** `bytes` can be a promise, for a picker that takes time. */
async function importFile(name, bytes) {
  const services = createFakeServices();
  services.mediaPicker.pickDocument = async () => ({
    cacheUri: services.fileStorage.addCachedFile(name, await bytes),
    name,
    byteCount: null,
  });
  const { view } = await openEditorTool(services, 'stickers');
  await pressByRole('tab', 'GIF');
  await pressElement(screen.getByTestId('import-gif-button'));
  return { services, view };
}

it.each([
  ['sticker', 'wow', 'stickers', []],
  ['emoji', 'grapes', 'stickers', ['Emoji', 'Food']],
  ['gif', 'laughing', 'stickers', ['GIF']],
  ['animated', 'snow', 'animated', []],
])('adds the %s %s on top, for the whole video', async (kind, assetId, toolId, tabNames) => {
  const services = createFakeServices();
  await openEditorTool(services, toolId, 1);
  for (const tabName of tabNames) await pressByRole('tab', tabName);
  await pressElement(screen.getByTestId(`${kind}-${assetId}`));

  const [previous, added] = (await readStoredRows(services)).overlays;
  expect(added).toMatchObject({ kind, assetId, startMs: 0, endMs: 2000, z: 1 });
  // An animation fills the frame, so it stays centred.
  expect(added.y === previous.y).toBe(kind === 'animated');
});

it('refuses the 31st overlay', async () => {
  const services = createFakeServices();
  await openEditorTool(services, 'stickers', 30);
  await pressElement(screen.getByTestId('sticker-wow'));

  expect(screen.getByTestId('notice')).toHaveTextContent(/up to 30/);
  expect((await readStoredRows(services)).overlays).toHaveLength(30);
});

it('lists an imported GIF in other projects, and keeps its file for a draft after removal', async () => {
  const { services, view } = await importFile('cat.gif', GIF_BYTES);
  const { mediaItems, overlays } = await readStoredRows(services);
  expect(mediaItems).toMatchObject([{ kind: 'gif', name: 'cat.gif', durationMs: 500 }]);
  expect(overlays).toMatchObject([{ kind: 'gif', fileUri: mediaItems[0].fileUri }]);
  view.unmount();

  await openEditorTool(services, 'stickers');
  await pressByRole('tab', 'GIF');
  await pressByRole('button', 'Edit imported files');
  await pressByRole('button', 'Remove cat.gif');
  await pressElement(screen.getByTestId('confirm-button'));

  expect(screen.getByTestId('gif-laughing')).toBeOnTheScreen();
  expect(await readStoredRows(services)).toMatchObject({ mediaItems: [], overlays });
  expect(services.fileStorage.files.get(overlays[0].fileUri)).toEqual(GIF_BYTES);
});

it('lets typing go on when an import ends, and lists the GIF by name and range', async () => {
  let finishPicking;
  await importFile('cat.gif', new Promise((resolve) => (finishPicking = resolve)));
  await pressElement(screen.getByTestId('close-panel-button'));
  await pressElement(screen.getByTestId('tool-text'));
  fireEvent.changeText(screen.getByTestId('text-input'), 'Hello');
  finishPicking(GIF_BYTES);
  await advanceTime(100);
  expect(screen.getByTestId('text-input')).toHaveDisplayValue('Hello');

  await pressElement(screen.getByTestId('text-done-button'));
  await pressElement(screen.getByTestId('layers-button'));
  expect(screen.getAllByTestId('layer-tile')[1]).toHaveTextContent('cat.gif0.0s – 2.0s');
});

it('refuses the GIF that would exceed the total limit', async () => {
  const { services } = await importFile(
    'big.gif',
    createGifBytes(2048, 2048, [{ ...FRAME, width: 1 }]),
  );
  for (let count = 0; count < 5; count++)
    await pressElement(screen.getByTestId('duplicate-overlay-button'));

  expect(screen.getByTestId('notice')).toHaveTextContent(/“big.gif” is one large GIF too many/);
  expect((await readStoredRows(services)).overlays).toHaveLength(5);
});

it.each([
  ['photo.gif', 'is not a GIF or WebP file', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)],
  ['empty.gif', 'is not a GIF or WebP file', () => new Uint8Array()],
  ['truncated.gif', 'is damaged', () => GIF_BYTES.subarray(0, 40)],
  ['truncated.webp', 'is damaged', () => Buffer.from('RIFF\x40\0\0\0WEBPVP8X')],
  ['large.gif', 'is larger than 10 MB', () => new Uint8Array(10_000_001)],
  ['wide.gif', 'is wider or taller than 2048 pixels', () => createGifBytes(2049, 1, [FRAME])],
  ['long.gif', 'has more than 300 frames', () => createGifBytes(1, 1, Array(301).fill(FRAME))],
])('refuses %s, which %s, and keeps no copy', async (name, cause, createBytes) => {
  const { services } = await importFile(name, createBytes());

  expect(screen.getByTestId('notice')).toHaveTextContent(`“${name}” ${cause}.`);
  expect(await readStoredRows(services)).toMatchObject({ mediaItems: [], overlays: [] });
  expect(await services.fileStorage.listFiles('media')).toEqual([]);
  expect(services.fileStorage.cachedFiles.size).toBe(0);
});
