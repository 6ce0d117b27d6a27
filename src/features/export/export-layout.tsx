import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PortraitFrame } from '@/components/portrait-frame';
import { SPACING } from '@/constants/theme';

/** The height of the finished state's controls, so that the picture keeps its size. */
const MIN_CONTROLS_HEIGHT = 168;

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

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm + SPACING.xs, padding: SPACING.md, paddingTop: 0 },
  controls: { minHeight: MIN_CONTROLS_HEIGHT, gap: SPACING.sm },
});
