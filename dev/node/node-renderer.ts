import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EngineClient } from '@/render/bridge/engine-client';
import { createVideoRenderer } from '@/render/video-renderer';
import type { Services } from '@/services/services';

import { type BrowserSession, type EngineHost, startEngineHost } from './engine-host';
import { nodeBundledAssets } from './node-bundled-assets';
import { createNodeFileStorage } from './node-file-storage';

export interface NodeRenderer<Session extends BrowserSession = BrowserSession>
  extends EngineHost<Session>, Pick<Services, 'fileStorage' | 'engineClient' | 'videoRenderer'> {
  /** The temporary document directory, which `close` deletes. */
  rootDirectory: string;
}

/** Starts the production renderer in Node, with its engine in the browser that `openUrl` opens. */
export async function startNodeRenderer<Session extends BrowserSession>(
  openUrl: (url: string) => Promise<Session>,
): Promise<NodeRenderer<Session>> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'takelet-'));
  const deleteRootDirectory = (): void => rmSync(rootDirectory, { recursive: true, force: true });
  const fileStorage = createNodeFileStorage(rootDirectory);
  const engineClient = new EngineClient(fileStorage, nodeBundledAssets);
  const host = await startEngineHost(engineClient, openUrl).catch((error: unknown) => {
    deleteRootDirectory();
    throw error;
  });
  return {
    ...host,
    rootDirectory,
    fileStorage,
    engineClient,
    videoRenderer: createVideoRenderer(fileStorage, engineClient),
    close: () => host.close().finally(deleteRootDirectory),
  };
}
