import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';
import type { Composition } from '@/domain/records';
import { MusicPanel } from '@/features/music/music-panel';

import { ClipPanel, ClipStepper } from './clip-panel';
import { type PanelId, useEditorState } from './editor-store';
import { EffectPanel } from './effect-panel';
import { SHEET_HEADER_HEIGHT, ToolSheet } from './tool-sheet';
import { TOOL_TABS_HEIGHT } from './tool-tabs';
import { TOOL_NAMES } from './tools';
import type { PreviewPlayback } from './use-preview-playback';

const OPTION_ROW_HEIGHT = 132;
const CONTENT_HEIGHTS: Partial<Record<PanelId, number>> = { clip: 60, music: 200, stickers: 220 };

interface ToolPanelsProps {
  composition: Composition;
  playback: PreviewPlayback;
  canPlay: boolean;
  /** Receives the height in pt that the sheet needs above the tool tabs. */
  sheetInset: SharedValue<number>;
}

/** The bottom sheet, with the panel of the selected tool. */
export function ToolPanels({
  composition,
  playback,
  canPlay,
  sheetInset,
}: ToolPanelsProps): ReactElement | null {
  const editorState = useEditorState((state) => state);
  const { selectedToolId, clearSelection } = editorState;
  const isOpen = selectedToolId !== null && selectedToolId !== 'text';
  // The last selection stays on the sheet while it slides out.
  const [displayedState, setDisplayedState] = useState(isOpen ? editorState : null);
  if (isOpen && displayedState !== editorState) setDisplayedState(editorState);
  const panelId = (displayedState?.selectedToolId ?? null) as PanelId | null;

  const contentHeight = (panelId && CONTENT_HEIGHTS[panelId]) ?? OPTION_ROW_HEIGHT;
  const openInset = panelId
    ? SHEET_HEADER_HEIGHT + contentHeight + SPACING.xs - TOOL_TABS_HEIGHT
    : 0;
  const animatedIndex = useSharedValue(-1);
  useAnimatedReaction(
    () => (1 + animatedIndex.get()) * openInset,
    (inset) => sheetInset.set(inset),
  );

  const startPlayback = (): void => playback.setPlaying(canPlay);
  // The mixer is set by ear, and the system's file picker pauses the preview.
  const startMixerPlayback = useEffectEvent(startPlayback);
  useEffect(() => {
    if (selectedToolId === 'music' && canPlay) startMixerPlayback();
  }, [canPlay, composition.musicUri, selectedToolId]);

  if (panelId === null) return null;

  const { segments } = composition;
  const segmentIndex = segments.findIndex(({ id }) => id === displayedState?.selectedSegmentId);
  const clipProps = { segments, index: Math.max(0, segmentIndex), playback };

  function renderPanel(id: PanelId): ReactElement | null {
    switch (id) {
      case 'clip':
        return <ClipPanel {...clipProps} />;
      case 'music':
        return <MusicPanel composition={composition} />;
      case 'layers':
      case 'stickers':
      case 'animated':
        return null;
      default:
        return (
          <EffectPanel
            key={id}
            toolId={id}
            composition={composition}
            isPreviewLoaded={canPlay}
            onApplied={id === 'motion' ? startPlayback : undefined}
          />
        );
    }
  }

  return (
    <ToolSheet
      isOpen={isOpen}
      title={
        panelId === 'clip' ? (
          <ClipStepper {...clipProps} />
        ) : (
          <AppText role="heading" isBold maxFontSizeMultiplier={1.3} style={styles.title}>
            {TOOL_NAMES[panelId]}
          </AppText>
        )
      }
      contentHeight={contentHeight}
      animatedIndex={animatedIndex}
      onDismiss={clearSelection}
      onClosed={() => setDisplayedState(null)}>
      {renderPanel(panelId)}
    </ToolSheet>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: SPACING.sm },
});
