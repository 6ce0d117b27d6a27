import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement, useReducer } from 'react';

import { IconButton } from '@/components/icon-button';
import { getVideoDurationMs, isFinished } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { type CardStatus, ProjectCard } from '@/features/projects/project-card';
import { getProjectTitle } from '@/features/projects/project-names';
import { useAppStateListener } from '@/hooks/use-app-state';
import { formatCount, formatMinutesSeconds } from '@/utils/format';
import { formatDay } from '@/utils/format-date';

import { useMissingFileCount } from './use-missing-file-count';

const STATUS_STYLES = {
  saved: { icon: CircleCheck, iconColor: 'success', textColor: 'secondaryText' },
  unsaved: { icon: CircleDashed, iconColor: 'text', textColor: 'text' },
  error: { icon: TriangleAlert, iconColor: 'accentText', textColor: 'accentText' },
} satisfies Record<string, Omit<CardStatus, 'label'>>;

function getFinishedStatus(project: Project, missingCount: number): CardStatus {
  if (missingCount > 0) return { ...STATUS_STYLES.error, label: 'Video missing' };
  if (project.savedToLibraryAt !== null)
    return { ...STATUS_STYLES.saved, label: 'Saved to library' };
  if (project.savedCopySize !== null)
    return { ...STATUS_STYLES.saved, label: 'Saved to library (smaller copy)' };
  return { ...STATUS_STYLES.unsaved, label: 'Not saved yet' };
}

function getDraftStatus({ status }: Project, missingCount: number): CardStatus | undefined {
  if (missingCount > 0) {
    return { ...STATUS_STYLES.error, label: `${formatCount(missingCount, 'clip')} missing` };
  }
  return status === 'failed' ? { ...STATUS_STYLES.error, label: 'Export failed' } : undefined;
}

interface ProjectRowProps {
  project: Project;
  onOpenMenu(projectId: string): void;
}

export const ProjectRow = memo(function ProjectRow({
  project,
  onOpenMenu,
}: ProjectRowProps): ReactElement {
  const { segments } = project.edit;
  const isDraft = !isFinished(project);
  const kind = isDraft ? 'draft' : 'finished';
  const missingCount = useMissingFileCount(
    isDraft ? segments.map(({ fileUri }) => fileUri) : [String(project.outputUri)],
  );
  // The day is relative to the current date, which can change while the app is in the background.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useAppStateListener(forceRender);

  return (
    <ProjectCard
      project={project}
      details={[
        ...(isDraft ? [formatCount(segments.length, 'clip')] : []),
        formatMinutesSeconds(getVideoDurationMs(project)),
        formatDay(project.updatedAt),
      ]}
      status={(isDraft ? getDraftStatus : getFinishedStatus)(project, missingCount)}
      testID={`${kind}-card`}
      accessory={
        <IconButton
          icon={Ellipsis}
          label={`Options for ${getProjectTitle(project)}`}
          testID={`${kind}-menu-button`}
          onPress={() => onOpenMenu(project.id)}
        />
      }
    />
  );
});
