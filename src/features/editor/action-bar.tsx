import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { DARK_PALETTE, SPACING } from '@/constants/theme';

import { useEditorState } from './editor-store';
import { ToolButton, type ToolButtonProps } from './tool-button';
import { ToolRow } from './tool-row';

const MIN_ACTION_WIDTH = 54;

interface ActionBarProps {
  /** Read by screen readers. */
  label: string;
  actions: readonly ToolButtonProps[];
  /** The last action, which stays in view while the others scroll. */
  pinnedAction: ToolButtonProps;
}

/** The actions of the selection, in place of the tool tabs. */
export function ActionBar({ label, actions, pinnedAction }: ActionBarProps): ReactElement {
  const clearSelection = useEditorState((state) => state.clearSelection);
  const isCovered = useEditorState((state) => state.selectedToolId !== null);
  return (
    <View role="toolbar" aria-label={label} style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label="Deselect"
        variant="surface"
        size={36}
        testID="deselect-button"
        disabled={isCovered}
        onPress={clearSelection}
      />
      <ToolRow buttons={actions} minButtonWidth={MIN_ACTION_WIDTH} />
      <View style={styles.divider} />
      <ToolButton {...pinnedAction} disabled={isCovered} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', paddingLeft: SPACING.sm, paddingRight: SPACING.xxs },
  divider: {
    width: StyleSheet.hairlineWidth,
    marginVertical: SPACING.sm + SPACING.xs,
    backgroundColor: DARK_PALETTE.hairline,
  },
});
