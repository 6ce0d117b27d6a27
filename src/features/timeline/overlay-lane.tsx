import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sticker from 'lucide-react-native/icons/sticker';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DARK_PALETTE } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import { describeOverlay } from '@/features/overlays/describe-overlay';

import { traceBar } from './bar-path';
import { layOutOverlayBars } from './overlay-bars';
import { LABEL_HEIGHT, type RangeLabelContent } from './range-label';
import { cropToWindow, getExtent, type RenderWindow } from './timeline-layout';
import { LANE_RADIUS, OVERLAY_LANE } from './timeline-metrics';

const OVERLAY_ICONS: Partial<Record<Overlay['kind'], LucideIcon>> = {
  text: Type,
  animated: Sparkles,
};

export function createOverlayLabel(overlay: Overlay): RangeLabelContent {
  return {
    startMs: overlay.startMs,
    endMs: overlay.endMs,
    top: OVERLAY_LANE.top + (OVERLAY_LANE.height - LABEL_HEIGHT) / 2,
    icon: OVERLAY_ICONS[overlay.kind] ?? Sticker,
    text: describeOverlay(overlay),
    backgroundColor: 'transparent',
  };
}

interface OverlayLaneProps {
  overlays: readonly Overlay[];
  renderWindow: RenderWindow;
}

export function OverlayLane({ overlays, renderWindow }: OverlayLaneProps): ReactElement {
  const path = cropToWindow(layOutOverlayBars(overlays), renderWindow)
    .map((bar) => traceBar(getExtent(bar, renderWindow), bar, LANE_RADIUS))
    .join('');
  return (
    <View testID="overlay-lane" style={styles.lane}>
      <Svg width={renderWindow.width} height={OVERLAY_LANE.height}>
        <Path d={path} fill={DARK_PALETTE.hairline} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', ...OVERLAY_LANE },
});
