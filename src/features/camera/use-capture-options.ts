import { useState } from 'react';

import type { CameraFacing, EffectSelection } from '@/domain/edit';
import type { Project } from '@/domain/records';
import { dispatchCommand } from '@/store/edit-actions';
import { getProjectOrDefault, saveProject } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

interface SessionOptions {
  facing: CameraFacing;
  blur: boolean;
  vignette: boolean;
  isTorchOn: boolean;
  countdownSeconds: number;
}

export type CaptureOptions = SessionOptions &
  Pick<Project, 'recordingSpeed'> &
  Pick<EffectSelection, 'colorFilterId'>;

export interface CaptureOptionsProps {
  options: CaptureOptions;
  onChangeOptions(changes: Partial<CaptureOptions>): void;
}

/** The Camera's choices. Speed and filter are the project's; the rest follow its last recording. */
export function useCaptureOptions(project: Project): CaptureOptionsProps {
  const store = useRecordStore();
  const { id, edit } = project;
  const [sessionOptions, setSessionOptions] = useState((): SessionOptions => {
    const lastRecording = edit.segments.filter(({ camera }) => camera !== null).at(-1);
    return {
      facing: lastRecording?.camera ?? 'back',
      blur: lastRecording?.blur ?? false,
      vignette: lastRecording?.vignette ?? false,
      isTorchOn: false,
      countdownSeconds: 0,
    };
  });

  return {
    options: {
      ...sessionOptions,
      recordingSpeed: project.recordingSpeed,
      colorFilterId: edit.effects.colorFilterId,
    },
    onChangeOptions({ recordingSpeed, colorFilterId, ...changes }) {
      setSessionOptions((current) => ({ ...current, ...changes }));
      if (colorFilterId !== undefined) {
        dispatchCommand(store, id, { type: 'updateEffects', changes: { colorFilterId } });
      }
      if (recordingSpeed !== undefined) {
        void saveProject(store, { ...getProjectOrDefault(store, id), recordingSpeed });
      }
    },
  };
}
