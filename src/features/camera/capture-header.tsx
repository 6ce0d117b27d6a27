import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Music from 'lucide-react-native/icons/music';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, type IconButtonProps } from '@/components/icon-button';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { sumEffectiveMs } from '@/domain/timeline';

import { CAPTURE_HEADER_HEIGHT } from './camera-layout';
import type { CaptureController } from './capture-controller';
import { CaptureProgressBar } from './capture-progress';
import { getAvailableMs, listPrecedingSegments } from './capture-schedule';
import type { CaptureSettings } from './capture-state';
import { CaptureTimer } from './capture-timer';
import { ToggleButton } from './toggle-button';
import type { CaptureOptionsProps } from './use-capture-options';
import { useCapturePosition } from './use-capture-position';

const BUTTON_SIZE = 40;

function describeSound({ isMuted, leadInMs }: CaptureSettings): IconButtonProps {
  if (!isMuted) return { icon: Mic, label: 'Sound: microphone', variant: 'video' };
  return leadInMs === undefined
    ? { icon: MicOff, label: 'Sound: off', variant: 'accent' }
    : { icon: Music, label: 'Sound: song', variant: 'accent' };
}

interface CaptureHeaderProps extends CaptureOptionsProps {
  controller: CaptureController;
  segments: readonly Segment[];
  isBusy: boolean;
  onClose(): void;
  onOpenSound(): void;
}

export function CaptureHeader({
  controller,
  segments,
  options: { facing, isTorchOn },
  request: { settings },
  onChangeOptions,
  isBusy,
  onClose,
  onOpenSound,
}: CaptureHeaderProps): ReactElement {
  const { speed, retakeSegmentId } = settings;
  const activity = useStore(controller.stateStore, (state) => state.activity);
  const precedingSegments = listPrecedingSegments(segments, retakeSegmentId);
  const positionMs = useCapturePosition(sumEffectiveMs(precedingSegments), activity);
  return (
    <View style={styles.header}>
      <CaptureProgressBar
        segments={segments}
        captureIndex={precedingSegments.length}
        positionMs={positionMs}
        speed={speed}
      />
      <View style={styles.row}>
        {!isBusy && (
          <View style={styles.side}>
            <IconButton
              icon={X}
              label="Close"
              variant="video"
              size={BUTTON_SIZE}
              testID="close-button"
              onPress={onClose}
            />
          </View>
        )}
        <CaptureTimer
          positionMs={positionMs}
          storedDurationMs={sumEffectiveMs(segments)}
          phase={activity.phase}
          speed={speed}
          canAppend={retakeSegmentId === undefined && getAvailableMs(segments) > 0}
        />
        {!isBusy && (
          <View style={[styles.side, styles.trailing]}>
            <IconButton
              {...describeSound(settings)}
              size={BUTTON_SIZE}
              testID="sound-button"
              onPress={onOpenSound}
            />
            <ToggleButton
              icon={Zap}
              label="Torch"
              size={BUTTON_SIZE}
              testID="torch-button"
              disabled={facing === 'front'}
              isOn={isTorchOn}
              isIconFilled={isTorchOn}
              onToggle={(isOn) => onChangeOptions({ isTorchOn: isOn })}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: CAPTURE_HEADER_HEIGHT,
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  side: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  trailing: { justifyContent: 'flex-end' },
});
