import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface EditorLayoutProps {
  /** Height in pt that the open sheet takes from the bottom. */
  sheetInset: SharedValue<number>;
  preview: ReactNode;
  /** The controls below the preview. */
  children: ReactNode;
}

/** Makes room for the sheet with transforms, so that the engine's view is never laid out again. */
export function EditorLayout({ sheetInset, preview, children }: EditorLayoutProps): ReactElement {
  const [previewHeight, setPreviewHeight] = useState(Infinity);
  const previewStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -sheetInset.get() / 2 },
      { scale: Math.max(0.1, 1 - sheetInset.get() / previewHeight) },
    ],
  }));
  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -sheetInset.get() }],
  }));
  return (
    <>
      <Animated.View
        style={[styles.preview, previewStyle]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) setPreviewHeight(layout.height);
        }}>
        {preview}
      </Animated.View>
      <Animated.View style={controlsStyle}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
