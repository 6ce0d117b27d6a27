import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RotatedView } from '@/components/rotated-view';
import { DARK_PALETTE } from '@/constants/theme';
import type { Segment, TimeRange } from '@/domain/edit';
import { useFilmstripFrames } from '@/features/timeline/use-filmstrip-frames';

export const TILE_COUNT = 7;
/** Tiles drawn on each side of the strip, so that scrolling uncovers no gap. */
const MARGIN_TILE_COUNT = 2;

interface FilmstripProps {
  segment: Segment;
  /** The part of the source that `TILE_COUNT` tiles, and the parent's width, stand for. */
  timeRange: TimeRange;
  /** Index of the first visible tile, if the parent is scrolled. Tile 0 starts `timeRange`. */
  firstTileIndex?: number;
}

/** Evenly spaced frames of a segment's source. */
export function Filmstrip({
  segment,
  timeRange,
  firstTileIndex = 0,
}: FilmstripProps): ReactElement {
  const lengthMs = timeRange.endMs - timeRange.startMs;
  const getTileStartMs = (index: number): number =>
    timeRange.startMs + (index * lengthMs) / TILE_COUNT;
  const tiles = Array.from({ length: TILE_COUNT + 2 * MARGIN_TILE_COUNT }, (_, offset) => {
    const index = firstTileIndex - MARGIN_TILE_COUNT + offset;
    const startMs = Math.max(0, getTileStartMs(index));
    const endMs = Math.min(segment.sourceDurationMs, getTileStartMs(index + 1));
    return { index, segment, startMs, endMs };
  }).filter(({ startMs, endMs }) => endMs - startMs >= 1);
  const frameUris = useFilmstripFrames(tiles);

  return (
    <View aria-hidden testID="filmstrip" style={styles.strip}>
      {tiles.map(({ index, startMs, endMs }, offset) => (
        <View
          key={index}
          style={[
            styles.tile,
            {
              left: `${(100 * (startMs - timeRange.startMs)) / lengthMs}%`,
              width: `${(100 * (endMs - startMs)) / lengthMs}%`,
            },
          ]}>
          <RotatedView rotation={segment.rotation}>
            <Image
              source={frameUris[offset]}
              accessibilityLabel=""
              cachePolicy="none"
              contentFit="cover"
              style={StyleSheet.absoluteFill}
            />
          </RotatedView>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, pointerEvents: 'none' },
  tile: { position: 'absolute', height: '100%', backgroundColor: DARK_PALETTE.surfacePressed },
});
