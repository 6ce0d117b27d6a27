import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useEditorState } from './editor-store';
import { ToolButton, type ToolButtonProps } from './tool-button';

export const TOOL_ROW_HEIGHT = 64;

interface ToolRowProps {
  buttons: readonly ToolButtonProps[];
  minButtonWidth: number;
}

/** A scrolling row of buttons at the bottom of the Editor, which an open tool covers. */
export function ToolRow({ buttons, minButtonWidth }: ToolRowProps): ReactElement {
  const isCovered = useEditorState((state) => state.selectedToolId !== null);
  const [minWidth, setMinWidth] = useState(minButtonWidth);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      onLayout={({ nativeEvent: { layout } }) => {
        // Half a button at the edge shows that the row scrolls.
        const visibleCount = Math.floor(layout.width / minButtonWidth - 0.5) + 0.5;
        if (layout.width > 0) setMinWidth(layout.width / Math.min(visibleCount, buttons.length));
      }}>
      {buttons.map((button) => (
        <ToolButton
          key={button.label}
          {...button}
          disabled={isCovered || button.disabled}
          style={{ minWidth, paddingHorizontal: SPACING.xs }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
