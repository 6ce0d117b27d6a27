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

import type { HomeTab } from './home-rows';

const EMPTY_STATES = {
  videos: {
    icon: Clapperboard,
    title: 'No videos yet',
    message: 'Record a few clips or import your own, then post the result here.',
  },
  drafts: {
    icon: Film,
    title: 'No drafts',
    message: 'Everything you record or import waits here until you post it.',
  },
};

interface HomeEmptyStateProps {
  tab: HomeTab;
  hasDrafts: boolean;
}

export function HomeEmptyState({ tab, hasDrafts }: HomeEmptyStateProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const { icon, title, message } = EMPTY_STATES[tab];
  return (
    <MessageState
      icon={icon}
      title={title}
      message={hasDrafts ? 'Your clips are in Drafts. Videos that you post appear here.' : message}>
      <View style={styles.buttons}>
        <Button label="Record" icon={Video} onPress={() => openScreen('/camera')} />
        <Button
          label="Import"
          icon={Images}
          variant="secondary"
          onPress={() => openScreen('/import', { pick: '1' })}
        />
      </View>
    </MessageState>
  );
}

const styles = StyleSheet.create({
  /** Narrow enough to stay clear of the floating button on a 360 pt screen. */
  buttons: { alignSelf: 'center', minWidth: 180, gap: SPACING.sm },
});
