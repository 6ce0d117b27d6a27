import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import type { Composition } from '@/domain/records';

import { useEditorState } from './editor-store';
import { findSegmentAtTime } from './timeline-layout';
import type { PreviewPlayback } from './use-preview-playback';

interface SelectionActionsProps {
  composition: Composition;
  playback: PreviewPlayback;
}

/** The buttons beside the time display. */
export function SelectionActions({ composition, playback }: SelectionActionsProps): ReactElement {
  const { selectedToolId, selectSegment } = useEditorState((state) => state);
  return (
    <Touchable
      aria-label="Edit Clip"
      aria-expanded={selectedToolId === 'clip'}
      testID="edit-clip-button"
      style={styles.pillTarget}
      onPress={() =>
        selectSegment(findSegmentAtTime(composition.segments, playback.playheadMs.get()).id)
      }>
      <View style={styles.pill}>
        <SlidersHorizontal size={16} color={DARK_PALETTE.text} />
        <AppText variant="footnote" isBold maxFontSizeMultiplier={1.2}>
          Edit Clip
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pillTarget: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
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
