import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { EngineClient } from '@/render/bridge/engine-client';
import type { SpliceServices } from '@/render/spans/splice-support';
import { createVideoRenderer } from '@/render/video-renderer';
import type { Services } from '@/services/services';

import { type BrowserSession, type EngineHost, startEngineHost } from './engine-host';
import { nodeBundledAssets } from './node-bundled-assets';
import { createNodeFileStorage } from './node-file-storage';
import { createNodeThumbnailExtractor, type ScriptablePage } from './node-thumbnail-extractor';
import { createMemoryKeyValueStore } from '../fakes/memory-key-value-store';

export interface NodeRenderer<Session extends BrowserSession = BrowserSession>
  extends EngineHost<Session>, SpliceServices, Pick<Services, 'videoRenderer'> {
  /** The temporary document directory, which `close` deletes. */
  rootDirectory: string;
  /** Whether the engine reads app storage without the bridge, as on Android. */
  readsDirectly: boolean;
}

/** Starts the production renderer in Node, with its engine in the browser that `openUrl` opens. */
export async function startNodeRenderer<Session extends BrowserSession & { page: ScriptablePage }>(
  openUrl: (url: string) => Promise<Session>,
  { readsDirectly = false }: Partial<Pick<NodeRenderer, 'readsDirectly'>> = {},
): Promise<NodeRenderer<Session>> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'takelet-'));
  const deleteRootDirectory = (): void => rmSync(rootDirectory, { recursive: true, force: true });
  const fileStorage = createNodeFileStorage(rootDirectory);
  const directRootUri = readsDirectly ? `${pathToFileURL(rootDirectory)}/` : undefined;
  const engineClient = new EngineClient(fileStorage, nodeBundledAssets, directRootUri);
  const host = await startEngineHost(engineClient, openUrl, directRootUri).catch(
    (error: unknown) => {
      deleteRootDirectory();
      throw error;
    },
  );
  const services: SpliceServices = {
    fileStorage,
    engineClient,
    keyValueStore: createMemoryKeyValueStore(),
    thumbnailExtractor: createNodeThumbnailExtractor(rootDirectory, host.session.page),
  };
  return {
    ...host,
    ...services,
    rootDirectory,
    readsDirectly,
    videoRenderer: createVideoRenderer(services),
    close: () => host.close().finally(deleteRootDirectory),
  };
}
