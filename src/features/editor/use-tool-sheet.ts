import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '@/components/screen-header';

import type { PanelId, ToolId } from './editor-store';
import { SHEET_HEADER_HEIGHT } from './tool-sheet';
import { TRANSPORT_ROW_HEIGHT } from './transport-row';

export const MIN_PREVIEW_HEIGHT = 240;
/** What stays visible above the content of any panel. */
const RESERVED_HEIGHT =
  HEADER_HEIGHT + MIN_PREVIEW_HEIGHT + TRANSPORT_ROW_HEIGHT + SHEET_HEADER_HEIGHT;

export interface ToolSheetState {
  /** The last panel stays on the sheet while it slides out. */
  panelId: PanelId | null;
  isOpen: boolean;
  contentHeight: number;
  /** Runs from -1, closed, to 0, open. */
  animatedIndex: SharedValue<number>;
  onClosed(): void;
}

function getContentHeight(panelId: PanelId | null, screenHeight: number): number {
  switch (panelId) {
    case 'clips':
    case 'volume':
      return 64;
    case 'speed':
    case 'fit':
      return 100;
    case 'music':
      return clamp(screenHeight - RESERVED_HEIGHT, 180, 240);
    case 'layers':
      return 180;
    case 'stickers':
      return clamp(
        screenHeight - RESERVED_HEIGHT,
        180,
        Math.max(240, Math.round(screenHeight / 3)),
      );
    default:
      return 132;
  }
}

export function useToolSheet(selectedToolId: ToolId | null): ToolSheetState {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const screenHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const [panelId, setPanelId] = useState<PanelId | null>(null);
  const isOpen = selectedToolId !== null && selectedToolId !== 'text';
  if (isOpen && panelId !== selectedToolId) setPanelId(selectedToolId);
  // A covered screen may not run the closing animation.
  if (!isFocused && !isOpen && panelId) setPanelId(null);
  return {
    panelId,
    isOpen,
    contentHeight: getContentHeight(panelId, screenHeight),
    animatedIndex: useSharedValue(-1),
    onClosed: () => setPanelId(null),
  };
}
