import { useEffect, useRef, useState } from 'react';

import { selectComposition } from '@/domain/composition';
import type { Composition } from '@/domain/records';
import { useServices } from '@/services/services';
import { listRecordPaths } from '@/store/file-references';
import { editProject } from '@/store/project-actions';
import { createMissingThumbnails } from '@/store/thumbnail-actions';
import { useRecordStore } from '@/store/use-records';

interface UndoEntry {
  /** The composition before the undo. */
  snapshot: Composition;
  releaseFiles(): void;
}

export interface UndoHistory {
  canRedo: boolean;
  undoSegment(): void;
  redoSegment(): void;
  /** Discards the undone segments and their files. */
  clearHistory(): void;
}

function releaseEntries(entries: UndoEntry[]): void {
  entries.splice(0).forEach((entry) => entry.releaseFiles());
}

export function useUndoHistory(projectId: string): UndoHistory {
  const services = useServices();
  const store = useRecordStore();
  const entriesRef = useRef<UndoEntry[]>([]);
  const [canRedo, setCanRedo] = useState(false);

  useEffect(() => {
    const entries = entriesRef.current;
    return () => releaseEntries(entries);
  }, []);

  return {
    canRedo,
    undoSegment() {
      const snapshot = selectComposition(store.getState(), projectId);
      const segment = snapshot?.segments.at(-1);
      if (!snapshot || !segment) return;
      entriesRef.current.push({
        snapshot,
        releaseFiles: store.retainFiles(listRecordPaths(segment)),
      });
      setCanRedo(true);
      void editProject(store, projectId, ({ segments }) => ({ segments: segments.slice(0, -1) }));
    },
    redoSegment() {
      const entry = entriesRef.current.pop();
      if (!entry) return;
      setCanRedo(entriesRef.current.length > 0);
      void editProject(store, projectId, ({ segments }) => ({
        segments: [...segments, ...entry.snapshot.segments.slice(-1)],
        overlays: entry.snapshot.overlays,
      }));
      entry.releaseFiles();
      void createMissingThumbnails(services, store);
    },
    clearHistory() {
      releaseEntries(entriesRef.current);
      setCanRedo(false);
    },
  };
}
