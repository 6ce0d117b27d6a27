import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { getDurationMs } from '@/domain/timeline';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { formatMinutesSeconds } from '@/utils/format';

import { ProjectCard } from './project-card';

interface PendingExportsProps {
  projects: readonly Project[];
}

/**
 * Puts each finished video that is neither saved nor posted one tap from Home. iOS can restart the
 * app when the user leaves the Export screen to grant photo library access.
 */
export function PendingExports({ projects }: PendingExportsProps): ReactElement | null {
  const { openScreen } = useScreenNavigation();
  const palette = usePalette();

  function renderCard(project: Project, style: ViewStyle): ReactElement {
    return (
      <ProjectCard
        project={project}
        title="Your video is ready"
        detail={`${formatMinutesSeconds(getDurationMs(project.edit))} · Save, share or post it`}
        testID="pending-export-card"
        style={style}
        onPress={() => openScreen('/export', { projectId: project.id })}>
        <View style={styles.chevron}>
          <ChevronRight size={22} color={palette.accent} />
        </View>
      </ProjectCard>
    );
  }

  if (projects.length === 0) return null;
  if (projects.length === 1) return renderCard(projects[0], styles.singleCard);
  return (
    <FlatList
      horizontal
      data={projects}
      renderItem={({ item }) => renderCard(item, styles.listCard)}
      initialNumToRender={2}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  singleCard: { marginHorizontal: SPACING.md, marginVertical: SPACING.xs },
  list: { paddingHorizontal: SPACING.md - SPACING.xs },
  // Narrower than a phone, so that the next card shows.
  listCard: { width: 292, margin: SPACING.xs },
  chevron: { pointerEvents: 'none' },
});
