import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { HistoryButtons } from '@/components/history-buttons';
import { MessageState } from '@/components/message-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { useProject } from '@/store/use-records';

import { FrameStepper } from './frame-stepper';
import { ImportProgress } from './import-progress';
import { RefusalList } from './refusal-list';
import { RunningTotal } from './running-total';
import { SegmentList } from './segment-list';
import { SegmentPreview } from './segment-preview';
import { useSegmentSelection } from './use-segment-selection';
import { useVideoImport } from './use-video-import';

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
  const selection = useSegmentSelection(
    projectId,
    useProject(projectId)?.edit.segments ?? [],
    params.segmentId ?? null,
  );
  const { segments, selectedSegment, previewMode, actions } = selection;
  const { state, startImport, dismissRefusals } = useVideoImport(projectId, opensPicker);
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
      <ScreenHeader
        title={opensPicker ? 'Import' : 'Clips'}
        onBack={closeScreen}
        toolbar={<HistoryButtons projectId={projectId} />}>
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
              mode={previewMode}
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
          <SegmentList projectId={projectId} selection={selection} />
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
