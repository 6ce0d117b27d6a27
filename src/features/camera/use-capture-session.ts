import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppStateListener } from '@/hooks/use-app-state';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';

import { type CaptureController, createCaptureController } from './capture-controller';
import { createUndoHistory, type UndoHistory } from './undo-history';

interface CaptureSession {
  controller: CaptureController;
  history: UndoHistory;
}

/** Owns the recording controller and the undo history for as long as the Camera is open. */
export function useCaptureSession(projectId: string): CaptureSession {
  const services = useServices();
  const store = useRecordStore();
  const [history] = useState(() => createUndoHistory(services, store, projectId));
  const [controller] = useState(() =>
    createCaptureController(services, store, projectId, history.clearHistory),
  );

  useEffect(() => history.clearHistory, [history]);
  useWakeLock(useIsFocused());
  useAppStateListener((state) => {
    if (state !== 'active') controller.dispatchEvent({ type: 'appInterrupted' });
  });
  return { controller, history };
}
