import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppStateListener } from '@/hooks/use-app-state';
import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { useRecords, useRecordStore } from '@/store/use-records';
import { tryOperation } from '@/utils/log-error';

import { isSaveRunning, useRunningSaves } from './running-saves';
import { describeSaveFailure } from './save-messages';
import { type SaveFailure, saveToLibrary } from './save-to-library';
import { isVideoSaved } from './video-identity';

export type LibrarySaveStatus = 'unsaved' | 'saving' | 'saved';

export interface LibrarySave {
  status: LibrarySaveStatus;
  /** The failure to explain in a dialog. */
  failure: SaveFailure | null;
  saveVideo(): Promise<void>;
  /** Hides `failure`. A refused save still completes if the app returns with the permission. */
  hideFailure(): void;
  /** Hides `failure` and cancels the pending save. */
  cancelSave(): void;
}

export function useLibrarySave(videoPath: string): LibrarySave {
  const services = useServices();
  const store = useRecordStore();
  const navigation = useNavigation();
  const isSaving = useRunningSaves((state) => isSaveRunning(state, store, videoPath));
  const isSaved = useRecords((records) => isVideoSaved(records, videoPath));
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  const refusedPathRef = useRef<string>(null);

  function cancelSave(): void {
    refusedPathRef.current = null;
    setFailure(null);
  }

  async function saveVideo(): Promise<void> {
    if (isSaveRunning(useRunningSaves.getState(), store, videoPath)) return;
    cancelSave();
    services.haptics.playPattern('selection');
    AccessibilityInfo.announceForAccessibility('Saving');
    const result = await saveToLibrary(services, store, videoPath);
    services.haptics.playPattern(result.status === 'saved' ? 'success' : 'error');
    if (result.status === 'saved') {
      if (result.isRecordSaved) displayNotice('Saved to your library.', 'success');
      else displayNotice('Could not save Takelet’s data. The video is in your library.', 'warning');
    } else if (navigation.isFocused()) {
      if (result.status === 'permissionDenied') refusedPathRef.current = videoPath;
      setFailure(result);
    } else {
      displayNotice(describeSaveFailure(result).message, 'warning');
    }
  }

  useAppStateListener((state) => {
    if (state !== 'active' || refusedPathRef.current !== videoPath) return;
    void tryOperation('Resuming a refused save', async () => {
      const { isGranted } = await services.photoLibrary.getPermission();
      if (isGranted && refusedPathRef.current === videoPath) await saveVideo();
    });
  });

  const idleStatus = isSaved ? 'saved' : 'unsaved';
  return {
    status: isSaving ? 'saving' : idleStatus,
    failure,
    saveVideo,
    hideFailure: () => setFailure(null),
    cancelSave,
  };
}
