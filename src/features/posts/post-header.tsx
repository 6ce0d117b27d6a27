import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { HEADER_HEIGHT } from '@/components/screen-header';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import type { Post } from '@/domain/records';
import { formatMinutesSeconds } from '@/utils/format';
import { formatDay } from '@/utils/format-date';

interface PostHeaderProps {
  post: Post;
  name: string | null;
  onBack(): void;
  onRename(): void;
  onDelete(): void;
}

/** Lies over the top of the screen, where Delete is furthest from the thumb. */
export function PostHeader({
  post,
  name,
  onBack,
  onRename,
  onDelete,
}: PostHeaderProps): ReactElement {
  const title = `${name ?? formatDay(post.createdAt)} · ${formatMinutesSeconds(post.durationMs)}`;
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="video"
        testID="back-button"
        onPress={onBack}
      />
      <Touchable
        aria-label={`Rename ${title}`}
        testID="rename-button"
        style={styles.titleTarget}
        onPress={onRename}>
        <View style={styles.title}>
          <AppText variant="footnote" isBold isNumeric numberOfLines={1} style={styles.titleText}>
            {title}
          </AppText>
          <View>
            <TextCursorInput size={14} color={DARK_PALETTE.white} />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        label="Delete"
        variant="video"
        testID="delete-button"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    zIndex: 1,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  titleTarget: { minHeight: MIN_TARGET_SIZE, flexShrink: 1, justifyContent: 'center' },
  titleText: { flexShrink: 1 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
  },
});
