import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/app-text';
import { StoredImage } from '@/components/stored-image';
import { Touchable } from '@/components/touchable';
import { formatSpeed } from '@/constants/speeds';
import { DARK_PALETTE, RADII, SPACING, SPEED_COLORS } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { classifySpeed } from '@/domain/speeds';
import { getEffectiveMs } from '@/domain/timeline';
import { formatSeconds } from '@/utils/format';

export const THUMBNAIL_HEIGHT = 64;
const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

function Label(props: AppTextProps): ReactElement {
  return <AppText variant="caption" isBold isNumeric allowFontScaling={false} {...props} />;
}

interface SegmentThumbnailProps {
  segment: Segment;
  index: number;
  thumbnailUri: string | null;
  onSelect(segmentId: string): void;
  onMove(segmentId: string, index: number): void;
}

export const SegmentThumbnail = memo(function SegmentThumbnail({
  segment,
  index,
  thumbnailUri,
  onSelect,
  onMove,
}: SegmentThumbnailProps): ReactElement {
  const { id, speed } = segment;
  const duration = formatSeconds(getEffectiveMs(segment));
  const marks = [
    { Icon: Droplet, name: 'blur', isSet: segment.blur },
    { Icon: CircleDot, name: 'vignette', isSet: segment.vignette },
    { Icon: VolumeX, name: 'no sound', isSet: segment.volume === 0 },
  ].filter(({ isSet }) => isSet);
  const details = [duration, formatSpeed(speed), ...marks.map(({ name }) => name)];
  return (
    <Touchable
      aria-label={`Clip ${index + 1}, ${details.join(', ')}`}
      testID="clip-thumbnail"
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onMove(id, index + (actionName === 'moveEarlier' ? -1 : 1))
      }
      onPress={() => onSelect(id)}>
      <StoredImage path={thumbnailUri} rotation={segment.rotation} style={styles.thumbnail}>
        <View style={styles.header}>
          <Label style={styles.number}>{index + 1}</Label>
          {speed !== 1 && (
            <Label
              color="black"
              style={[styles.speed, { backgroundColor: SPEED_COLORS[classifySpeed(speed)] }]}>
              {formatSpeed(speed)}
            </Label>
          )}
        </View>
        <View style={styles.footer}>
          <View style={styles.marks}>
            {marks.map(({ Icon, name }) => (
              <Icon key={name} size={12} color={DARK_PALETTE.white} />
            ))}
          </View>
          <Label>{duration}</Label>
        </View>
      </StoredImage>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    width: 52,
    height: THUMBNAIL_HEIGHT,
    justifyContent: 'space-between',
    borderRadius: RADII.thumbnail,
  },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  number: {
    paddingHorizontal: SPACING.xs,
    borderBottomRightRadius: 6,
    backgroundColor: DARK_PALETTE.backdrop,
  },
  speed: { paddingHorizontal: 3, borderBottomLeftRadius: 6 },
  footer: { alignItems: 'center', paddingVertical: 1, backgroundColor: DARK_PALETTE.backdrop },
  marks: { flexDirection: 'row', gap: SPACING.xxs },
});
