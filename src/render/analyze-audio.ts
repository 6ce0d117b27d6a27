import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Segment, TimeRange } from '@/domain/edit';
import { MAX_VOLUME } from '@/domain/limits';
import { EMPTY_EDIT } from '@/domain/record-factories';
import { setTrimRange } from '@/domain/segment-commands';
import type { SoundRange } from '@/pipeline/audio-analysis';
import type { RenderPlan } from '@/pipeline/plan';
import type { Services } from '@/services/services';

import { createRenderPlan, getFileId, probeSources } from './create-plan';

/** A segment's file, on the clock of its trim points, or the path of a music file. */
export type AudioSource = Segment | string;

type AnalysisServices = Pick<Services, 'engineClient' | 'fileStorage'>;

/** Returns a plan whose voice is `range` of `source`, at its own speed and volume. */
async function planRange(
  { fileStorage }: AnalysisServices,
  source: AudioSource,
  { startMs, endMs }: TimeRange,
): Promise<Pick<RenderPlan, 'audio' | 'files'>> {
  if (typeof source !== 'string') {
    const segment: Segment = {
      ...setTrimRange(source, { trimStartMs: startMs, trimEndMs: endMs }),
      speed: 1,
      volume: MAX_VOLUME,
    };
    const edit = { ...EMPTY_EDIT, segments: [segment] };
    return createRenderPlan(edit, await probeSources(fileStorage, edit));
  }
  const fileId = getFileId(source);
  const durationMs = endMs - startMs;
  const item = {
    fileId,
    sourceStartMs: startMs,
    sourceEndMs: endMs,
    outputStartMs: 0,
    outputEndMs: durationMs,
    speedFactor: 1,
    gain: 1,
  };
  return {
    files: { [fileId]: source },
    audio: { durationMs, segments: [item], voiceGain: 1, music: null },
  };
}

/** Returns one level per `LEVEL_INTERVAL_MS` of `range`. It needs a mounted engine. */
export async function readAudioLevels(
  services: AnalysisServices,
  source: AudioSource,
  range: TimeRange,
): Promise<Uint8Array> {
  const { audio: plan, files } = await planRange(services, source, range);
  const result = await services.engineClient.sendRequest('measureAudioLevels', { plan }, { files });
  return fromBase64(result.base64);
}

/** Returns the sounds within `range`, in source time. It needs a mounted engine. */
export async function readSoundRanges(
  services: AnalysisServices,
  source: AudioSource,
  range: TimeRange,
): Promise<SoundRange[]> {
  const { audio: plan, files } = await planRange(services, source, range);
  const result = await services.engineClient.sendRequest('findSoundRanges', { plan }, { files });
  return result.ranges.map((sound) => ({
    ...sound,
    startMs: range.startMs + sound.startMs,
    endMs: range.startMs + sound.endMs,
  }));
}
