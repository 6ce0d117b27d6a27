import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { tryOperation } from '@/utils/log-error';

import type { HapticPattern, Haptics, WakeLock } from '../system';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playPattern: (pattern) => void tryOperation('Haptic feedback', HAPTIC_PLAYERS[pattern]),
};

let lockCount = 0;

export const deviceWakeLock: WakeLock = {
  acquireLock() {
    const tag = `takelet-${lockCount++}`;
    const activation = tryOperation('Acquiring the wake lock', () => activateKeepAwakeAsync(tag));
    return () =>
      void tryOperation('Releasing the wake lock', async () => {
        if (await activation) await deactivateKeepAwake(tag);
      });
  },
};
