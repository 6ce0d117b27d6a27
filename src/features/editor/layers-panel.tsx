import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import { MIN_OVERLAY_SCALE } from '@/domain/overlay-rules';
import { describeOverlay } from '@/features/overlays/describe-overlay';
import { useOverlayBitmap } from '@/features/overlays/use-overlay-requests';
import { formatSeconds } from '@/utils/format';

interface LayerRowProps {
  overlay: Overlay;
  onSelect(overlayId: string): void;
}

function LayerRow({ overlay, onSelect }: LayerRowProps): ReactElement {
  const { id, kind, startMs, endMs } = overlay;
  // The resolution of a bitmap follows the scale.
  const bitmap = useOverlayBitmap(
    useMemo(() => ({ ...overlay, scale: MIN_OVERLAY_SCALE }), [overlay]),
    startMs,
  );
  const name = describeOverlay(overlay);
  const times = [formatSeconds(startMs), formatSeconds(endMs)];
  return (
    <Touchable
      aria-label={`${name}, ${times.join(' to ')}`}
      testID="layer-tile"
      style={styles.row}
      onPress={() => onSelect(id)}>
      <View style={styles.picture}>
        <Image
          source={bitmap && { uri: bitmap.uri }}
          accessibilityLabel=""
          cachePolicy="none"
          contentFit={kind === 'animated' ? 'cover' : 'contain'}
          style={styles.fill}
        />
      </View>
      <AppText variant="detail" numberOfLines={1} style={styles.fill}>
        {name}
      </AppText>
      <AppText variant="footnote" color="secondaryText" isNumeric maxFontSizeMultiplier={1.3}>
        {times.join(' – ')}
      </AppText>
    </Touchable>
  );
}

/** Lists every overlay, front first, also those that a touch on the preview cannot reach. */
export function LayersPanel({
  overlays,
  onSelect,
}: Pick<LayerRowProps, 'onSelect'> & { overlays: readonly Overlay[] }): ReactElement {
  return (
    <FlatList
      data={[...overlays].reverse()}
      renderItem={({ item }) => <LayerRow overlay={item} onSelect={onSelect} />}
      initialNumToRender={5}
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  picture: {
    width: 56,
    height: 44,
    padding: SPACING.xxs,
    borderRadius: RADII.thumbnail,
    backgroundColor: DARK_PALETTE.hairline,
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
});
