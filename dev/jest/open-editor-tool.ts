import { screen } from '@testing-library/react-native';

import { pressElement } from './press';
import { advanceTime, renderApp } from './render-app';
import { renderSheetHandles } from './render-editor';
import { seedProject } from './seed-records';

/** Opens a tool in the Editor of a new 2 s project that has `stickerCount` stickers. */
export async function openEditorTool(services, toolId, stickerCount = 0) {
  renderSheetHandles();
  const projectId = services.createId();
  const overlays = Array.from({ length: stickerCount }, () => ({
    id: services.createId(),
    kind: 'sticker',
    assetId: 'gift',
  }));
  await seedProject(services, { id: projectId, overlays });
  const app = await renderApp(services, `/editor?projectId=${projectId}`);
  await advanceTime(100);
  await pressElement(screen.getByTestId(`tool-${toolId}`));
  return app;
}
