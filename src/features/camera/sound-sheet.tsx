import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { EngineSurface } from '@/components/engine-surface';
import { Sheet } from '@/components/sheet';
import { SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { MusicPanel } from '@/features/music/music-panel';

import { OptionRow } from './option-row';
import type { CaptureOptionsProps } from './use-capture-options';

const MUTE_OPTIONS = [
  { value: false, text: 'On', testID: 'microphone-on' },
  { value: true, text: 'Off', testID: 'microphone-off' },
];

function formatSoundSummary(isMuted: boolean, hasMusic: boolean): string {
  if (hasMusic) {
    return isMuted
      ? 'The song plays while you film, and stays on the beat at any speed. These clips have no voice.'
      : 'Clips record your voice. Turn the microphone off to hear the song while you film.';
  }
  return isMuted
    ? 'Clips have no sound.'
    : 'A song plays while you film and becomes the video’s music. Such clips have no voice.';
}

interface SoundSheetProps extends CaptureOptionsProps {
  project: Project;
  onClose(): void;
}

export function SoundSheet({
  project,
  options: { isMuted },
  onChangeOptions,
  onClose,
}: SoundSheetProps): ReactElement {
  const { musicUri } = project.edit.audio;
  const previousUriRef = useRef(musicUri);
  const handleMusicChange = useEffectEvent(() => onChangeOptions({ isMuted: musicUri !== null }));
  useEffect(() => {
    if (musicUri !== previousUriRef.current) handleMusicChange();
    previousUriRef.current = musicUri;
  }, [musicUri]);

  return (
    <Sheet title="Sound" closeLabel="Done" onClose={onClose}>
      {/* The engine checks that an added song decodes. */}
      <View aria-hidden style={styles.engine}>
        <EngineSurface />
      </View>
      <OptionRow
        label="Microphone"
        options={MUTE_OPTIONS}
        selectedValue={isMuted}
        onSelect={(value) => onChangeOptions({ isMuted: value })}
      />
      <AppText variant="footnote" isBold>
        Song
      </AppText>
      <View style={styles.music}>
        <MusicPanel project={project} hasMixer={false} />
      </View>
      <AppText variant="footnote" color="secondaryText" isCentered style={styles.summary}>
        {formatSoundSummary(isMuted, musicUri !== null)}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  engine: { position: 'absolute', width: 1, height: 1, opacity: 0.01 },
  music: { marginTop: SPACING.xxs, marginHorizontal: -SPACING.md },
  // Two lines, so that the controls above do not move when the text changes.
  summary: { minHeight: 36, marginTop: SPACING.sm },
});
