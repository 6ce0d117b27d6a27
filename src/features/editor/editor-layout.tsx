import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { TOOL_ROW_HEIGHT } from './tool-row';
import { SHEET_HEADER_HEIGHT } from './tool-sheet';
import { MIN_PREVIEW_HEIGHT, type ToolSheetState } from './use-tool-sheet';

interface EditorLayoutProps {
  sheet: ToolSheetState;
  preview: ReactNode;
  transport: ReactNode;
  timeline: ReactNode;
  timelineHeight: number;
}

/**
 * Makes room for the sheet with transforms, so that the engine's view is not laid out again. A
 * sheet that would leave too little of the preview takes the timeline's place.
 */
export function EditorLayout({
  sheet: { panelId, contentHeight, animatedIndex },
  preview,
  transport,
  timeline,
  timelineHeight,
}: EditorLayoutProps): ReactElement {
  const [previewHeight, setPreviewHeight] = useState(Infinity);
  const sheetInset = panelId ? SHEET_HEADER_HEIGHT + contentHeight - TOOL_ROW_HEIGHT : 0;
  const coversTimeline = panelId !== null && previewHeight - sheetInset < MIN_PREVIEW_HEIGHT;
  const openOffset = coversTimeline ? Math.max(0, sheetInset - timelineHeight) : sheetInset;
  const offset = useDerivedValue(() => (1 + animatedIndex.get()) * openOffset);
  const previewStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -offset.get() / 2 },
      { scale: Math.max(0.1, 1 - offset.get() / previewHeight) },
    ],
  }));
  const controlsStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -offset.get() }] }));
  const timelineStyle = useAnimatedStyle(() => ({
    opacity: coversTimeline ? -animatedIndex.get() : 1,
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
      <Animated.View style={controlsStyle}>
        {transport}
        <Animated.View
          aria-hidden={coversTimeline}
          style={[{ pointerEvents: coversTimeline ? 'none' : 'auto' }, timelineStyle]}>
          {timeline}
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
