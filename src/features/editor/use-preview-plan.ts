import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Edit } from '@/domain/edit';
import type { PreviewController } from '@/features/preview/preview-controller';
import type { RenderError } from '@/pipeline/render-error';

export interface PreviewPlanState {
  /** The edit that the engine drew last; null until its first frame. */
  drawnEdit: Edit | null;
  error: RenderError | null;
  /** True when the engine shows a picture. */
  isReady: boolean;
  /** The `key` of the engine surface. */
  engineKey: number;
  restartEngine(): void;
}

/** Keeps the engine's preview synchronized with `edit` while the screen is in focus. */
export function usePreviewPlan(edit: Edit, controller: PreviewController): PreviewPlanState {
  const { stateStore, dispatchEvent, attachEngine } = controller;
  const isFocused = useIsFocused();
  const engine = useStore(stateStore, (state) => state.engine);
  const engineKey = useStore(stateStore, (state) => state.engineKey);

  useEffect(() => dispatchEvent({ type: 'editChanged', edit }), [dispatchEvent, edit]);
  useEffect(() => (isFocused ? attachEngine() : undefined), [attachEngine, engineKey, isFocused]);

  return {
    drawnEdit: engine.status === 'ready' ? engine.drawnEdit : null,
    error: engine.status === 'failed' ? engine.error : null,
    isReady: engine.status === 'ready',
    engineKey,
    restartEngine: useCallback(() => dispatchEvent({ type: 'restartRequested' }), [dispatchEvent]),
  };
}
