import { memo, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEditorState } from './editor-store';
import { ToolButton } from './tool-button';
import { TOOL_NAMES, TOOL_TABS } from './tools';

export const TOOL_TABS_HEIGHT = 64;
const PREFERRED_TAB_WIDTH = 60;

export const ToolTabs = memo(function ToolTabs(): ReactElement {
  const selectTool = useEditorState((state) => state.selectTool);
  const isCovered = useEditorState((state) => state.selectedToolId !== null);
  const [tabWidth, setTabWidth] = useState(PREFERRED_TAB_WIDTH);
  return (
    <ScrollView
      horizontal
      aria-hidden={isCovered}
      // A native ScrollView ignores `aria-hidden`.
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      onLayout={({ nativeEvent: { layout } }) => {
        // Half a tab at the edge shows that the row scrolls.
        const visibleCount = Math.floor(layout.width / PREFERRED_TAB_WIDTH - 0.5) + 0.5;
        if (layout.width > 0) setTabWidth(layout.width / Math.min(visibleCount, TOOL_TABS.length));
      }}>
      {TOOL_TABS.map(({ toolId, icon }) => (
        <ToolButton
          key={toolId}
          icon={icon}
          label={TOOL_NAMES[toolId]}
          testID={`tool-${toolId}`}
          disabled={isCovered}
          style={{ width: tabWidth }}
          onPress={() => selectTool(toolId)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  tabs: { height: TOOL_TABS_HEIGHT, flexGrow: 0, flexShrink: 0 },
});
