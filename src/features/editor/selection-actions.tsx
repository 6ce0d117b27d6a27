import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import type { Project } from '@/domain/records';
import { describeOverlay } from '@/features/overlays/describe-overlay';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

import { useEditorState } from './editor-store';
import { findSegmentAtTime } from './timeline-layout';
import { TOOL_NAMES } from './tools';
import type { PreviewPlayback } from './use-preview-playback';

function PillButton({
  icon: Icon,
  label,
  ...touchableProps
}: TouchableProps & { icon: LucideIcon; label: string }): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.pillTarget}>
      <View style={styles.pill}>
        <Icon size={16} color={DARK_PALETTE.text} />
        <AppText variant="footnote" isBold maxFontSizeMultiplier={1.1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The buttons beside the time display while an overlay is selected. */
export function OverlayActions({
  projectId,
  overlay,
}: {
  projectId: string;
  overlay: Overlay;
}): ReactElement {
  const store = useRecordStore();
  const { selectTool, editText, clearSelection } = useEditorState((state) => state);
  const isText = overlay.kind === 'text';

  function deleteOverlay(): void {
    clearSelection();
    dispatchCommand(store, projectId, { type: 'removeOverlay', overlayId: overlay.id });
  }

  return (
    <>
      {isText && (
        <IconButton
          icon={Pencil}
          label="Edit Text"
          testID="edit-text-button"
          onPress={() => editText(overlay.id)}
        />
      )}
      <IconButton
        icon={Trash}
        label={`Delete ${describeOverlay(overlay)}`}
        testID="delete-overlay-button"
        onPress={deleteOverlay}
      />
      <IconButton
        icon={Layers}
        label={TOOL_NAMES.layers}
        testID="layers-button"
        onPress={() => selectTool('layers')}
      />
      <IconButton icon={Check} label="Deselect" testID="deselect-button" onPress={clearSelection} />
    </>
  );
}

interface ProjectActionsProps {
  project: Project;
  playback: PreviewPlayback;
}

/** The buttons beside the time display while no overlay is selected. */
export function ProjectActions({
  project: {
    edit: { segments, overlays },
  },
  playback: { playheadMs },
}: ProjectActionsProps): ReactElement {
  const { selectedToolId, selectTool, selectSegment } = useEditorState((state) => state);
  return (
    <>
      {overlays.length > 0 && (
        <PillButton
          icon={Layers}
          label={TOOL_NAMES.layers}
          aria-expanded={selectedToolId === 'layers'}
          testID="layers-button"
          onPress={() => selectTool('layers')}
        />
      )}
      <PillButton
        icon={SlidersHorizontal}
        label={TOOL_NAMES.clip}
        aria-expanded={selectedToolId === 'clip'}
        testID="edit-clip-button"
        onPress={() => selectSegment(findSegmentAtTime(segments, playheadMs.get()).id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pillTarget: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginLeft: SPACING.sm },
  pill: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.surface,
  },
});
