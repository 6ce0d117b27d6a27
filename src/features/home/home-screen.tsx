import { useLocalSearchParams, useRouter } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { RADII, SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { DraftMenu } from './draft-menu';
import { HomeHeader } from './home-header';
import { HomeList } from './home-list';

const CAMERA_BUTTON_SIZE = 60;

/** The `tab` parameter selects Videos, the default, or Drafts. */
export function HomeScreen(): ReactElement {
  const params = useLocalSearchParams<{ tab?: string }>();
  const router = useRouter();
  const { openScreen } = useScreenNavigation();
  const palette = usePalette();
  const [menuProject, setMenuProject] = useState<Project | null>(null);
  const cameraButtonBottom = useSafeAreaInsets().bottom + SPACING.lg;

  return (
    <>
      <View aria-hidden={menuProject !== null} collapsable={false} style={styles.fill}>
        <Screen extendsToBottom>
          <HomeHeader />
          <HomeList
            selectedTab={params.tab === 'drafts' ? 'drafts' : 'videos'}
            bottomInset={cameraButtonBottom + CAMERA_BUTTON_SIZE + SPACING.sm}
            onSelectTab={(tab) => router.setParams({ tab })}
            onOpenDraftMenu={setMenuProject}
          />
          <IconButton
            icon={Video}
            label="Open camera"
            variant="accent"
            size={CAMERA_BUTTON_SIZE}
            testID="open-camera-button"
            style={[
              styles.cameraButton,
              { bottom: cameraButtonBottom, boxShadow: `0 2px 10px ${palette.videoControl}` },
            ]}
            onPress={() => openScreen('/camera')}
          />
        </Screen>
      </View>
      {menuProject && <DraftMenu project={menuProject} onClose={() => setMenuProject(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cameraButton: { position: 'absolute', right: SPACING.lg, borderRadius: RADII.pill },
});
