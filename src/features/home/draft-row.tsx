import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement, useReducer } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import type { Project, Segment } from '@/domain/records';
import { useAppStateListener } from '@/hooks/use-app-state';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { formatCount, formatMinutesSeconds } from '@/utils/format';
import { formatDay, formatWeekdayTime } from '@/utils/format-date';

import { ProjectCard } from './project-card';
import { useMissingFileCount } from './use-missing-file-count';

interface DraftRowProps {
  project: Project;
  segments: readonly Segment[];
  onOpenMenu(project: Project): void;
}

export const DraftRow = memo(function DraftRow({
  project,
  segments,
  onOpenMenu,
}: DraftRowProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const missingCount = useMissingFileCount(segments.map(({ fileUri }) => fileUri));
  // The day is relative to the current date, which can change while the app is in the background.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useAppStateListener(forceRender);
  const title = formatWeekdayTime(project.updatedAt);
  const details = [
    formatCount(segments.length, 'clip'),
    formatMinutesSeconds(project.totalDurationMs),
    formatDay(project.updatedAt),
  ];

  return (
    <ProjectCard
      segments={segments}
      title={title}
      detail={details.join(' · ')}
      warning={missingCount > 0 ? `${formatCount(missingCount, 'clip')} missing` : undefined}
      testID="draft-card"
      style={styles.card}
      onPress={() => openScreen('/editor', { projectId: project.id })}>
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
