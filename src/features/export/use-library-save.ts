import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useAppStateListener } from '@/hooks/use-app-state';
import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { useRecords, useRecordStore } from '@/store/use-records';
import { tryOperation } from '@/utils/log-error';

import { getSourcePath, type OutgoingVideo } from './outgoing-video';
import { getRunningSaveStore, isSaveRunning } from './running-saves';
import { describeSaveFailure } from './save-messages';
import { type SaveFailure, type SaveResult, saveToLibrary } from './save-to-library';
import { isVideoSaved } from './saved-state';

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

export function useLibrarySave(video: OutgoingVideo): LibrarySave {
  const services = useServices();
  const store = useRecordStore();
  const navigation = useNavigation();
  const runningSaveStore = getRunningSaveStore(store);
  const isSaving = useStore(runningSaveStore, (state) => isSaveRunning(state, video));
  const isSaved = useRecords((records) => isVideoSaved(records, video));
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  const sourcePath = getSourcePath(video);
  const deniedPathRef = useRef<string>(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function cancelSave(): void {
    deniedPathRef.current = null;
    setFailure(null);
  }

  function reportResult(result: SaveResult): void {
    services.haptics.playPattern(result.status === 'saved' ? 'success' : 'error');
    if (result.status === 'saved') {
      setFailure(null);
      if (result.isRecordSaved) displayNotice('Saved to your library.', 'success');
      else
        displayNotice(
          'The video is in your library. Takelet’s own data was not updated.',
          'warning',
        );
    } else if (isMountedRef.current && navigation.isFocused()) {
      if (result.status === 'permissionDenied') deniedPathRef.current = sourcePath;
      setFailure(result);
    } else {
      displayNotice(describeSaveFailure(result).message, 'warning');
    }
  }

  async function saveVideo(): Promise<void> {
    if (isSaveRunning(runningSaveStore.getState(), video)) return;
    cancelSave();
    services.haptics.playPattern('selection');
    AccessibilityInfo.announceForAccessibility('Saving');
    const reportTimeout = (): void => reportResult({ status: 'libraryTimeout' });
    reportResult(await saveToLibrary(services, store, video, reportTimeout));
  }

  useAppStateListener((state) => {
    if (state !== 'active' || deniedPathRef.current !== sourcePath) return;
    void tryOperation('Resuming a denied save', async () => {
      const { isGranted } = await services.photoLibrary.getPermission();
      if (isGranted && deniedPathRef.current === sourcePath) await saveVideo();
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
