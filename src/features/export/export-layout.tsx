import House from 'lucide-react-native/icons/house';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { PortraitFrame } from '@/components/portrait-frame';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

/** The height of the finished state's controls, so that the picture keeps its size. */
const MIN_CONTROLS_HEIGHT = 168;

interface ExportScaffoldProps {
  /** The project's name. */
  name: string | null;
  sheet?: ReactNode;
  onOpenHome(): void;
  children: ReactNode;
}

export function ExportScaffold({
  name,
  sheet,
  onOpenHome,
  children,
}: ExportScaffoldProps): ReactElement {
  const { closeScreen } = useScreenNavigation();
  return (
    <Screen sheet={sheet}>
      <ScreenHeader title={name ?? 'Export'} onBack={closeScreen}>
        <IconButton icon={House} label="Home" testID="home-button" onPress={onOpenHome} />
      </ScreenHeader>
      {children}
    </Screen>
  );
}

interface ExportLayoutProps {
  picture: ReactNode;
  /** The text and controls below the picture. */
  children: ReactNode;
}

export function ExportLayout({ picture, children }: ExportLayoutProps): ReactElement {
  return (
    <View style={styles.container}>
      <PortraitFrame>{picture}</PortraitFrame>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

/** A wide and a narrow control, in the same two columns in every state. */
export function ControlRow({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.wideColumn}>{children[0]}</View>
      <View style={styles.narrowColumn}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm + SPACING.xs, padding: SPACING.md, paddingTop: 0 },
  controls: { minHeight: MIN_CONTROLS_HEIGHT, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wideColumn: { flex: 7 },
  narrowColumn: { flex: 5 },
});
