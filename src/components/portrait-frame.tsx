import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { DARK_PALETTE, RADII, VIDEO_ASPECT_RATIO } from '@/constants/theme';

/** In pt. */
export interface FrameSize {
  width: number;
  height: number;
}

interface PortraitFrameProps {
  /** Applied to the outer view, which must have no padding. */
  style?: StyleProp<ViewStyle>;
  /** A function receives the size of the box. */
  children: ReactNode | ((size: FrameSize) => ReactNode);
}

/** The largest 9:16 box that fits the available space. */
export function PortraitFrame({ style, children }: PortraitFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const size = useMemo(() => ({ width, height: width / VIDEO_ASPECT_RATIO }), [width]);
  return (
    <View
      style={[styles.container, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen reports an empty layout.
        if (layout.width > 0) setWidth(Math.min(layout.width, layout.height * VIDEO_ASPECT_RATIO));
      }}>
      <View style={[styles.frame, size]}>
        {typeof children === 'function' ? children(size) : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: DARK_PALETTE.black,
  },
});
