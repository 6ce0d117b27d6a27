import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Copy from 'lucide-react-native/icons/copy';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import type { ReactElement } from 'react';

import type { Overlay, TimeRange } from '@/domain/edit';
import { findNeighborIndex } from '@/domain/overlay-placement';
import { describeOverlay } from '@/features/overlays/describe-overlay';
import { useAddOverlay } from '@/features/overlays/use-add-overlay';
import { findSegmentRange } from '@/features/timeline/segment-ranges';
import type { TimelineContext } from '@/features/timeline/use-segment-selection';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

import { ActionBar } from './action-bar';
import { useEditorStore } from './editor-store';

const ORDER_ACTIONS = [
  { direction: 1, icon: BringToFront, label: 'Bring Forward', testID: 'bring-forward-button' },
  { direction: -1, icon: SendToBack, label: 'Send Back', testID: 'send-back-button' },
] as const;

export function OverlayActions({
  project,
  playback: { playheadMs, durationMs },
  overlay,
}: TimelineContext & { overlay: Overlay }): ReactElement {
  const store = useRecordStore();
  const editorStore = useEditorStore();
  const { selectTool, selectOverlay, editText, clearSelection } = editorStore.getState();
  const { id: overlayId, kind } = overlay;
  const addOverlay = useAddOverlay(project.id, (copyId) => {
    // A copy is measured first, and the user can open a tool or change the selection meanwhile.
    const { selectedToolId, selectedOverlayId } = editorStore.getState();
    if (selectedToolId === null && selectedOverlayId === overlayId) selectOverlay(copyId);
  });

  function setRange({ startMs, endMs }: TimeRange): void {
    const changes = { startMs, endMs };
    dispatchCommand(store, project.id, { type: 'updateOverlay', overlayId, changes });
  }

  const actions = [
    kind === 'text' && {
      icon: Pencil,
      label: 'Edit Text',
      testID: 'edit-text-button',
      onPress: () => editText(overlayId),
    },
    kind === 'text' && {
      icon: Type,
      label: 'Add Text',
      testID: 'add-text-button',
      onPress: () => selectTool('text'),
    },
    {
      icon: FoldHorizontal,
      label: 'This Clip',
      testID: 'this-clip-button',
      onPress: () => setRange(findSegmentRange(project.edit.segments, playheadMs.get())),
    },
    {
      icon: UnfoldHorizontal,
      label: 'Whole Video',
      testID: 'whole-video-button',
      onPress: () => setRange({ startMs: 0, endMs: durationMs }),
    },
    kind !== 'animated' && {
      icon: Copy,
      label: 'Duplicate',
      testID: 'duplicate-overlay-button',
      onPress: () => void addOverlay(overlay),
    },
    ...ORDER_ACTIONS.map(({ direction, ...action }) => {
      const index = findNeighborIndex(project.edit.overlays, overlay, direction);
      if (index === null) return { ...action, disabled: true };
      const command = { type: 'moveOverlay', overlayId, index } as const;
      return { ...action, onPress: () => dispatchCommand(store, project.id, command) };
    }),
  ];
  return (
    <ActionBar
      // Each kind has other actions, so the row scrolls back to its start.
      key={kind}
      label={describeOverlay(overlay)}
      actions={actions.filter((action) => action !== false)}
      pinnedAction={{
        icon: Trash,
        label: 'Delete',
        'aria-label': `Delete ${describeOverlay(overlay)}`,
        testID: 'delete-overlay-button',
        onPress: () => {
          clearSelection();
          dispatchCommand(store, project.id, { type: 'removeOverlay', overlayId });
        },
      }}
    />
  );
}
