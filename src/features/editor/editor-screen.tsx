import { Redirect, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/theme';
import type { Composition } from '@/domain/records';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useComposition } from '@/store/use-records';

import { EditorLayout } from './editor-layout';
import { EditorPreview } from './editor-preview';
import { createEditorStore, EditorStoreContext } from './editor-store';
import { SelectionActions } from './selection-actions';
import { Timeline } from './timeline';
import { ToolPanels } from './tool-panels';
import { ToolTabs } from './tool-tabs';
import { TransportBar } from './transport-bar';
import { useAudioPreparation } from './use-audio-preparation';
import { usePreviewPlan } from './use-preview-plan';
import { usePreviewPlayback } from './use-preview-playback';

function ProjectEditor({ composition }: { composition: Composition }): ReactElement {
  const { openScreen, closeScreen } = useScreenNavigation();
  const insets = useSafeAreaInsets();
  const [editorStore] = useState(createEditorStore);
  const sheetInset = useSharedValue(0);
  const playback = usePreviewPlayback(composition.totalDurationMs);
  const preview = usePreviewPlan(composition, playback.playheadMs);
  const canPlay = preview.drawnComposition !== null && preview.error === null;
  useAudioPreparation(composition, canPlay);
  useHardwareBack(() => {
    const { selectedToolId, selectedOverlayId, clearSelection } = editorStore.getState();
    if (selectedToolId ?? selectedOverlayId) clearSelection();
    else closeScreen();
  });
  const params = { projectId: composition.id };

  return (
    <EditorStoreContext value={editorStore}>
      <View style={[styles.content, { paddingBottom: insets.bottom }]}>
        <ScreenHeader title="Edit" onBack={closeScreen}>
          <Button
            label="Export"
            isCompact
            testID="export-button"
            onPress={() => openScreen('/export', params)}
          />
        </ScreenHeader>
        <EditorLayout
          sheetInset={sheetInset}
          preview={<EditorPreview composition={composition} preview={preview} />}>
          <TransportBar
            playback={playback}
            durationMs={composition.totalDurationMs}
            canPlay={canPlay}>
            <SelectionActions composition={composition} playback={playback} />
          </TransportBar>
          <View style={styles.timelineRow}>
            <Timeline composition={composition} playback={playback} />
            <IconButton
              icon={Plus}
              label="Add Clip"
              variant="surface"
              testID="add-clip-button"
              onPress={() => openScreen('/camera', params)}
            />
          </View>
        </EditorLayout>
        <ToolTabs />
      </View>
      <ToolPanels
        composition={composition}
        playback={playback}
        canPlay={canPlay}
        sheetInset={sheetInset}
      />
    </EditorStoreContext>
  );
}

export function EditorScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const composition = useComposition(projectId);
  if (!composition || composition.segments.length === 0) return <Redirect href="/" />;
  return (
    <Screen isAlwaysDark extendsToBottom>
      <ProjectEditor key={projectId} composition={composition} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  timelineRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
});
