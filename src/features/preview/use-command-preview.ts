import { useEffect, useRef } from 'react';

import type { Command } from '@/domain/commands';
import { previewCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

/** Shows the result of `command` without storing it. Null returns to the stored edit. */
export type CommandPreview = (command: Command | null) => void;

/** A gesture whose view unmounts is never released, so the preview also ends with the caller. */
export function useCommandPreview(projectId: string): CommandPreview {
  const store = useRecordStore();
  const hasPreviewRef = useRef(false);

  useEffect(
    () => () => {
      if (hasPreviewRef.current) previewCommand(store, projectId, null);
    },
    [projectId, store],
  );

  return (command) => {
    hasPreviewRef.current = command !== null;
    previewCommand(store, projectId, command);
  };
}
