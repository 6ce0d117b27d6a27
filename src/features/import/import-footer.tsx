import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { executeCommand } from '@/store/edit-actions';
import { getProjectOrDefault } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

import { createOmissionQuestion } from './import-messages';
import { RunningTotal } from './running-total';
import type { SegmentSelection } from './use-segment-selection';

interface ImportFooterProps {
  projectId: string;
  selection: SegmentSelection;
  isBusy: boolean;
}

/** The running total and Next, which asks before it discards pending segments. */
export function ImportFooter({
  projectId,
  selection: { segments, pendingSegments, actions },
  isBusy,
}: ImportFooterProps): ReactElement {
  const store = useRecordStore();
  const { continueToScreen } = useScreenNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openEditor = (): void => continueToScreen('/editor', { projectId });

  async function handleNext(): Promise<void> {
    await actions.waitForTrims();
    if (getProjectOrDefault(store, projectId).edit.pendingSegments.length > 0)
      setIsConfirming(true);
    else openEditor();
  }

  return (
    <View style={styles.footer}>
      <RunningTotal segments={segments} pendingCount={pendingSegments.length} />
      <Button
        label="Next"
        testID="next-button"
        disabled={isBusy || segments.length === 0}
        style={styles.nextButton}
        onPress={() => void handleNext()}
      />
      {isConfirming && (
        <ConfirmDialog
          {...createOmissionQuestion(pendingSegments)}
          onDismiss={() => setIsConfirming(false)}
          onConfirm={() => {
            executeCommand(store, projectId, { type: 'clearPendingSegments' });
            openEditor();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: DARK_PALETTE.hairline,
  },
  nextButton: { minWidth: 92 },
});
