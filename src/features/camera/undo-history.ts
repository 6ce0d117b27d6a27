import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectComposition } from '@/domain/composition';
import { MAX_OVERLAY_COUNT } from '@/domain/limits';
import type { Overlay, Segment } from '@/domain/records';
import { fitSegment } from '@/domain/timeline';
import type { Services } from '@/services/services';
import { listRecordPaths } from '@/store/file-references';
import { dismissNotice, displayNotice } from '@/store/notice-store';
import { editProject } from '@/store/project-actions';
import type { RecordStore } from '@/store/record-store';
import { updateSegmentThumbnail } from '@/store/thumbnail-actions';

interface UndoEntry {
  segment: Segment;
  /** The project's duration after the undo. */
  totalDurationMs: number;
  /** The overlays that the undo clamped or removed, as they were before it. */
  changedOverlays: Overlay[];
  releaseFiles(): void;
}

export interface UndoHistory {
  /** The undone segments, most recent last. */
  entryStore: StoreApi<UndoEntry[]>;
  undoSegment(): void;
  /** Appends the last undone segment, as far as it fits. */
  redoSegment(): void;
  /** Discards the undone segments and their files. */
  clearHistory(): void;
}

/** Reverts what the undo did to `overlays`, and keeps the edits that were made since. */
function restoreOverlays(overlays: readonly Overlay[], entry: UndoEntry): Overlay[] {
  const { changedOverlays, totalDurationMs } = entry;
  const extended = overlays.map((overlay) => {
    const original = changedOverlays.find(({ id }) => id === overlay.id);
    const isClamped = original !== undefined && overlay.endMs === totalDurationMs;
    return isClamped ? { ...overlay, endMs: original.endMs } : overlay;
  });
  const removed = changedOverlays.filter(({ startMs }) => startMs >= totalDurationMs);
  return [...extended, ...removed].slice(0, MAX_OVERLAY_COUNT);
}

export function createUndoHistory(
  services: Services,
  store: RecordStore,
  projectId: string,
): UndoHistory {
  const entryStore = createStore<UndoEntry[]>(() => []);
  return {
    entryStore,
    undoSegment() {
      const composition = selectComposition(store.getState(), projectId);
      const segment = composition?.segments.at(-1);
      if (!composition || !segment) return;
      const totalDurationMs = composition.totalDurationMs - segment.effectiveMs;
      const changedOverlays = composition.overlays.filter(({ endMs }) => endMs > totalDurationMs);
      const releaseFiles = store.retainFiles(
        [segment, ...changedOverlays].flatMap(listRecordPaths),
      );
      const entry = { segment, totalDurationMs, changedOverlays, releaseFiles };
      entryStore.setState((entries) => [...entries, entry], true);
      void editProject(store, projectId, ({ segments }) => ({ segments: segments.slice(0, -1) }));
    },
    redoSegment() {
      const entry = entryStore.getState().at(-1);
      if (!entry) return;
      // The undo's notice about removed overlays no longer applies.
      dismissNotice();
      const composition = selectComposition(store.getState(), projectId);
      const { segment } = fitSegment(entry.segment, composition?.totalDurationMs ?? 0);
      if (!segment) return displayNotice('This video is full. Delete a clip to make room.');
      if (segment.effectiveMs < entry.segment.effectiveMs) {
        displayNotice('That clip was shortened to fit in 60 seconds.');
      }
      entryStore.setState((entries) => entries.slice(0, -1), true);
      void editProject(store, projectId, ({ segments, overlays }) => ({
        segments: [...segments, segment],
        overlays: restoreOverlays(overlays, entry),
      }));
      entry.releaseFiles();
      if (segment.thumbnailUri === null) void updateSegmentThumbnail(services, store, segment.id);
    },
    clearHistory() {
      entryStore.getState().forEach((entry) => entry.releaseFiles());
      entryStore.setState([], true);
    },
  };
}
