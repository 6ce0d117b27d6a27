import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement, useReducer } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { getDurationMs } from '@/domain/timeline';
import { useAppStateListener } from '@/hooks/use-app-state';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { formatCount, formatMinutesSeconds } from '@/utils/format';
import { formatDay, formatWeekdayTime } from '@/utils/format-date';

import { ProjectCard } from './project-card';
import { useMissingFileCount } from './use-missing-file-count';

interface DraftRowProps {
  project: Project;
  onOpenMenu(project: Project): void;
}

export const DraftRow = memo(function DraftRow({
  project,
  onOpenMenu,
}: DraftRowProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const { segments } = project.edit;
  const missingCount = useMissingFileCount(segments.map(({ fileUri }) => fileUri));
  // The day is relative to the current date, which can change while the app is in the background.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useAppStateListener(forceRender);
  const title = formatWeekdayTime(project.updatedAt);
  const details = [
    formatCount(segments.length, 'clip'),
    formatMinutesSeconds(getDurationMs(project.edit)),
    formatDay(project.updatedAt),
  ];

  return (
    <ProjectCard
      project={project}
      title={title}
      detail={details.join(' · ')}
      warning={missingCount > 0 ? `${formatCount(missingCount, 'clip')} missing` : undefined}
      testID="draft-card"
      style={styles.card}
      onPress={() =>
        openScreen(segments.length > 0 ? '/editor' : '/camera', { projectId: project.id })
      }>
      <IconButton
        icon={Ellipsis}
        label={`Options for the draft from ${title}`}
        testID="draft-menu-button"
        onPress={() => onOpenMenu(project)}
      />
    </ProjectCard>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.md, marginTop: SPACING.sm },
});
