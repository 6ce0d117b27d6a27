import { type ReactElement, useEffect, useState } from 'react';

import { probeAudioDurationMs } from '@/render/probe';
import { useServices } from '@/services/services';
import { useRecords } from '@/store/use-records';
import { formatTimecode } from '@/utils/format';
import { logError } from '@/utils/log-error';

import { MixerSlider } from './mixer-slider';
import { MusicWaveform, START_STEP_MS } from './music-waveform';

const ACCESSIBILITY_STEP_MS = 5000;

/** A song that was removed from the list has no record, so its file is probed. 0 until then. */
function useMusicDurationMs(musicUri: string | null): number {
  const { fileStorage } = useServices();
  const item = useRecords(({ mediaItems }) =>
    mediaItems.find(({ fileUri }) => fileUri === musicUri),
  );
  const [probedDurationsMs, setProbedDurationsMs] = useState<Partial<Record<string, number>>>({});
  useEffect(() => {
    if (musicUri === null || item) return;
    probeAudioDurationMs(fileStorage, musicUri).then(
      (durationMs) => setProbedDurationsMs((current) => ({ ...current, [musicUri]: durationMs })),
      (error: unknown) => logError(`Probing ${musicUri}`, error),
    );
  }, [fileStorage, item, musicUri]);
  return musicUri === null ? 0 : (item?.durationMs ?? probedDurationsMs[musicUri] ?? 0);
}

interface MusicStartProps {
  musicUri: string | null;
  offsetMs: number;
  onPreview(offsetMs: number): void;
  onCommit(offsetMs: number): void;
}

/** A slider across the whole song, above a waveform for the exact point. */
export function MusicStart({
  musicUri,
  offsetMs,
  onPreview,
  onCommit,
}: MusicStartProps): ReactElement {
  const durationMs = useMusicDurationMs(musicUri);
  const stepCount = Math.round(offsetMs / START_STEP_MS);
  return (
    <MixerSlider
      label="Start"
      accessibilityLabel="Music start"
      accessibilityStep={ACCESSIBILITY_STEP_MS / START_STEP_MS}
      value={stepCount}
      maxValue={Math.max(1, stepCount, Math.ceil(durationMs / START_STEP_MS) - 1)}
      formatValue={(count) => formatTimecode(count * START_STEP_MS)}
      disabled={durationMs <= START_STEP_MS}
      onPreview={(count) => onPreview(count * START_STEP_MS)}
      onCommit={(count) => onCommit(count * START_STEP_MS)}
      renderDetail={(start) => (
        <MusicWaveform musicUri={musicUri} durationMs={durationMs} start={start} />
      )}
    />
  );
}
