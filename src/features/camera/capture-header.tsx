import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import type { Edit } from '@/domain/edit';
import { getDurationMs } from '@/domain/timeline';

import { CAPTURE_HEADER_HEIGHT } from './camera-layout';
import type { CaptureController } from './capture-controller';
import { CaptureProgressBar } from './capture-progress';
import { CaptureTimer } from './capture-timer';
import { ToggleButton } from './toggle-button';
import type { CaptureOptionsProps } from './use-capture-options';
import { useLiveDuration } from './use-live-duration';

const BUTTON_SIZE = 40;
const COUNTDOWN_SECONDS = [3, 10];

interface CaptureHeaderProps extends CaptureOptionsProps {
  controller: CaptureController;
  edit: Edit;
  isBusy: boolean;
  isFull: boolean;
  onClose(): void;
}

export function CaptureHeader({
  controller,
  edit,
  options,
  onChangeOptions,
  isBusy,
  isFull,
  onClose,
}: CaptureHeaderProps): ReactElement {
  const { recordingSpeed, countdownSeconds } = options;
  const activity = useStore(controller.stateStore, (state) => state.activity);
  const liveDurationMs = useLiveDuration(getDurationMs(edit), activity);
  const hasCountdown = countdownSeconds > 0;
  const nextCountdownSeconds = COUNTDOWN_SECONDS.find((seconds) => seconds > countdownSeconds) ?? 0;
  return (
    <View style={styles.header}>
      <CaptureProgressBar
        segments={edit.segments}
        liveDurationMs={liveDurationMs}
        speed={recordingSpeed}
      />
      <View style={styles.row}>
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
        <CaptureTimer
          liveDurationMs={liveDurationMs}
          speed={recordingSpeed}
          isRecording={activity.phase === 'recording'}
          isFull={isFull}
        />
        <View style={[styles.side, styles.trailing]}>
          <IconButton
            icon={Timer}
            label={`Countdown: ${hasCountdown ? `${countdownSeconds} seconds` : 'off'}`}
            badge={hasCountdown ? `${countdownSeconds}s` : undefined}
            variant={hasCountdown ? 'accent' : 'video'}
            size={BUTTON_SIZE}
            testID="countdown-button"
            disabled={isBusy}
            onPress={() => onChangeOptions({ countdownSeconds: nextCountdownSeconds })}
          />
          <ToggleButton
            icon={Zap}
            label="Torch"
            size={BUTTON_SIZE}
            testID="torch-button"
            disabled={options.facing === 'front'}
            isOn={options.isTorchOn}
            isIconFilled={options.isTorchOn}
            onToggle={(isTorchOn) => onChangeOptions({ isTorchOn })}
          />
        </View>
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
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  trailing: { justifyContent: 'flex-end' },
});
