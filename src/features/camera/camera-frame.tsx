import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';

import { computeCameraLayout } from './camera-layout';

interface CameraFrameProps {
  viewfinder: ReactNode;
  segmentStrip: ReactNode;
  /** The controls, from the top of the screen down to the clip strip. */
  children: ReactNode;
}

export function CameraFrame({
  viewfinder,
  segmentStrip,
  children,
}: CameraFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState({ width, height: height - insets.top - insets.bottom });
  const { preview, footerHeight } = computeCameraLayout(size);
  return (
    <View
      style={styles.container}
      // A covered screen reports an empty layout.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      <View style={{ width: preview.width, height: preview.top + preview.height + footerHeight }}>
        <View testID="viewfinder" style={[styles.preview, preview]}>
          {viewfinder}
        </View>
        {children}
        <View style={footerHeight > 0 ? [styles.footer, { height: footerHeight }] : styles.inset}>
          {segmentStrip}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  preview: { position: 'absolute', overflow: 'hidden', borderRadius: RADII.card },
  footer: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
  inset: { padding: SPACING.sm, paddingTop: 0 },
});
