import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DARK_PALETTE, RADII } from '@/constants/theme';
import { MAX_VOLUME } from '@/domain/limits';
import type { Thumbnails } from '@/domain/records';
import { findThumbnailUri } from '@/domain/thumbnails';
import { useFileUri } from '@/hooks/use-file-uri';

import { traceBar } from './bar-path';
import type { SegmentRange } from './segment-ranges';
import {
  type FilmstripTile,
  layOutFilmstrip,
  layOutSegments,
  type RenderWindow,
  sortFromCenter,
} from './timeline-layout';
import { SEGMENT_LANE, TILE_SIZE, WAVEFORM_HEIGHT } from './timeline-metrics';
import { selectFrameTimeMs, useFilmstripFrames } from './use-filmstrip-frames';
import { Waveform } from './waveform';

/** A narrower segment has room for no more than one bar, which is not worth decoding its sound. */
const MIN_WAVEFORM_WIDTH = 8;

interface TilePictureProps {
  frameUri: string | null;
  /** Shown in the absence of `frameUri`. */
  thumbnailPath: string | null;
  rotation: number;
}

const TilePicture = memo(function TilePicture({
  frameUri,
  thumbnailPath,
  rotation,
}: TilePictureProps): ReactElement | null {
  const thumbnail = useFileUri(frameUri === null ? thumbnailPath : null);
  const uri = frameUri ?? thumbnail.uri;
  if (uri === null) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="cover"
      style={[styles.picture, { transform: [{ rotate: `${rotation}deg` }] }]}
    />
  );
});

/** Identifies a tile by its frame, so that its image stays mounted through a zoom. */
function getTileKey(tile: FilmstripTile): string {
  if (tile.isWholeSegment) return tile.segment.id;
  return `${tile.segment.id} ${Math.max(tile.startMs, selectFrameTimeMs(tile))}`;
}

interface FilmstripProps {
  /** In loading order. */
  tiles: readonly FilmstripTile[];
  thumbnails: Thumbnails;
  canLoad: boolean;
}

/** A segment with a single tile shows its stored thumbnail, so zooming out extracts no frames. */
function Filmstrip({ tiles, thumbnails, canLoad }: FilmstripProps): ReactElement[] {
  const frameTiles = tiles.filter(({ isWholeSegment }) => !isWholeSegment);
  const frameUris = useFilmstripFrames(frameTiles, canLoad);
  return [...tiles]
    .sort((first, second) => first.left - second.left)
    .map((tile) => {
      const { segment, left, width, pictureLeft } = tile;
      const size = Math.max(TILE_SIZE, width);
      return (
        <View
          key={getTileKey(tile)}
          testID="filmstrip-tile"
          style={[styles.tile, { left, width: width + StyleSheet.hairlineWidth }]}>
          <View style={{ left: pictureLeft, width: size, height: size }}>
            <TilePicture
              frameUri={frameUris[frameTiles.indexOf(tile)] ?? null}
              thumbnailPath={findThumbnailUri(thumbnails, segment)}
              rotation={segment.rotation}
            />
          </View>
        </View>
      );
    });
}

export interface SegmentStripProps {
  ranges: readonly SegmentRange[];
  thumbnails: Thumbnails;
  renderWindow: RenderWindow;
  /** False while the preview needs the decoders. */
  canLoad: boolean;
}

/** The filmstrips and waveforms of `ranges`. One mask separates and rounds any number of them. */
export const SegmentStrip = memo(function SegmentStrip({
  ranges,
  thumbnails,
  renderWindow,
  canLoad,
}: SegmentStripProps): ReactElement {
  const { width, pointsPerMs } = renderWindow;
  const { height } = SEGMENT_LANE;
  const extents = layOutSegments(ranges, renderWindow);
  const waveformItems = sortFromCenter(extents, renderWindow)
    .filter((extent) => extent.width >= MIN_WAVEFORM_WIDTH)
    .map((extent) => ({
      ...extent,
      source: extent.segment,
      gain: extent.segment.volume / MAX_VOLUME,
    }));
  const openings = extents.map((extent) => traceBar(extent, { top: 0, height }, RADII.thumbnail));

  return (
    <View style={[styles.strip, { width }]}>
      <Filmstrip
        tiles={sortFromCenter(layOutFilmstrip(extents, pointsPerMs), renderWindow)}
        thumbnails={thumbnails}
        canLoad={canLoad}
      />
      <Waveform
        items={waveformItems}
        width={width}
        height={WAVEFORM_HEIGHT - 2}
        color={DARK_PALETTE.text}
        canLoad={canLoad}
        style={styles.waveform}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path
            testID="segment-mask"
            d={`M0 0h${width}v${height}H0z${openings.join('')}`}
            fill={DARK_PALETTE.background}
            fillRule="evenodd"
          />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { position: 'absolute', ...SEGMENT_LANE, backgroundColor: DARK_PALETTE.surface },
  tile: { position: 'absolute', height: TILE_SIZE, justifyContent: 'center', overflow: 'hidden' },
  picture: { flex: 1 },
  waveform: { position: 'absolute', top: TILE_SIZE + 1, opacity: 0.8 },
});
