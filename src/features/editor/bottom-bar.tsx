import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TapGuard } from '@/components/tap-guard';
import type { Overlay } from '@/domain/edit';
import type { TimelineContext } from '@/features/timeline/use-segment-selection';

import { useEditorState } from './editor-store';
import { OverlayActions } from './overlay-actions';
import { SegmentActions } from './segment-actions';
import { TOOL_ROW_HEIGHT, ToolRow } from './tool-row';
import { TOOL_NAMES, TOOL_TABS } from './tools';

const MIN_TAB_WIDTH = 64;

const ToolTabs = memo(function ToolTabs(): ReactElement {
  const selectTool = useEditorState((state) => state.selectTool);
  const tabs = TOOL_TABS.map(({ toolId, icon }) => ({
    icon,
    label: TOOL_NAMES[toolId],
    testID: `tool-${toolId}`,
    onPress: () => selectTool(toolId),
  }));
  return <ToolRow buttons={tabs} minButtonWidth={MIN_TAB_WIDTH} />;
});

/** The tool tabs, or the actions of the selection. */
export const BottomBar = memo(function BottomBar({
  selectedOverlay,
  ...context
}: TimelineContext & { selectedOverlay: Overlay | undefined }): ReactElement {
  const isCovered = useEditorState((state) => state.selectedToolId !== null);
  const hasSegment = useEditorState((state) => state.selectedSegmentId !== null);
  const content = hasSegment ? 'segment' : selectedOverlay ? 'overlay' : 'tabs';
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.bar}>
      {content === 'tabs' && <ToolTabs />}
      {content === 'segment' && <SegmentActions {...context} />}
      {selectedOverlay && <OverlayActions {...context} overlay={selectedOverlay} />}
      <TapGuard key={selectedOverlay?.id ?? content} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: TOOL_ROW_HEIGHT },
});
