import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { MusicPanel } from '@/features/music/music-panel';
import { AnimatedPanel } from '@/features/overlays/animated-panel';
import { StickerPanel } from '@/features/overlays/sticker-panel';
import { TextComposer } from '@/features/overlays/text-composer';
import { getProjectOrDefault } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

import { type PanelId, useEditorState } from './editor-store';
import { EffectPanel } from './effect-panel';
import { LayersPanel } from './layers-panel';
import { isShownAtPlayhead } from './overlay-geometry';
import { SegmentPanel, SegmentStepper } from './segment-panel';
import { SHEET_HEADER_HEIGHT, ToolSheet } from './tool-sheet';
import { TOOL_TABS_HEIGHT } from './tool-tabs';
import { TOOL_NAMES } from './tools';
import { dependsOnTime } from './use-editor-preview';
import type { PreviewPlayback } from './use-preview-playback';

function getContentHeight(panelId: PanelId, windowHeight: number): number {
  switch (panelId) {
    case 'clip':
      return 60;
    case 'music':
      return 200;
    case 'stickers':
      return Math.max(240, Math.round(windowHeight / 3));
    default:
      return 132;
  }
}

interface ToolPanelsProps {
  project: Project;
  playback: PreviewPlayback;
  canPlay: boolean;
  /** Receives the height in pt that the sheet needs above the tool tabs. */
  sheetInset: SharedValue<number>;
}

/** The selected tool: a panel in the bottom sheet, or the Text Composer over the whole screen. */
export function ToolPanels({
  project,
  playback,
  canPlay,
  sheetInset,
}: ToolPanelsProps): ReactElement {
  const store = useRecordStore();
  const isFocused = useIsFocused();
  const { height: windowHeight } = useWindowDimensions();
  const { selectedToolId, selectedSegmentId, selectedOverlayId, selectOverlay, clearSelection } =
    useEditorState((state) => state);
  const isOpen = selectedToolId !== null && selectedToolId !== 'text';
  // The last selection stays on the sheet while it slides out.
  const [panel, setPanel] = useState<{ id: PanelId; segmentId: string | null } | null>(null);
  if (isOpen && (panel?.id !== selectedToolId || panel.segmentId !== selectedSegmentId)) {
    setPanel({ id: selectedToolId, segmentId: selectedSegmentId });
  }
  // A covered screen may not run the closing animation.
  if (!isFocused && !isOpen && panel) setPanel(null);

  const contentHeight = panel ? getContentHeight(panel.id, windowHeight) : 0;
  const openInset = panel ? SHEET_HEADER_HEIGHT + contentHeight + SPACING.xs - TOOL_TABS_HEIGHT : 0;
  const animatedIndex = useSharedValue(-1);
  useAnimatedReaction(
    () => (1 + animatedIndex.get()) * openInset,
    (inset) => sheetInset.set(inset),
  );

  // The preview plays while the mixer is open. Picking a music file pauses the preview, so a new file resumes it.
  const setPlaying = useEffectEvent(playback.setPlaying);
  useEffect(() => {
    if (selectedToolId === 'music' && canPlay) setPlaying(true);
    if (selectedToolId === 'text') setPlaying(false);
  }, [canPlay, project.edit.audio.musicUri, selectedToolId]);

  function revealOverlay(overlayId: string, { isNew = false } = {}): void {
    // `project` lacks an overlay that was added in the same event.
    const overlay = getProjectOrDefault(store, project.id).edit.overlays.find(
      ({ id }) => id === overlayId,
    );
    if (!overlay) return;
    selectOverlay(overlayId);
    playback.setPlaying(canPlay && isNew && dependsOnTime(overlay));
    if (!isShownAtPlayhead(overlay, playback.playheadMs.get(), playback.durationMs)) {
      playback.seekToTime(overlay.startMs);
    }
  }

  const { segments, overlays } = project.edit;
  const segmentIndex = segments.findIndex(({ id }) => id === panel?.segmentId);
  const segmentProps = {
    projectId: project.id,
    segments,
    index: Math.max(0, segmentIndex),
    playback,
  };
  const pickerProps = { project, onAdded: (id: string) => revealOverlay(id, { isNew: true }) };

  function renderPanel(panelId: PanelId): ReactElement {
    switch (panelId) {
      case 'clip':
        return <SegmentPanel {...segmentProps} />;
      case 'music':
        return <MusicPanel project={project} />;
      case 'stickers':
        return <StickerPanel {...pickerProps} />;
      case 'animated':
        return <AnimatedPanel {...pickerProps} />;
      case 'layers':
        return <LayersPanel overlays={overlays} onSelect={revealOverlay} />;
      default:
        return (
          <EffectPanel
            key={panelId}
            toolId={panelId}
            project={project}
            isPreviewLoaded={canPlay}
            onApplied={panelId === 'motion' ? () => playback.setPlaying(canPlay) : undefined}
          />
        );
    }
  }

  return (
    <>
      {panel && (
        <ToolSheet
          isOpen={isOpen}
          title={
            panel.id === 'clip' ? (
              <SegmentStepper {...segmentProps} />
            ) : (
              <AppText role="heading" isBold maxFontSizeMultiplier={1.3} style={styles.title}>
                {TOOL_NAMES[panel.id]}
              </AppText>
            )
          }
          contentHeight={contentHeight}
          animatedIndex={animatedIndex}
          onDismiss={clearSelection}
          onClosed={() => setPanel(null)}>
          {renderPanel(panel.id)}
        </ToolSheet>
      )}
      {selectedToolId === 'text' && (
        <TextComposer project={project} overlayId={selectedOverlayId} onClose={selectOverlay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: SPACING.sm },
});
