import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { RADII, SPACING } from '@/constants/theme';
import { findProject } from '@/domain/project-selectors';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useRecords } from '@/store/use-records';

import { HomeHeader } from './home-header';
import { HomeList } from './home-list';
import { RowMenu } from './row-menu';

const CAMERA_BUTTON_SIZE = 60;
/** The toast's distance from the bottom inset on Home, where its usual position covers the profile. */
export const HOME_NOTICE_BOTTOM = CAMERA_BUTTON_SIZE + 2 * SPACING.md;

export function HomeScreen(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const palette = usePalette();
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  const menuProject = useRecords((records) =>
    menuProjectId === null ? undefined : findProject(records, menuProjectId),
  );
  const cameraButtonBottom = useSafeAreaInsets().bottom + SPACING.md;

  return (
    <Screen
      extendsToBottom
      sheet={
        menuProject && <RowMenu project={menuProject} onClose={() => setMenuProjectId(null)} />
      }>
      <HomeHeader />
      <HomeList
        bottomInset={cameraButtonBottom + CAMERA_BUTTON_SIZE + SPACING.sm}
        onOpenMenu={setMenuProjectId}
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
  );
}

const styles = StyleSheet.create({
  // Centred, because the menus of the rows are at the trailing edge.
  cameraButton: { position: 'absolute', alignSelf: 'center', borderRadius: RADII.pill },
});
