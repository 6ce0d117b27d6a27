import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStateListener } from '@/hooks/use-app-state';
import { useServices } from '@/services/services';
import { tryOperation } from '@/utils/log-error';

/** Reads the free space on mount, and on return to the screen or the app. Infinity until then. */
export function useFreeByteCount(): number {
  const { fileStorage } = useServices();
  const [freeByteCount, setFreeByteCount] = useState(Infinity);
  const readFreeSpace = useCallback(() => {
    void tryOperation('Reading free space', () =>
      fileStorage.getFreeByteCount().then(setFreeByteCount),
    );
  }, [fileStorage]);
  useFocusEffect(readFreeSpace);
  useAppStateListener((state) => {
    if (state === 'active') readFreeSpace();
  });
  return freeByteCount;
}
