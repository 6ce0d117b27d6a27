import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';

import { MessageState } from '@/components/message-state';
import { OpenSettingsButton } from '@/components/open-settings-button';
import type { CameraPermissions } from '@/services/camera';

export function AccessExplanation({
  permissions,
}: {
  permissions: CameraPermissions;
}): ReactElement {
  const missingNames = (['camera', 'microphone'] as const)
    .filter((name) => !permissions[name].isGranted)
    .join(' and ');
  return (
    <MessageState
      icon={permissions.camera.isGranted ? MicOff : CameraOff}
      title={`Allow ${missingNames} access`}
      message={`Takelet needs the ${missingNames} to record clips with sound. What you record stays on this device.`}>
      <OpenSettingsButton />
    </MessageState>
  );
}
