import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type AudioRange, useAudioLevels } from './use-audio-levels';

const BAR_PITCH = 3;
const BAR_WIDTH = 2;
const MIN_BAR_HEIGHT = 1;

/** A range of a source, drawn from `left` over `width` pt. */
export interface WaveformItem extends AudioRange {
  left: number;
  width: number;
  /** Linear amplitude; 1 by default. */
  gain?: number;
}

interface WaveformProps {
  /** Measured in this order. */
  items: readonly WaveformItem[];
  /** At most a few screens, because Android draws it into one bitmap. */
  width: number;
  height: number;
  color: string;
  /** While false, only the levels that are already measured show. */
  canLoad?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The loudness of `items` as bars. Its screen must have an engine. */
export function Waveform({
  items,
  width,
  height,
  color,
  canLoad = true,
  style,
}: WaveformProps): ReactElement {
  const getLevel = useAudioLevels(canLoad ? items : []);

  function traceBars({ source, startMs, endMs, gain = 1, ...item }: WaveformItem): string {
    const barMs = (BAR_PITCH * (endMs - startMs)) / item.width;
    let path = '';
    // Bars are counted from the source's start, so that they stay the same as the range moves.
    for (let index = Math.round(startMs / barMs); index < Math.round(endMs / barMs); index++) {
      const level = getLevel({ source, startMs: index * barMs, endMs: (index + 1) * barMs });
      const barHeight = Math.max(MIN_BAR_HEIGHT, Math.round(height * level * Math.sqrt(gain)));
      const x = item.left + (index + 0.5 - startMs / barMs) * BAR_PITCH;
      path += `M${x.toFixed(1)} ${(height - barHeight) / 2}v${barHeight}`;
    }
    return path;
  }

  return (
    <View aria-hidden style={[styles.waveform, style]}>
      <Svg width={width} height={height}>
        <Path
          testID="waveform"
          d={items.map(traceBars).join('')}
          stroke={color}
          strokeWidth={BAR_WIDTH}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { pointerEvents: 'none' },
});
