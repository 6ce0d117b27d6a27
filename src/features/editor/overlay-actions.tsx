import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { Overlay } from '@/domain/edit';
import { describeOverlay } from '@/features/overlays/describe-overlay';
import type { TimelineContext } from '@/features/timeline/use-segment-selection';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

import { ActionBar } from './action-bar';
import { useEditorState } from './editor-store';

export function OverlayActions({
  project,
  overlay,
}: TimelineContext & { overlay: Overlay }): ReactElement {
  const store = useRecordStore();
  const { editText, clearSelection } = useEditorState((state) => state);
  const editAction = {
    icon: Pencil,
    label: 'Edit Text',
    testID: 'edit-text-button',
    onPress: () => editText(overlay.id),
  };
  return (
    <ActionBar
      label={describeOverlay(overlay)}
      actions={overlay.kind === 'text' ? [editAction] : []}
      pinnedAction={{
        icon: Trash,
        label: 'Delete',
        'aria-label': `Delete ${describeOverlay(overlay)}`,
        testID: 'delete-overlay-button',
        onPress: () => {
          clearSelection();
          dispatchCommand(store, project.id, { type: 'removeOverlay', overlayId: overlay.id });
        },
      }}
    />
  );
}
