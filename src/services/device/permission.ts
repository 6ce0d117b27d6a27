import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../system';

export function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionState {
  return { isGranted: granted, canAskAgain };
}
