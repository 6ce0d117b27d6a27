import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { StoredImage } from '@/components/stored-image';
import { Touchable } from '@/components/touchable';
import { formatSpeed } from '@/constants/speeds';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { getEffectiveMs } from '@/domain/timeline';
import { formatSeconds } from '@/utils/format';

import { formatFrameTime, getSegmentName } from './import-messages';
import type { SegmentActions } from './use-segment-selection';

export const COMPACT_CARD_HEIGHT = 52;
const THUMBNAIL_SIZE = COMPACT_CARD_HEIGHT - 2 * SPACING.sm;
/** Two lines of text at this scale fill the title row. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

interface SegmentCardProps {
  segment: Segment;
  /** Counts within the timeline, or within the pending segments. */
  index: number;
  isPending: boolean;
  thumbnailUri: string | null;
  actions: SegmentActions;
  /** The controls of the selected segment. Without them the card is compact. */
  children?: ReactNode;
}

/** Returns how screen readers refer to a segment. */
export function formatSegmentLabel(index: number, isPending: boolean): string {
  return `${isPending ? 'waiting clip' : 'clip'} ${index + 1}`;
}

export const SegmentCard = memo(function SegmentCard({
  segment,
  index,
  isPending,
  thumbnailUri,
  actions,
  children,
}: SegmentCardProps): ReactElement {
  const { id, speed, trimStartMs, trimEndMs, isAudioOmitted } = segment;
  const label = formatSegmentLabel(index, isPending);
  const title = [
    getSegmentName(segment),
    speed !== 1 && formatSpeed(speed),
    isAudioOmitted && 'No sound',
  ]
    .filter(Boolean)
    .join(' · ');
  const duration = formatSeconds(getEffectiveMs(segment));
  const range = `${formatFrameTime(trimStartMs)}–${formatFrameTime(trimEndMs)}`;

  return (
    <View testID="clip-card" style={styles.card}>
      <View style={styles.titleRow}>
        <Touchable
          role="radio"
          aria-label={`${label}: ${title}, ${duration}, ${range}`}
          aria-checked={Boolean(children)}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actions.moveSegment(id, index + (actionName === 'moveEarlier' ? -1 : 1))
          }
          style={styles.summary}
          onPress={() => actions.selectSegment(id)}>
          <StoredImage path={thumbnailUri} rotation={segment.rotation} style={styles.thumbnail} />
          <View style={styles.text}>
            <AppText variant="detail" isBold ellipsizeMode="middle" {...TEXT_PROPS}>
              {isPending ? title : `${index + 1}. ${title}`}
            </AppText>
            <AppText variant="footnote" color="secondaryText" isNumeric {...TEXT_PROPS}>
              <AppText variant="footnote" color={isPending ? 'warning' : 'text'} {...TEXT_PROPS}>
                {duration}
              </AppText>
              {` · ${range}`}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={Trash}
          label={`Remove ${label}`}
          onPress={() => actions.removeSegment(id)}
        />
        <Sortable.Handle>
          <View aria-hidden testID="reorder-handle" style={styles.grip}>
            <GripHorizontal size={22} color={DARK_PALETTE.secondaryText} />
          </View>
        </Sortable.Handle>
      </View>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, backgroundColor: DARK_PALETTE.sheet },
  titleRow: { height: COMPACT_CARD_HEIGHT, flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.thumbnail },
  text: { flex: 1 },
  grip: {
    width: MIN_TARGET_SIZE,
    height: COMPACT_CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
