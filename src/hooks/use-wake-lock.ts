import { useEffect } from 'react';

import { useServices } from '@/services/services';

export function useWakeLock(isActive: boolean): void {
  const { wakeLock } = useServices();
  useEffect(() => (isActive ? wakeLock.acquireLock() : undefined), [isActive, wakeLock]);
}
