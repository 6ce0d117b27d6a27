import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

export type EffectToolId = 'filters' | 'frames' | 'styles' | 'split' | 'motion';
export type SegmentToolId = 'speed' | 'volume' | 'fit';
/** The tools that open in the bottom sheet. */
export type PanelId =
  EffectToolId | SegmentToolId | 'clips' | 'music' | 'stickers' | 'animated' | 'layers';
export type ToolId = PanelId | 'text';

export interface EditorState {
  selectedToolId: ToolId | null;
  /** The segment that has trim handles, and that the segment tools edit. */
  selectedSegmentId: string | null;
  /** The overlay that has handles, or that the `text` tool edits. */
  selectedOverlayId: string | null;
  /** These four actions replace the whole selection. */
  selectTool(toolId: ToolId): void;
  selectOverlay(overlayId: string | null): void;
  editText(overlayId: string): void;
  clearSelection(): void;
  /** Keeps an open segment tool. */
  selectSegment(segmentId: string): void;
  /** Keeps the selected segment, as `closeTool` does. */
  selectSegmentTool(toolId: SegmentToolId): void;
  closeTool(): void;
}

const EMPTY_SELECTION = { selectedToolId: null, selectedSegmentId: null, selectedOverlayId: null };

/** Creates the selection state of one Editor screen. Edits themselves go to the record store. */
export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>((setState) => ({
    ...EMPTY_SELECTION,
    selectTool: (selectedToolId) => setState({ ...EMPTY_SELECTION, selectedToolId }),
    selectOverlay: (selectedOverlayId) => setState({ ...EMPTY_SELECTION, selectedOverlayId }),
    editText: (selectedOverlayId) =>
      setState({ ...EMPTY_SELECTION, selectedToolId: 'text', selectedOverlayId }),
    clearSelection: () => setState(EMPTY_SELECTION),
    selectSegment: (selectedSegmentId) =>
      setState((state) => ({
        ...(state.selectedSegmentId === null && EMPTY_SELECTION),
        selectedSegmentId,
      })),
    selectSegmentTool: (selectedToolId) => setState({ selectedToolId }),
    closeTool: () => setState({ selectedToolId: null }),
  }));
}

export const EditorStoreContext = createContext<StoreApi<EditorState> | null>(null);

export function useEditorStore(): StoreApi<EditorState> {
  const store = use(EditorStoreContext);
  if (!store) throw new Error('useEditorStore requires an EditorStoreContext provider');
  return store;
}

export function useEditorState<T>(selectValue: (state: EditorState) => T): T {
  return useStore(useEditorStore(), selectValue);
}
