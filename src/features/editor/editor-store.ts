import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

export type EffectToolId = 'filters' | 'frames' | 'styles' | 'split' | 'motion';
/** The tools that open in the bottom sheet. */
export type PanelId = EffectToolId | 'music' | 'stickers' | 'animated' | 'clip' | 'layers';
export type ToolId = PanelId | 'text';

export interface EditorState {
  selectedToolId: ToolId | null;
  /** The clip that the `clip` tool edits. */
  selectedSegmentId: string | null;
  /** The overlay that has handles, or that the `text` tool edits. */
  selectedOverlayId: string | null;
  /** Each action replaces the whole selection. */
  selectTool(toolId: ToolId): void;
  selectSegment(segmentId: string): void;
  selectOverlay(overlayId: string | null): void;
  editText(overlayId: string): void;
  clearSelection(): void;
}

const EMPTY_SELECTION = { selectedToolId: null, selectedSegmentId: null, selectedOverlayId: null };

/** Creates the selection state of one Editor screen. Edits themselves go to the record store. */
export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>((setState) => ({
    ...EMPTY_SELECTION,
    selectTool: (selectedToolId) => setState({ ...EMPTY_SELECTION, selectedToolId }),
    selectSegment: (selectedSegmentId) =>
      setState({ ...EMPTY_SELECTION, selectedToolId: 'clip', selectedSegmentId }),
    selectOverlay: (selectedOverlayId) => setState({ ...EMPTY_SELECTION, selectedOverlayId }),
    editText: (selectedOverlayId) =>
      setState({ ...EMPTY_SELECTION, selectedToolId: 'text', selectedOverlayId }),
    clearSelection: () => setState(EMPTY_SELECTION),
  }));
}

export const EditorStoreContext = createContext<StoreApi<EditorState> | null>(null);

export function useEditorState<T>(selectValue: (state: EditorState) => T): T {
  const store = use(EditorStoreContext);
  if (!store) throw new Error('useEditorState requires an EditorStoreContext provider');
  return useStore(store, selectValue);
}
