import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useAppStateListener } from '@/hooks/use-app-state';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';

import { type CaptureController, createCaptureController } from './capture-controller';

/** Owns the recording controller for as long as the Camera is open. */
export function useCaptureSession(projectId: string): CaptureController {
  const services = useServices();
  const store = useRecordStore();
  const [controller] = useState(() => createCaptureController(services, store, projectId));

  useWakeLock(useIsFocused());
  useAppStateListener((appState) =>
    controller.dispatchEvent({ type: 'appStateChanged', appState }),
  );
  return controller;
}
