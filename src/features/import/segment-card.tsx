import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { formatSpeed } from '@/constants/speeds';
import { RADII, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { getEffectiveMs } from '@/domain/timeline';
import { usePalette } from '@/hooks/use-palette';
import { formatSeconds } from '@/utils/format';

import { formatFrameTime, getSegmentName } from './import-messages';
import { TRIM_BAR_HEIGHT, TrimBar } from './trim-bar';
import type { SegmentActions } from './use-segment-selection';

const TITLE_ROW_HEIGHT = 54;
const BORDER_WIDTH = 1.5;
/** Two lines of text at this scale fill the title row. */
const MAX_FONT_SCALE = 1.35;
export const SEGMENT_CARD_HEIGHT =
  TITLE_ROW_HEIGHT + TRIM_BAR_HEIGHT + SPACING.sm + 2 * BORDER_WIDTH;

interface SegmentCardProps {
  segment: Segment;
  index: number;
  isSelected: boolean;
  isLast: boolean;
  actions: SegmentActions;
  onMove(segment: Segment, index: number): void;
  onRemove(segment: Segment): void;
}

export const SegmentCard = memo(function SegmentCard({
  segment,
  index,
  isSelected,
  isLast,
  actions,
  onMove,
  onRemove,
}: SegmentCardProps): ReactElement {
  const palette = usePalette();
  const { id, speed, trimStartMs, trimEndMs } = segment;
  const position = index + 1;
  const title = `${getSegmentName(segment)}${speed === 1 ? '' : ` · ${formatSpeed(speed)}`}`;
  const times = `${formatSeconds(getEffectiveMs(segment))} · ${formatFrameTime(trimStartMs)}–${formatFrameTime(trimEndMs)}`;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const borderColor = isSelected ? palette.accent : palette.surface;

  return (
    <View
      testID="clip-card"
      style={[styles.card, { backgroundColor: palette.surface, borderColor }]}>
      <View style={styles.titleRow}>
        <Touchable
          role="radio"
          aria-label={`Clip ${position}: ${title}, ${times}`}
          aria-checked={isSelected}
          style={styles.title}
          onPress={() => actions.selectSegment(id)}>
          <AppText variant="detail" isBold ellipsizeMode="middle" {...textProps}>
            {`${position}. ${title}`}
          </AppText>
          <AppText variant="footnote" color="secondaryText" isNumeric {...textProps}>
            {times}
          </AppText>
        </Touchable>
        <IconButton
          icon={ArrowUp}
          label={`Move clip ${position} earlier`}
          disabled={index === 0}
          onPress={() => onMove(segment, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move clip ${position} later`}
          disabled={isLast}
          onPress={() => onMove(segment, index + 1)}
        />
        <IconButton
          icon={Trash}
          label={`Remove clip ${position}`}
          onPress={() => onRemove(segment)}
        />
      </View>
      <TrimBar segment={segment} index={index} actions={actions} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    height: SEGMENT_CARD_HEIGHT,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
  },
  titleRow: { height: TITLE_ROW_HEIGHT, flexDirection: 'row', marginRight: -SPACING.sm },
  title: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.xs },
});
