import { useFocusEffect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeRedirect } from '@/components/home-redirect';
import { Screen } from '@/components/screen';
import { TapGuard } from '@/components/tap-guard';
import type { Project } from '@/domain/records';
import { getDurationMs } from '@/domain/timeline';
import { useCoverRendering } from '@/features/projects/use-cover-rendering';
import { Timeline } from '@/features/timeline/timeline';
import { layOutLanes } from '@/features/timeline/timeline-metrics';
import { useViewport } from '@/features/timeline/use-viewport';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { usePreviewEdit, useProject } from '@/store/use-records';

import { BottomBar } from './bottom-bar';
import { CropLayer } from './crop-layer';
import { EditorHeader } from './editor-header';
import { EditorLayout } from './editor-layout';
import { EditorPreview } from './editor-preview';
import {
  createEditorStore,
  EditorStoreContext,
  useEditorState,
  useEditorStore,
} from './editor-store';
import { EmptyEditor } from './empty-editor';
import { OverlayLayer } from './overlay-layer';
import { ToolPanels } from './tool-panels';
import { TransportRow } from './transport-row';
import { useEditorPreview } from './use-editor-preview';
import { useExportPreparation } from './use-export-preparation';
import { useOverlayEditing } from './use-overlay-editing';
import { usePreviewPlayback } from './use-preview-playback';
import { useToolSheet } from './use-tool-sheet';

function ProjectEditor({ project }: { project: Project }): ReactElement {
  const { overlays } = project.edit;
  const { closeScreen } = useScreenNavigation();
  const insets = useSafeAreaInsets();
  const editorStore = useEditorStore();
  const selectedToolId = useEditorState((state) => state.selectedToolId);
  const selectedOverlayId = useEditorState((state) => state.selectedOverlayId);
  const selectedOverlay = overlays.find(({ id }) => id === selectedOverlayId && !selectedToolId);
  const sheet = useToolSheet(selectedToolId);
  const editing = useOverlayEditing(project.id, overlays);
  const playback = usePreviewPlayback(getDurationMs(project.edit));
  const previewEdit = usePreviewEdit(project);
  const preview = useEditorPreview(previewEdit, selectedOverlay, playback);
  const postponePreparation = useExportPreparation(previewEdit, preview.isReady, playback);
  useCoverRendering(project, preview.isReady);
  const viewport = useViewport(project.edit, playback.playheadMs);
  const context = { project, playback, viewport };
  useHardwareBack(() => {
    const { selectedSegmentId, closeTool, clearSelection } = editorStore.getState();
    if (selectedToolId) closeTool();
    else if (selectedOverlay || selectedSegmentId) clearSelection();
    else closeScreen();
  });
  const isOverlayGone = selectedOverlayId !== null && selectedToolId === null && !selectedOverlay;
  useEffect(() => {
    if (isOverlayGone) editorStore.getState().clearSelection();
  }, [editorStore, isOverlayGone]);

  // Another screen can remove the selected segment or overlay.
  useFocusEffect(useCallback(() => editorStore.getState().clearSelection, [editorStore]));

  return (
    <View
      style={styles.content}
      onStartShouldSetResponderCapture={() => {
        viewport.stopFling();
        postponePreparation();
        return false;
      }}>
      <View
        aria-hidden={selectedToolId === 'text'}
        // A change of `aria-hidden` would otherwise reparent the engine's native view.
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom }]}>
        <EditorHeader projectId={project.id} canExport />
        <EditorLayout
          sheet={sheet}
          timelineHeight={layOutLanes(project.edit).totalHeight}
          preview={
            <EditorPreview
              project={project}
              preview={preview}
              renderLayer={(frame) => (
                <>
                  <OverlayLayer
                    overlays={overlays}
                    frame={frame}
                    editing={editing}
                    playback={playback}
                    preview={preview}
                  />
                  {selectedToolId === 'fit' && <CropLayer project={project} frame={frame} />}
                </>
              )}
            />
          }
          transport={
            <TransportRow
              {...context}
              selectedOverlay={selectedOverlay}
              canPlay={preview.isReady}
            />
          }
          timeline={
            <Timeline
              {...context}
              selectedOverlay={selectedOverlay}
              editing={editing}
              canLoad={preview.isReady}
            />
          }
        />
        <BottomBar {...context} selectedOverlay={selectedOverlay} />
      </View>
      <ToolPanels {...context} canPlay={preview.isReady} sheet={sheet} />
      <TapGuard key={selectedToolId} />
    </View>
  );
}

export function EditorScreen(): ReactElement {
  const [editorStore] = useState(createEditorStore);
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  const isFocused = useIsFocused();
  const hasSegments = project !== undefined && project.edit.segments.length > 0;
  // A video that loses its last segment on this screen stays open, for Undo and Redo.
  const [staysOpen, setStaysOpen] = useState(hasSegments);
  if (staysOpen !== hasSegments && (hasSegments || !isFocused)) setStaysOpen(hasSegments);
  if (!staysOpen) return <HomeRedirect />;
  return (
    <Screen isAlwaysDark extendsToBottom>
      <EditorStoreContext value={editorStore}>
        {hasSegments ? (
          <ProjectEditor key={projectId} project={project} />
        ) : (
          <EmptyEditor projectId={projectId} />
        )}
      </EditorStoreContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
