import { useEffect, useEffectEvent } from 'react';

/** Each preview update is a seek, which a player needs time to show. */
export const PREVIEW_INTERVAL_MS = 80;

/** Calls `onTick` every `intervalMs` while `isActive`. `tickCount` starts at 1. */
export function useInterval(
  isActive: boolean,
  intervalMs: number,
  onTick: (tickCount: number) => void,
): void {
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    if (!isActive) return;
    let tickCount = 0;
    const intervalId = setInterval(() => handleTick(++tickCount), intervalMs);
    return () => clearInterval(intervalId);
  }, [isActive, intervalMs]);
}
