import Film from 'lucide-react-native/icons/film';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { StoredImage } from '@/components/stored-image';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { findFirstThumbnailUri } from '@/domain/thumbnails';
import { usePalette } from '@/hooks/use-palette';

interface ProjectCardProps extends Pick<TouchableProps, 'onPress' | 'style' | 'testID'> {
  project: Project;
  title: string;
  detail: string;
  warning?: string;
  /** An icon or a button at the trailing edge. */
  children: ReactNode;
}

export function ProjectCard({
  project,
  title,
  detail,
  warning,
  style,
  children,
  ...touchableProps
}: ProjectCardProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={style}>
      <Touchable
        aria-label={[title, detail, warning].filter(Boolean).join(', ')}
        {...touchableProps}
        style={[styles.card, { backgroundColor: palette.surface }]}>
        <StoredImage
          path={findFirstThumbnailUri(project)}
          fallback={<Film size={20} color={palette.secondaryText} />}
          style={styles.cover}
        />
        <View style={styles.labels}>
          <AppText isBold numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="footnote" color="secondaryText" isNumeric>
            {detail}
          </AppText>
          {warning !== undefined && (
            <AppText variant="footnote" color="accentText" isBold>
              {warning}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.accessory}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    padding: SPACING.sm,
    paddingRight: MIN_TARGET_SIZE + SPACING.xs,
    borderRadius: RADII.card,
  },
  cover: { width: 44, height: 60, borderRadius: RADII.thumbnail },
  labels: { flex: 1, gap: SPACING.xxs },
  // A sibling of the card, because screen readers cannot reach a button inside a button.
  accessory: {
    position: 'absolute',
    top: 0,
    right: SPACING.xs,
    bottom: 0,
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
