import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { MessageState } from '@/components/message-state';
import { SPACING } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import type { HomeCounts, HomeTab } from './home-rows';

const EMPTY_STATES = {
  videos: {
    icon: Clapperboard,
    title: 'No videos yet',
    message: 'Record a few clips or import your own, then post the result here.',
  },
  finished: {
    icon: CirclePlay,
    title: 'No finished videos',
    message: 'Videos that you export stay here, ready to save, share or post.',
  },
  drafts: {
    icon: Film,
    title: 'No drafts',
    message: 'Everything you record or import waits here until you export it.',
  },
};

/** Names the tab that holds the user's unposted work; null if there is none. */
function describeLocation(tab: HomeTab, counts: HomeCounts): string | null {
  if (tab === 'drafts') return counts.finished > 0 ? 'Your exported videos are in Finished.' : null;
  const nextStep = `Videos that you ${tab === 'videos' ? 'post' : 'export'} appear here.`;
  if (counts.finished > 0) return `Your videos are in Finished. ${nextStep}`;
  return counts.drafts > 0 ? `Your clips are in Drafts. ${nextStep}` : null;
}

interface HomeEmptyStateProps {
  tab: HomeTab;
  counts: HomeCounts;
}

export function HomeEmptyState({ tab, counts }: HomeEmptyStateProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const { icon, title, message } = EMPTY_STATES[tab];
  return (
    <MessageState icon={icon} title={title} message={describeLocation(tab, counts) ?? message}>
      <View style={styles.buttons}>
        <Button
          label="Record"
          icon={Video}
          style={styles.button}
          onPress={() => openScreen('/camera')}
        />
        <Button
          label="Import"
          icon={Images}
          variant="secondary"
          style={styles.button}
          onPress={() => openScreen('/import', { pick: '1' })}
        />
      </View>
    </MessageState>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
