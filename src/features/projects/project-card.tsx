import type { LucideIcon } from 'lucide-react-native';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { StoredImage } from '@/components/stored-image';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { type Palette, RADII, SPACING, VIDEO_ASPECT_RATIO } from '@/constants/theme';
import { findCoverUri } from '@/domain/covers';
import { hasSegments, isFinished } from '@/domain/project-selectors';
import type { Post, Project } from '@/domain/records';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { getProjectTitle } from './project-names';

const COVER_HEIGHT = 80;

export interface CardStatus {
  icon: LucideIcon;
  label: string;
  iconColor: keyof Palette;
  textColor: keyof Palette;
}

interface ProjectCardProps extends Pick<TouchableProps, 'testID'> {
  project: Project;
  post?: Post;
  details: readonly string[];
  status?: CardStatus;
  /** A button at the trailing edge. */
  accessory: ReactNode;
  /** A row below the others. */
  footer?: ReactNode;
}

/** Returns the screen in which work on a draft continues. */
export function getDraftPathname(project: Project): string {
  if (project.edit.pendingSegments.length > 0) return '/import';
  return hasSegments(project) ? '/editor' : '/camera';
}

/** A row that plays a post or a finished video, or opens a draft. */
export function ProjectCard({
  project,
  post,
  details,
  status,
  accessory,
  footer,
  testID,
}: ProjectCardProps): ReactElement {
  const palette = usePalette();
  const { openScreen } = useScreenNavigation();
  const title = getProjectTitle(project);
  const detail = details.join(' · ');

  function openProject(): void {
    if (post) return openScreen('/post', { postId: post.id });
    openScreen(isFinished(project) ? '/export' : getDraftPathname(project), {
      projectId: project.id,
    });
  }

  return (
    <View style={[styles.card, { backgroundColor: palette.surface }]}>
      <View style={styles.row}>
        <Touchable
          aria-label={[title, detail, status?.label].filter(Boolean).join(', ')}
          testID={testID}
          style={styles.summary}
          onPress={openProject}>
          <StoredImage
            path={post?.thumbnailUri ?? findCoverUri(project)}
            fallback={<Film size={20} color={palette.secondaryText} />}
            style={styles.cover}
          />
          <View style={styles.labels}>
            <AppText isBold numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <AppText variant="footnote" color="secondaryText" isNumeric>
              {detail}
            </AppText>
            {status && (
              <View style={styles.status}>
                <status.icon size={14} color={palette[status.iconColor]} />
                <AppText variant="footnote" color={status.textColor} style={styles.statusLabel}>
                  {status.label}
                </AppText>
              </View>
            )}
          </View>
        </Touchable>
        {accessory}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.md, marginTop: SPACING.sm, borderRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    padding: SPACING.sm,
    paddingRight: 0,
  },
  cover: {
    width: COVER_HEIGHT * VIDEO_ASPECT_RATIO,
    height: COVER_HEIGHT,
    borderRadius: RADII.thumbnail,
  },
  labels: { flex: 1, gap: SPACING.xxs },
  // A right-to-left name stays beside its cover.
  title: { textAlign: 'left' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusLabel: { flexShrink: 1 },
});
