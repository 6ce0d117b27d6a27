import type { Appearance, Edit, Overlay, Segment } from './edit';
import { MAX_VOLUME } from './limits';
import type { Project } from './records';

type Fields<T, RequiredKey extends keyof T> = Partial<T> & Pick<T, RequiredKey>;

export const DEFAULT_APPEARANCE: Appearance = {
  blur: false,
  vignette: false,
  fit: 'contain',
  cropPosition: 0.5,
  rotation: 0,
};

export const EMPTY_EDIT: Edit = {
  segments: [],
  pendingSegments: [],
  overlays: [],
  effects: { colorFilterId: null, frameId: null, styleId: null, splitId: 'none', motionId: null },
  audio: {
    voiceVolume: MAX_VOLUME,
    musicUri: null,
    musicOffsetMs: 0,
    musicVolume: MAX_VOLUME / 2,
    musicFadeOut: false,
  },
};

export const NO_OUTPUT = {
  outputUri: null,
  outputDurationMs: 0,
  renderHash: null,
  savedToLibraryAt: null,
  savedCopySize: null,
} satisfies Partial<Project>;

export function createProject(fields: Fields<Project, 'id'>): Project {
  return {
    name: null,
    status: 'draft',
    recordingSpeed: 'medium',
    coverUri: null,
    ...NO_OUTPUT,
    updatedAt: new Date().toISOString(),
    edit: EMPTY_EDIT,
    thumbnails: {},
    ...fields,
  };
}

/** Creates a segment that spans its whole source unless `fields` has a trim. */
export function createSegment(
  fields: Fields<Segment, 'id' | 'fileUri' | 'sourceDurationMs'>,
): Segment {
  return {
    sourceType: 'import',
    fileName: null,
    camera: null,
    timeOrigin: 'playback',
    trimStartMs: 0,
    trimEndMs: fields.sourceDurationMs,
    unclampedTrimEndMs: null,
    speed: 1,
    interpolation: true,
    volume: fields.isAudioOmitted ? 0 : MAX_VOLUME,
    isAudioOmitted: false,
    ...DEFAULT_APPEARANCE,
    ...fields,
  };
}

export function createOverlay(fields: Fields<Overlay, 'id' | 'kind' | 'endMs'>): Overlay {
  return {
    assetId: null,
    fileUri: null,
    fileName: null,
    text: null,
    fontId: null,
    textColor: null,
    bgColor: null,
    shadowColor: null,
    align: null,
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotation: 0,
    startMs: 0,
    ...fields,
  };
}
