import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { StoredImage } from '@/components/stored-image';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, RADII, SPACING, VIDEO_ASPECT_RATIO } from '@/constants/theme';
import type { Post } from '@/domain/records';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { formatMinutesSeconds } from '@/utils/format';
import { formatDay } from '@/utils/format-date';

import { GRID_COLUMN_COUNT } from './home-rows';
import { useMissingFileCount } from './use-missing-file-count';

function PostTile({ post }: { post: Post }): ReactElement {
  const { openScreen } = useScreenNavigation();
  const palette = usePalette();
  const isMissing = useMissingFileCount([post.videoUri]) > 0;
  const duration = formatMinutesSeconds(post.durationMs);
  const label = `${isMissing ? 'Video missing' : 'Video'}, ${duration}, ${formatDay(post.createdAt)}`;

  return (
    <Touchable
      aria-label={post.liked ? `${label}, liked` : label}
      testID="post-tile"
      onPress={() => openScreen('/post', { postId: post.id })}>
      <StoredImage
        path={post.thumbnailUri}
        fallback={!isMissing && <Play size={28} color={palette.secondaryText} />}
        style={styles.thumbnail}>
        {isMissing ? (
          <View style={styles.missingNotice}>
            <VideoOff size={24} color={palette.white} />
            <AppText variant="footnote" color="white" isBold isCentered>
              Video missing
            </AppText>
          </View>
        ) : (
          <View style={styles.badgeRow}>
            <View style={styles.badge}>
              <AppText variant="caption" color="white" isBold isNumeric>
                {duration}
              </AppText>
            </View>
            {post.liked && (
              <View style={styles.badge}>
                <Heart size={12} color={DARK_PALETTE.accent} fill={DARK_PALETTE.accent} />
                <AppText variant="caption" color="white" isBold isNumeric>
                  {post.likeCount}
                </AppText>
              </View>
            )}
          </View>
        )}
      </StoredImage>
    </Touchable>
  );
}

/** One row of the grid. Empty cells keep the tiles of a partial row at their column width. */
export const PostRow = memo(function PostRow({ posts }: { posts: Post[] }): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) => {
        const post = posts.at(columnIndex);
        return (
          <View key={post?.id ?? columnIndex} style={styles.cell}>
            {post && <PostTile key={post.thumbnailUri} post={post} />}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xxs, paddingTop: SPACING.xxs },
  cell: { flex: 1 },
  thumbnail: { width: '100%', aspectRatio: VIDEO_ASPECT_RATIO, justifyContent: 'flex-end' },
  missingNotice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: DARK_PALETTE.backdrop,
  },
  badgeRow: { flexDirection: 'row', justifyContent: 'space-between', padding: 6 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
  },
});
