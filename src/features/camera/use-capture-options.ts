import { useState } from 'react';

import type { CameraFacing, Composition, Project } from '@/domain/records';
import { editProject, patchProject } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

interface SessionOptions {
  facing: CameraFacing;
  blur: boolean;
  vignette: boolean;
  isTorchOn: boolean;
  countdownSeconds: number;
}

export type CaptureOptions = SessionOptions & Pick<Project, 'recordingSpeed' | 'colorFilterId'>;

export interface CaptureOptionsProps {
  options: CaptureOptions;
  onChangeOptions(changes: Partial<CaptureOptions>): void;
}

/** The Camera's choices. Speed and filter are the project's; the rest follow its last recording. */
export function useCaptureOptions(composition: Composition): CaptureOptionsProps {
  const store = useRecordStore();
  const { id, segments } = composition;
  const [sessionOptions, setSessionOptions] = useState((): SessionOptions => {
    const lastRecording = segments.filter(({ camera }) => camera !== null).at(-1);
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
      recordingSpeed: composition.recordingSpeed,
      colorFilterId: composition.colorFilterId,
    },
    onChangeOptions({ recordingSpeed, colorFilterId, ...changes }) {
      setSessionOptions((current) => ({ ...current, ...changes }));
      if (colorFilterId !== undefined) void editProject(store, id, () => ({ colorFilterId }));
      if (recordingSpeed === undefined) return;
      // Only an edit creates the record, but an edit would return a posted project to Drafts.
      if (segments.length === 0) void editProject(store, id, () => ({ recordingSpeed }));
      else void patchProject(store, id, { recordingSpeed });
    },
  };
}
