import VolumeOff from 'lucide-react-native/icons/volume-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';
import { MAX_VOLUME } from '@/domain/limits';
import { MixerSlider } from '@/features/music/mixer-slider';

import { ToolButton } from './tool-button';
import { type SegmentTarget, useSegmentChanges } from './use-segment-changes';

export function VolumePanel(target: SegmentTarget): ReactElement {
  const { volume } = target.segment;
  const { previewChanges, commitChanges } = useSegmentChanges(target);
  const [unmutedVolume, setUnmutedVolume] = useState(MAX_VOLUME);
  const isMuted = volume === 0;
  if (!isMuted && volume !== unmutedVolume) setUnmutedVolume(volume);
  if (target.segment.isAudioOmitted) {
    return (
      <AppText variant="detail" color="secondaryText" isCentered style={styles.message}>
        This clip was added without its sound.
      </AppText>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.slider}>
        <MixerSlider
          label="Clip"
          accessibilityLabel="Clip volume"
          value={volume}
          maxValue={MAX_VOLUME}
          onPreview={(value) => previewChanges({ volume: value })}
          onCommit={(value) => commitChanges({ volume: value })}
        />
      </View>
      <ToolButton
        role="switch"
        aria-checked={isMuted}
        icon={VolumeOff}
        label="Mute"
        isActive={isMuted}
        testID="clip-mute-switch"
        onPress={() => commitChanges({ volume: isMuted ? unmutedVolume : 0 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  slider: { flex: 1 },
  message: { padding: SPACING.md },
});
