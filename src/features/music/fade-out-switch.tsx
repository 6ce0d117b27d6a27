import type { ReactElement } from 'react';

import { LabeledSwitch } from '@/components/labeled-switch';
import type { Project } from '@/domain/records';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

export function FadeOutSwitch({ project }: { project: Project }): ReactElement {
  const store = useRecordStore();
  const { audio } = project.edit;
  return (
    <LabeledSwitch
      label="Fade Out"
      testID="music-fade-switch"
      isOn={audio.musicFadeOut}
      disabled={audio.musicUri === null}
      onChange={(musicFadeOut) =>
        dispatchCommand(store, project.id, { type: 'updateAudio', changes: { musicFadeOut } })
      }
    />
  );
}
