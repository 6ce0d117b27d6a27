import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { MessageState } from '@/components/message-state';
import { Screen } from '@/components/screen';
import { SPACING } from '@/constants/theme';
import { selectDrafts } from '@/domain/composition';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useRecords } from '@/store/use-records';
import { formatDuration } from '@/utils/format';

export function HomeScreen(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const projects = useRecords((records) => records.projects);
  const posts = useRecords((records) => records.posts);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="largeTitle">
          Takelet
        </AppText>
        {selectDrafts({ projects, posts }).map(({ id, totalDurationMs }) => (
          <Button
            key={id}
            label={`Draft · ${formatDuration(totalDurationMs)}`}
            variant="secondary"
            onPress={() => openScreen('/editor', { projectId: id })}
          />
        ))}
        <MessageState
          icon={Clapperboard}
          title="No videos yet"
          message="Record a few clips and join them into one video."
        />
      </ScrollView>
      <IconButton
        icon={Video}
        label="Open camera"
        variant="accent"
        size={60}
        testID="open-camera-button"
        style={styles.cameraButton}
        onPress={() => openScreen('/camera')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  cameraButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
