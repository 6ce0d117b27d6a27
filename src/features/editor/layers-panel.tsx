import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { OptionTile } from '@/components/option-tile';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import { MIN_OVERLAY_SCALE } from '@/domain/overlay-rules';
import { describeOverlay } from '@/features/overlays/describe-overlay';
import { useOverlayBitmap } from '@/features/overlays/use-overlay-requests';
import { formatSeconds } from '@/utils/format';

interface LayerTileProps {
  overlay: Overlay;
  onSelect(overlayId: string): void;
}

function LayerTile({ overlay, onSelect }: LayerTileProps): ReactElement {
  const { id, kind, startMs, endMs } = overlay;
  // The resolution of a bitmap follows the scale.
  const scale = (kind === 'animated' ? 1 : 2) * MIN_OVERLAY_SCALE;
  const bitmap = useOverlayBitmap(
    useMemo(() => ({ ...overlay, scale }), [overlay, scale]),
    startMs,
  );
  const label = describeOverlay(overlay);
  return (
    <OptionTile
      label={label}
      aria-label={`${label}, ${formatSeconds(startMs)} to ${formatSeconds(endMs)}`}
      testID="layer-tile"
      onPress={() => onSelect(id)}>
      <Image
        source={bitmap && { uri: bitmap.uri }}
        accessibilityLabel=""
        cachePolicy="none"
        contentFit="contain"
        style={styles.image}
      />
      <AppText
        variant="caption"
        isCentered
        isNumeric
        maxFontSizeMultiplier={1}
        style={styles.range}>
        {`${Math.floor(startMs / 1000)}–${Math.ceil(endMs / 1000)}s`}
      </AppText>
    </OptionTile>
  );
}

/** Lists every overlay, front first, also those that a touch on the preview cannot reach. */
export function LayersPanel({
  overlays,
  onSelect,
}: Pick<LayerTileProps, 'onSelect'> & { overlays: readonly Overlay[] }): ReactElement {
  return (
    <FlatList
      horizontal
      data={[...overlays].reverse()}
      renderItem={({ item }) => <LayerTile overlay={item} onSelect={onSelect} />}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.sm },
  image: { flex: 1, margin: SPACING.xxs },
  range: { paddingVertical: SPACING.xxs, backgroundColor: DARK_PALETTE.videoControl },
});
