import Play from 'lucide-react-native/icons/play';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { LoopingVideo } from '@/components/looping-video';
import { HEADER_HEIGHT } from '@/components/screen-header';
import { DARK_PALETTE, RADII, SPACING, VIDEO_ASPECT_RATIO } from '@/constants/theme';
import type { Post } from '@/domain/records';
import { formatMinutesSeconds } from '@/utils/format';
import { formatDay } from '@/utils/format-date';

interface PostPlayerProps {
  post: Post;
  /** Pauses playback without changing the user's choice. */
  isSuspended: boolean;
  /** Controls, placed within the picture. */
  children: ReactNode;
}

/** Loops the whole picture, uncropped. A tap pauses or resumes it. */
export function PostPlayer({ post, isSuspended, children }: PostPlayerProps): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  return (
    <View style={styles.player}>
      <View style={styles.headerSpace} />
      <View style={styles.picture}>
        <LoopingVideo path={post.videoUri} isPaused={isPaused || isSuspended} />
        <Pressable
          role="button"
          aria-label={isPaused ? 'Play' : 'Pause'}
          style={styles.tapArea}
          onPress={() => setIsPaused(!isPaused)}>
          {isPaused && (
            <View style={styles.playSymbol}>
              <Play size={32} color={DARK_PALETTE.white} fill={DARK_PALETTE.white} />
            </View>
          )}
        </Pressable>
        {children}
      </View>
      <View style={styles.summary}>
        <AppText variant="footnote" isBold isNumeric>
          {`${formatDay(post.createdAt)} · ${formatMinutesSeconds(post.durationMs)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // A tall screen shows the picture below the header row; a 9:16 screen shows it behind.
  headerSpace: { height: HEADER_HEIGHT, flexShrink: 1 },
  picture: { width: '100%', maxHeight: '100%', aspectRatio: VIDEO_ASPECT_RATIO },
  tapArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playSymbol: { padding: 20, borderRadius: RADII.pill, backgroundColor: DARK_PALETTE.videoControl },
  summary: {
    position: 'absolute',
    top: SPACING.md - SPACING.xxs,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.backdrop,
    pointerEvents: 'none',
  },
});
