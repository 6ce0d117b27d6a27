import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { HistoryButtons } from '@/components/history-buttons';
import { MessageState } from '@/components/message-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import type { TrimEdge } from '@/domain/edit';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { useProject, useRecordStore } from '@/store/use-records';

import { ImportErrorList } from './import-error-list';
import { ImportFooter } from './import-footer';
import { ImportProgress } from './import-progress';
import { isPending } from './segment-edits';
import { SegmentList } from './segment-list';
import { SegmentPreview } from './segment-preview';
import { TimeDialog } from './time-dialog';
import { useSegmentSelection } from './use-segment-selection';
import { useVideoImport } from './use-video-import';

const MIN_PREVIEW_HEIGHT = 240;

/**
 * Adds, trims, reorders and removes the segments of the project `projectId`, or of a new one without
 * that parameter. With `pick=1` the picker opens at once, and cancelling it closes the screen.
 * `segmentId` is the segment to select first.
 */
export function ImportScreen(): ReactElement {
  const params = useLocalSearchParams<{ projectId?: string; segmentId?: string; pick?: string }>();
  const { createId } = useServices();
  const store = useRecordStore();
  const [projectId] = useState(() => params.projectId ?? createId());
  const [opensPicker] = useState(params.pick === '1');
  const [typedEdge, setTypedEdge] = useState<TrimEdge | null>(null);
  const router = useRouter();
  const { closeScreen } = useScreenNavigation();
  const thumbnails = useProject(projectId)?.thumbnails ?? {};
  const selection = useSegmentSelection(projectId, params.segmentId);
  const { pendingSegments, selectedSegment, actions } = selection;
  const { state, question, startImport, dismissErrors } = useVideoImport(projectId, opensPicker);
  const isBusy = state.phase !== 'idle';
  const isEmpty = !isBusy && !selectedSegment;

  async function addVideos(onCancel?: () => void): Promise<void> {
    const result = await startImport();
    if (!result) return;
    const addedIds = result.addedSegments.map(({ id }) => id);
    if (addedIds.length === 0 && result.importErrors.length === 0) return onCancel?.();
    // The last one in the timeline is the one that the limit may have shortened.
    const selectedId =
      addedIds.filter((id) => !isPending(store, projectId, id)).at(-1) ?? addedIds.at(0);
    if (selectedId) actions.selectSegment(selectedId);
    // A restored route then shows this project and does not open the picker again.
    router.setParams({ projectId, pick: undefined });
  }

  const handleOpen = useEffectEvent(() => {
    // The Editor or the Camera may have made room.
    if (pendingSegments.length > 0)
      dispatchCommand(store, projectId, { type: 'joinPendingSegments' });
    if (opensPicker) void addVideos(closeScreen);
  });
  useEffect(() => handleOpen(), []);

  return (
    <Screen isAlwaysDark>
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
            onPress={() => void addVideos()}
          />
        )}
      </ScreenHeader>
      {!isEmpty && (
        <View testID="import-preview" style={styles.preview}>
          {isBusy && <ImportProgress state={state} />}
          {!isBusy && selectedSegment && (
            <SegmentPreview
              key={selectedSegment.id}
              segment={selectedSegment}
              selection={selection}
            />
          )}
        </View>
      )}
      {!isBusy && state.importErrors.length > 0 && (
        <ImportErrorList messages={state.importErrors} onDismiss={dismissErrors} />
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
          <SegmentList selection={selection} thumbnails={thumbnails} onTypeTime={setTypedEdge} />
          <ImportFooter projectId={projectId} selection={selection} isBusy={isBusy} />
        </>
      )}
      {typedEdge && selectedSegment && (
        <TimeDialog
          segment={selectedSegment}
          edge={typedEdge}
          actions={actions}
          onClose={() => setTypedEdge(null)}
        />
      )}
      {question && (
        <Dialog
          title={question.title}
          message={question.message}
          dismissLabel="Skip"
          onDismiss={() => question.submitAnswer(false)}>
          <Button
            label={question.confirmLabel}
            testID="confirm-button"
            onPress={() => question.submitAnswer(true)}
          />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: '37%',
    minHeight: MIN_PREVIEW_HEIGHT,
    justifyContent: 'center',
    margin: SPACING.sm,
    marginTop: 0,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: DARK_PALETTE.sheet,
  },
});
