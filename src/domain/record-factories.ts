import { MAX_VOLUME } from './limits';
import type { Composition, Overlay, Project, Records, Segment } from './records';
import { computeEffectiveMs } from './timeline';

type Fields<T, RequiredKey extends keyof T> = Partial<T> & Pick<T, RequiredKey>;

export function createEmptyRecords(): Records {
  return { segments: [], overlays: [], projects: [], posts: [], mediaItems: [], profiles: [] };
}

export function createProject(fields: Fields<Project, 'id'>): Project {
  return {
    status: 'draft',
    totalDurationMs: 0,
    colorFilterId: null,
    frameId: null,
    styleId: null,
    splitId: 'none',
    motionId: null,
    musicUri: null,
    musicOffsetMs: 0,
    voiceVolume: MAX_VOLUME,
    musicVolume: MAX_VOLUME / 2,
    recordingSpeed: 'medium',
    outputUri: null,
    renderHash: null,
    savedToLibraryAt: null,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

export function createEmptyComposition(id: string): Composition {
  return { ...createProject({ id }), segments: [], overlays: [] };
}

/** Creates a segment that spans its whole source unless `fields` has a trim. */
export function createSegment(
  fields: Fields<Segment, 'id' | 'projectId' | 'fileUri' | 'sourceDurationMs'>,
): Segment {
  const segment: Omit<Segment, 'effectiveMs'> = {
    order: 0,
    sourceType: 'import',
    fileName: null,
    thumbnailUri: null,
    camera: null,
    speed: 'medium',
    blur: false,
    vignette: false,
    trimStartMs: 0,
    trimEndMs: fields.sourceDurationMs,
    unclampedTrimEndMs: null,
    ...fields,
  };
  return { ...segment, effectiveMs: computeEffectiveMs(segment) };
}

export function createOverlay(
  fields: Fields<Overlay, 'id' | 'projectId' | 'kind' | 'endMs'>,
): Overlay {
  return {
    assetId: null,
    fileUri: null,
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
    z: 0,
    ...fields,
  };
}
