import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { HistoryButtons } from '@/components/history-buttons';
import { HomeRedirect } from '@/components/home-redirect';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { TapGuard } from '@/components/tap-guard';
import type { Project } from '@/domain/records';
import { getDurationMs } from '@/domain/timeline';
import { useCoverRendering } from '@/features/projects/use-cover-rendering';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { usePreviewEdit, useProject } from '@/store/use-records';

import { EditorControls } from './editor-controls';
import { EditorLayout } from './editor-layout';
import { EditorPreview } from './editor-preview';
import { createEditorStore, EditorStoreContext, useEditorState } from './editor-store';
import { OverlayLayer } from './overlay-layer';
import { ToolPanels } from './tool-panels';
import { ToolTabs } from './tool-tabs';
import { useAudioPreparation } from './use-audio-preparation';
import { useEditorPreview } from './use-editor-preview';
import { useOverlayEditing } from './use-overlay-editing';
import { usePreviewPlayback } from './use-preview-playback';

function ProjectEditor({ project }: { project: Project }): ReactElement {
  const { overlays } = project.edit;
  const { openScreen, closeScreen } = useScreenNavigation();
  const insets = useSafeAreaInsets();
  const { selectedToolId, selectedOverlayId, clearSelection } = useEditorState((state) => state);
  const selectedOverlay = overlays.find(({ id }) => id === selectedOverlayId && !selectedToolId);
  const sheetInset = useSharedValue(0);
  const editing = useOverlayEditing(project.id, overlays);
  const playback = usePreviewPlayback(getDurationMs(project.edit));
  const preview = useEditorPreview(usePreviewEdit(project), selectedOverlay, playback);
  useAudioPreparation(project.edit, preview.isReady);
  useHardwareBack(selectedToolId || selectedOverlay ? clearSelection : closeScreen);
  // Another screen can remove the selected clip or overlay.
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));
  useCoverRendering(project, preview.isReady);

  return (
    <>
      <View
        aria-hidden={selectedToolId === 'text'}
        // A change of `aria-hidden` would otherwise reparent the engine's native view.
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom }]}>
        <ScreenHeader
          title="Edit"
          onBack={closeScreen}
          toolbar={<HistoryButtons projectId={project.id} />}>
          <Button
            label="Export"
            isCompact
            testID="export-button"
            onPress={() => openScreen('/export', { projectId: project.id })}
          />
        </ScreenHeader>
        <EditorLayout
          sheetInset={sheetInset}
          preview={
            <EditorPreview
              project={project}
              preview={preview}
              renderLayer={(frame) => (
                <OverlayLayer
                  overlays={overlays}
                  frame={frame}
                  editing={editing}
                  playback={playback}
                  preview={preview}
                />
              )}
            />
          }>
          <EditorControls
            project={project}
            selectedOverlay={selectedOverlay}
            editing={editing}
            playback={playback}
            canPlay={preview.isReady}
          />
        </EditorLayout>
        <ToolTabs />
        {/* The Text Composer's Done and Back lie over Export and Back. */}
        {selectedToolId !== 'text' && <TapGuard />}
      </View>
      <ToolPanels
        project={project}
        playback={playback}
        canPlay={preview.isReady}
        sheetInset={sheetInset}
      />
    </>
  );
}

export function EditorScreen(): ReactElement {
  const [editorStore] = useState(createEditorStore);
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  if (!project || project.edit.segments.length === 0) return <HomeRedirect />;
  return (
    <Screen isAlwaysDark extendsToBottom>
      <EditorStoreContext value={editorStore}>
        <ProjectEditor key={projectId} project={project} />
      </EditorStoreContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
