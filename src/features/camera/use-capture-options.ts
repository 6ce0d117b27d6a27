import { useState } from 'react';

import {
  type CameraSettings,
  cameraSettingsSchema,
  DEFAULT_CAMERA_SETTINGS,
} from '@/domain/camera-settings';
import type { Edit, EffectSelection, Segment } from '@/domain/edit';
import type { Project } from '@/domain/records';
import { classifySpeed, SPEED_FACTORS } from '@/domain/speeds';
import { getEffectiveMs } from '@/domain/timeline';
import { parseRecordingName } from '@/features/recordings/recording-name';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault, saveProject } from '@/store/project-actions';
import { useRecords, useRecordStore } from '@/store/use-records';

import { MAX_START_DELAY_MS } from './capture-schedule';
import type { CaptureRequest } from './capture-state';

/** The players' highest rate is 2. */
const MIN_SONG_SPEED = 0.5;

interface SegmentOptions extends Pick<Segment, 'blur' | 'vignette'> {
  /** With the microphone off, the project's music plays while filming. */
  isMuted: boolean;
}

export type CaptureOptions = CameraSettings &
  SegmentOptions &
  Pick<Segment, 'speed'> &
  Pick<EffectSelection, 'colorFilterId'> & { isTorchOn: boolean };

export interface CaptureOptionsProps {
  options: CaptureOptions;
  /** What Record starts with these options. */
  request: CaptureRequest;
  onChangeOptions(changes: Partial<CaptureOptions>): void;
}

function getSegmentOptions({ blur, vignette, fileUri }: Segment): SegmentOptions {
  return { blur, vignette, isMuted: parseRecordingName(fileUri)?.isMuted ?? false };
}

function getInitialOptions({ segments }: Edit): SegmentOptions {
  const lastRecording = segments.filter(({ camera }) => camera !== null).at(-1);
  return lastRecording
    ? getSegmentOptions(lastRecording)
    : { blur: false, vignette: false, isMuted: false };
}

function getRetakePreset(segment: Segment): Partial<CaptureOptions> {
  return {
    ...getSegmentOptions(segment),
    ...(segment.camera && { facing: segment.camera }),
    speed: segment.speed,
    segmentLengthMs: getEffectiveMs(segment),
    repeatCount: 1,
  };
}

function createRequest(
  { id, edit }: Project,
  options: CaptureOptions,
  retakeSegmentId: string | undefined,
): CaptureRequest {
  const { countdownSeconds, repeatCount, speed, blur, vignette, isMuted } = options;
  const hasSong = isMuted && edit.audio.musicUri !== null;
  return {
    countdownSeconds,
    repeatCount,
    settings: {
      projectId: id,
      speed: hasSong && speed < MIN_SONG_SPEED ? MIN_SONG_SPEED : speed,
      camera: options.facing,
      blur,
      vignette,
      isMuted,
      lengthMs: options.segmentLengthMs || undefined,
      retakeSegmentId,
      leadInMs: hasSong ? MAX_START_DELAY_MS : undefined,
    },
  };
}

export function getFlipChanges({ facing }: CaptureOptions): Partial<CaptureOptions> {
  return { facing: facing === 'back' ? 'front' : 'back', isTorchOn: false };
}

/**
 * The Camera's choices. Timer, Align and side are stored for all projects, speed and filter are
 * the project's, and the rest follow its last recording. A retake's preset ends with the retake.
 */
export function useCaptureOptions(project: Project, retakeSegment?: Segment): CaptureOptionsProps {
  const store = useRecordStore();
  const { id, edit } = project;
  const settings = useRecords(({ cameraSettings }) => cameraSettings[0] ?? DEFAULT_CAMERA_SETTINGS);
  const [sessionOptions, setSessionOptions] = useState(() => ({
    ...getInitialOptions(edit),
    isTorchOn: false,
  }));
  const [changedPresets, setChangedPresets] = useState<Map<Segment, Partial<CaptureOptions>>>();

  const preset =
    retakeSegment && (changedPresets?.get(retakeSegment) ?? getRetakePreset(retakeSegment));
  const options: CaptureOptions = {
    ...sessionOptions,
    ...settings,
    speed: SPEED_FACTORS[project.recordingSpeed],
    colorFilterId: edit.effects.colorFilterId,
    ...preset,
  };
  const request = createRequest(project, options, retakeSegment?.id);

  function saveChanges({ speed, colorFilterId, ...changes }: Partial<CaptureOptions>): void {
    setSessionOptions((current) => ({ ...current, ...changes }));
    if (Object.keys(changes).some((key) => key in settings)) {
      void store.updateRecords(({ cameraSettings: [stored = DEFAULT_CAMERA_SETTINGS] }) => ({
        cameraSettings: [cameraSettingsSchema.parse({ ...stored, ...changes })],
      }));
    }
    if (colorFilterId !== undefined) {
      dispatchCommand(store, id, { type: 'updateEffects', changes: { colorFilterId } });
    }
    if (speed !== undefined) {
      const recordingSpeed = classifySpeed(speed);
      void saveProject(store, { ...getProjectOrDefault(store, id), recordingSpeed });
    }
  }

  return {
    options: { ...options, speed: request.settings.speed },
    request,
    onChangeOptions(changes) {
      if (!retakeSegment || !preset) return saveChanges(changes);
      const selectChanges = (isPreset: boolean): Partial<CaptureOptions> =>
        Object.fromEntries(Object.entries(changes).filter(([key]) => key in preset === isPreset));
      setChangedPresets(new Map([[retakeSegment, { ...preset, ...selectChanges(true) }]]));
      saveChanges(selectChanges(false));
    },
  };
}
