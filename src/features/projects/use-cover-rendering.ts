import { fromBase64 } from '@exodus/bytes/base64.js';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { type CoverScene, getCoverScene, getCurrentCoverUri, hashCover } from '@/domain/covers';
import { hasSegments } from '@/domain/project-selectors';
import { DEFAULT_APPEARANCE, EMPTY_EDIT } from '@/domain/record-factories';
import type { Project } from '@/domain/records';
import { findFirstThumbnailUri } from '@/domain/thumbnails';
import { planOverlays } from '@/features/overlays/plan-overlays';
import { useAppStateListener } from '@/hooks/use-app-state';
import { getFileId } from '@/render/create-plan';
import { createErrorLogger } from '@/render/log-engine-error';
import { writeFile } from '@/services/file-operations';
import { type Services, useServices } from '@/services/services';
import { getProjectOrDefault, patchProject } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { createCoverPath } from '@/store/thumbnail-actions';
import { useRecordStore } from '@/store/use-records';
import { hashTree } from '@/utils/hash';
import { tryOperation } from '@/utils/log-error';

/** Lets the preview draw a change first. */
const DEBOUNCE_MS = 200;

interface RenderedCover {
  hash: string;
  base64: string;
}

function isPlainScene({ appearance, effects, overlays }: CoverScene): boolean {
  return (
    hashTree([appearance, effects, overlays]) ===
    hashTree([DEFAULT_APPEARANCE, EMPTY_EDIT.effects, []])
  );
}

/** Returns the hash of the cover that `project` lacks; null if it has it or a thumbnail suffices. */
function findMissingCoverHash(project: Project): string | null {
  const isMissing =
    hasSegments(project) &&
    getCurrentCoverUri(project) === null &&
    !isPlainScene(getCoverScene(project.edit));
  return isMissing ? hashCover(project.edit) : null;
}

async function storeCover(
  { fileStorage, createId }: Services,
  store: RecordStore,
  projectId: string,
  { hash, base64 }: RenderedCover,
): Promise<void> {
  const project = getProjectOrDefault(store, projectId);
  if (findMissingCoverHash(project) !== hash) return;
  const coverUri = createCoverPath(project, createId);
  await writeFile(fileStorage, coverUri, (writer) => writer.writeBytes(0, fromBase64(base64)));
  await patchProject(store, projectId, { coverUri });
}

/**
 * Has the screen's engine draw the project's cover after each change to it. The last one is stored
 * when the user leaves the screen or the app, by which time the engine has stopped.
 */
export function useCoverRendering(project: Project, isEngineReady: boolean): void {
  const services = useServices();
  const store = useRecordStore();
  const coverRef = useRef<RenderedCover>(null);
  const hash = useMemo(() => findMissingCoverHash(project), [project]);
  const thumbnailUri = findFirstThumbnailUri(project);

  const renderCover = useEffectEvent((picturePath: string, signal: AbortSignal) => {
    const scene = getCoverScene(project.edit);
    const { plans, files } = planOverlays(scene.overlays);
    const fileId = getFileId(picturePath);
    return services.engineClient.sendRequest(
      'renderCover',
      { ...scene, overlays: plans, fileId },
      { files: { ...files, [fileId]: picturePath }, signal },
    );
  });
  useEffect(() => {
    if (!isEngineReady || hash === null || thumbnailUri === null) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      renderCover(thumbnailUri, controller.signal).then(({ base64 }) => {
        coverRef.current = { hash, base64 };
      }, createErrorLogger('Drawing the cover'));
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [isEngineReady, hash, thumbnailUri]);

  const projectId = project.id;
  const flushCover = useCallback(() => {
    const cover = coverRef.current;
    coverRef.current = null;
    if (cover)
      void tryOperation('Storing the cover', () => storeCover(services, store, projectId, cover));
  }, [services, store, projectId]);
  useFocusEffect(useCallback(() => flushCover, [flushCover]));
  useAppStateListener(flushCover);
}
