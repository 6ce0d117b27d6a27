import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

interface RotatedViewProps {
  /** Clockwise, in degrees: a multiple of 90. */
  rotation: number;
  children: ReactNode;
}

function getTransformStyle(rotation: number): ViewStyle {
  return { transform: [{ rotate: `${rotation}deg` }] };
}

function TransposedView({ rotation, children }: RotatedViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.height, height: layout.width })
      }>
      <View style={[size, getTransformStyle(rotation)]}>{children}</View>
    </View>
  );
}

/** Rotates absolutely positioned `children` so that they fill the parent. */
export function RotatedView({ rotation, children }: RotatedViewProps): ReactNode {
  if (rotation === 0) return children;
  if (rotation !== 180) return <TransposedView rotation={rotation}>{children}</TransposedView>;
  return <View style={[styles.container, getTransformStyle(rotation)]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
