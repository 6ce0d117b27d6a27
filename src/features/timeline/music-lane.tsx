import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_PALETTE } from '@/constants/theme';
import type { AudioMix } from '@/domain/edit';
import { MAX_VOLUME } from '@/domain/limits';
import { useRecords } from '@/store/use-records';

import { LABEL_HEIGHT, RangeLabel } from './range-label';
import { WindowLayer } from './render-window';
import { cropToWindow, getExtent, type RenderWindow } from './timeline-layout';
import { type Lane, LANE_RADIUS } from './timeline-metrics';
import type { Viewport } from './use-viewport';
import { Waveform } from './waveform';

interface MusicLaneProps {
  audio: AudioMix;
  durationMs: number;
  lane: Lane;
  viewport: Viewport;
  renderWindow: RenderWindow;
  timelineWidth: number;
  canLoad: boolean;
}

export function MusicLane({
  audio: { musicUri, musicOffsetMs, musicVolume },
  durationMs,
  lane,
  viewport,
  renderWindow,
  timelineWidth,
  canLoad,
}: MusicLaneProps): ReactElement {
  const item = useRecords(({ mediaItems }) =>
    mediaItems.find(({ fileUri }) => fileUri === musicUri),
  );
  const range = { startMs: 0, endMs: durationMs };
  const loopMs = item?.durationMs ?? musicOffsetMs + durationMs;
  const loops = Array.from(
    { length: Math.ceil((musicOffsetMs + durationMs) / loopMs) },
    (_, index) => index * loopMs - musicOffsetMs,
  ).map((originMs) => ({
    originMs,
    startMs: Math.max(0, originMs),
    endMs: Math.min(durationMs, originMs + loopMs),
  }));
  const waveformItems = cropToWindow(loops, renderWindow).flatMap((loop) =>
    musicUri === null || loop.endMs <= loop.startMs
      ? []
      : {
          ...getExtent(loop, renderWindow),
          source: musicUri,
          startMs: loop.startMs - loop.originMs,
          endMs: loop.endMs - loop.originMs,
          gain: musicVolume / MAX_VOLUME,
        },
  );

  return (
    <>
      <WindowLayer viewport={viewport} renderWindow={renderWindow}>
        {cropToWindow([range], renderWindow).map((part) => (
          <View
            key="bar"
            testID="music-lane"
            style={[styles.bar, lane, getExtent(part, renderWindow)]}
          />
        ))}
        <Waveform
          items={waveformItems}
          width={renderWindow.width}
          height={lane.height - 2}
          color={DARK_PALETTE.secondaryText}
          canLoad={canLoad}
          style={[styles.waveform, { top: lane.top + 1 }]}
        />
      </WindowLayer>
      <RangeLabel
        {...range}
        top={lane.top + (lane.height - LABEL_HEIGHT) / 2}
        icon={Music}
        text={item?.name ?? 'Music'}
        backgroundColor={DARK_PALETTE.surface}
        viewport={viewport}
        timelineWidth={timelineWidth}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderRadius: LANE_RADIUS, backgroundColor: DARK_PALETTE.surface },
  waveform: { position: 'absolute' },
});
