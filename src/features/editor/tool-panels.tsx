import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';
import { FadeOutSwitch } from '@/features/music/fade-out-switch';
import { MusicPanel } from '@/features/music/music-panel';
import { AnimatedPanel } from '@/features/overlays/animated-panel';
import { StickerPanel } from '@/features/overlays/sticker-panel';
import { TextComposer } from '@/features/overlays/text-composer';
import type { TimelineContext } from '@/features/timeline/use-segment-selection';
import { isMovingOverlay } from '@/pipeline/scene';
import { getProjectOrDefault } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

import { ClipsPanel } from './clips-panel';
import { type PanelId, useEditorState, useEditorStore } from './editor-store';
import { EffectPanel } from './effect-panel';
import { LayersPanel } from './layers-panel';
import { isShownAtPlayhead } from './overlay-geometry';
import { SegmentPanel } from './segment-panel';
import { ToolSheet } from './tool-sheet';
import { TOOL_NAMES } from './tools';
import type { ToolSheetState } from './use-tool-sheet';

interface ToolPanelsProps extends TimelineContext {
  canPlay: boolean;
  sheet: ToolSheetState;
}

/** The selected tool: a panel in the bottom sheet, or the Text Composer over the whole screen. */
export function ToolPanels({ canPlay, sheet, ...context }: ToolPanelsProps): ReactElement {
  const { project, playback } = context;
  const { panelId, ...sheetProps } = sheet;
  const store = useRecordStore();
  const editorStore = useEditorStore();
  const { selectedToolId, selectedOverlayId, selectOverlay, closeTool } = useEditorState(
    (state) => state,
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
    // An import can end after the user has moved on to another tool.
    if (!overlay || editorStore.getState().selectedToolId !== selectedToolId) return;
    selectOverlay(overlayId);
    playback.setPlaying(canPlay && isNew && isMovingOverlay(overlay));
    if (!isShownAtPlayhead(overlay, playback.playheadMs.get(), playback.durationMs)) {
      playback.seekToTime(overlay.startMs);
    }
  }

  const pickerProps = { project, onAdded: (id: string) => revealOverlay(id, { isNew: true }) };

  function renderPanel(toolId: PanelId): ReactElement {
    switch (toolId) {
      case 'clips':
        return <ClipsPanel {...context} canAnalyze={canPlay} />;
      case 'speed':
      case 'volume':
      case 'fit':
        return <SegmentPanel {...context} toolId={toolId} />;
      case 'music':
        return <MusicPanel project={project} />;
      case 'stickers':
        return <StickerPanel {...pickerProps} />;
      case 'animated':
        return <AnimatedPanel {...pickerProps} />;
      case 'layers':
        return <LayersPanel overlays={project.edit.overlays} onSelect={revealOverlay} />;
      default:
        return (
          <EffectPanel
            key={toolId}
            toolId={toolId}
            project={project}
            isPreviewLoaded={canPlay}
            onApplied={toolId === 'motion' ? () => playback.setPlaying(canPlay) : undefined}
          />
        );
    }
  }

  return (
    <>
      {panelId && (
        <ToolSheet
          {...sheetProps}
          title={
            <>
              <AppText role="heading" isBold maxFontSizeMultiplier={1.3} style={styles.title}>
                {TOOL_NAMES[panelId]}
              </AppText>
              {panelId === 'music' && <FadeOutSwitch project={project} />}
            </>
          }
          onDismiss={closeTool}>
          {renderPanel(panelId)}
        </ToolSheet>
      )}
      {selectedToolId === 'text' && (
        <TextComposer
          project={project}
          overlayId={selectedOverlayId}
          playheadMs={playback.playheadMs}
          onClose={selectOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: SPACING.sm },
});
