import { Redirect, useLocalSearchParams } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/theme';
import type { Composition } from '@/domain/records';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useComposition } from '@/store/use-records';

import { EditorPreview } from './editor-preview';
import { Timeline } from './timeline';
import { useAudioPreparation } from './use-audio-preparation';
import { usePreviewPlayback } from './use-preview-playback';

function ProjectEditor({ composition }: { composition: Composition }): ReactElement {
  const { openScreen, closeScreen } = useScreenNavigation();
  const playback = usePreviewPlayback(composition);
  useAudioPreparation(composition, playback.isLoaded);
  const params = { projectId: composition.id };

  return (
    <Screen isAlwaysDark>
      <ScreenHeader title="Edit" onBack={closeScreen}>
        <Button
          label="Export"
          isCompact
          testID="export-button"
          onPress={() => openScreen('/export', params)}
        />
      </ScreenHeader>
      <EditorPreview composition={composition} playback={playback} />
      <View style={styles.transport}>
        <IconButton
          icon={playback.isPlaying ? Pause : Play}
          label={playback.isPlaying ? 'Pause' : 'Play'}
          isIconFilled
          testID="play-button"
          disabled={!playback.isLoaded}
          onPress={() => playback.setPlaying(!playback.isPlaying)}
        />
        <Timeline composition={composition} playback={playback} />
        <IconButton
          icon={Plus}
          label="Add Clip"
          variant="surface"
          testID="add-clip-button"
          onPress={() => openScreen('/camera', params)}
        />
      </View>
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const composition = useComposition(projectId);
  if (!composition || composition.segments.length === 0) return <Redirect href="/" />;
  return <ProjectEditor composition={composition} />;
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
});
