import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { tryOperation } from '@/utils/log-error';

import { Button } from './button';

/** Opens the app's system settings. `onPress` runs first. */
export function OpenSettingsButton({ onPress }: { onPress?(): void }): ReactElement {
  const { systemSettings } = useServices();

  async function openSettings(): Promise<void> {
    onPress?.();
    if (await tryOperation('Opening settings', systemSettings.openSettings)) return;
    displayNotice('Could not open Settings. Open it yourself and choose Takelet.', 'warning');
  }

  return (
    <Button
      label="Open Settings"
      icon={Settings}
      testID="open-settings-button"
      onPress={() => void openSettings()}
    />
  );
}
