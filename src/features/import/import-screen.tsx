import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { MessageState } from '@/components/message-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/records';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { useComposition, useRecordStore } from '@/store/use-records';

import { FrameStepper } from './frame-stepper';
import { ImportProgress } from './import-progress';
import { RefusalList } from './refusal-list';
import { RunningTotal } from './running-total';
import { removeSegment } from './segment-edits';
import { SegmentList } from './segment-list';
import { SegmentPreview } from './segment-preview';
import { useSegmentSelection } from './use-segment-selection';
import { useVideoImport } from './use-video-import';

const REMOVAL_MESSAGES: Record<Segment['sourceType'], string> = {
  camera: 'This recording will be deleted for good.',
  import: 'The original video in your library is not affected.',
};

/**
 * Adds, trims, reorders and removes the clips of the project `projectId`, or of a new one without
 * that parameter. With `pick=1` the picker opens at once, and cancelling it closes the screen.
 * `segmentId` is the clip to select first.
 */
export function ImportScreen(): ReactElement {
  const params = useLocalSearchParams<{ projectId?: string; segmentId?: string; pick?: string }>();
  const { createId } = useServices();
  const [projectId] = useState(() => params.projectId ?? createId());
  const [opensPicker] = useState(params.pick === '1');
  const palette = usePalette();
  const router = useRouter();
  const { closeScreen, continueToScreen } = useScreenNavigation();
  const store = useRecordStore();
  const selection = useSegmentSelection(
    useComposition(projectId)?.segments ?? [],
    params.segmentId ?? null,
  );
  const { segments, selectedSegment, previewMode, actions } = selection;
  const { state, startImport, dismissRefusals } = useVideoImport(projectId, opensPicker);
  const [segmentToRemove, setSegmentToRemove] = useState<Segment | null>(null);
  const isBusy = state.phase !== 'idle';
  const isEmpty = !isBusy && segments.length === 0;

  async function addVideos(onCancel?: () => void): Promise<void> {
    const result = await startImport();
    if (!result) return;
    const lastSegment = result.addedSegments.at(-1);
    if (!lastSegment && result.refusals.length === 0) return onCancel?.();
    if (lastSegment) actions.selectSegment(lastSegment.id);
    // A restored route then shows this project and does not open the picker again.
    router.setParams({ projectId, pick: undefined });
  }

  const openInitialPicker = useEffectEvent(() => void addVideos(closeScreen));
  useEffect(() => {
    if (opensPicker) openInitialPicker();
  }, [opensPicker]);

  return (
    <Screen>
      {/* The back swipe on iOS would take over a drag of a trim handle. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader title={opensPicker ? 'Import' : 'Clips'} onBack={closeScreen}>
        {!isEmpty && (
          <Button
            label="Add"
            aria-label="Add videos"
            icon={Plus}
            variant="secondary"
            isCompact
            testID="add-videos-button"
            disabled={isBusy}
            style={styles.addButton}
            onPress={() => void addVideos()}
          />
        )}
      </ScreenHeader>
      {!isEmpty && (
        <View style={[styles.preview, { borderColor: palette.hairline }]}>
          {isBusy && <ImportProgress state={state} />}
          {!isBusy && selectedSegment && (
            <SegmentPreview
              key={selectedSegment.id}
              segment={selectedSegment}
              mode={segmentToRemove ? 'paused' : previewMode}
              onModeChange={(mode) => actions.selectSegment(selectedSegment.id, mode)}
            />
          )}
        </View>
      )}
      {selectedSegment && (
        <View key={selectedSegment.id} style={styles.steppers}>
          <FrameStepper segment={selectedSegment} edge="trimStartMs" actions={actions} />
          <FrameStepper segment={selectedSegment} edge="trimEndMs" actions={actions} />
        </View>
      )}
      {!isBusy && state.refusals.length > 0 && (
        <RefusalList refusals={state.refusals} onDismiss={dismissRefusals} />
      )}
      {isEmpty ? (
        <MessageState
          icon={Film}
          title="No clips yet"
          message="Choose videos from your library, then trim them and put them in order.">
          <Button
            label="Choose Videos"
            icon={Plus}
            testID="add-videos-button"
            onPress={() => void addVideos()}
          />
        </MessageState>
      ) : (
        <>
          <SegmentList selection={selection} onRemove={setSegmentToRemove} />
          <View style={[styles.footer, { borderColor: palette.hairline }]}>
            <RunningTotal segments={segments} />
            <Button
              label="Next"
              testID="next-button"
              disabled={isBusy}
              style={styles.nextButton}
              onPress={() => continueToScreen('/editor', { projectId })}
            />
          </View>
        </>
      )}
      {segmentToRemove && (
        <ConfirmDialog
          title={`Remove clip ${segmentToRemove.order + 1}?`}
          message={REMOVAL_MESSAGES[segmentToRemove.sourceType]}
          confirmLabel="Remove"
          onConfirm={() => void removeSegment(store, segmentToRemove)}
          onDismiss={() => setSegmentToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { marginRight: SPACING.sm },
  preview: {
    height: '28%',
    justifyContent: 'center',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
    backgroundColor: DARK_PALETTE.black,
  },
  steppers: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  nextButton: { minWidth: 112 },
});
