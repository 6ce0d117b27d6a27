import Play from 'lucide-react-native/icons/play';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { LoopingVideo } from '@/components/looping-video';
import { HEADER_HEIGHT } from '@/components/screen-header';
import { DARK_PALETTE, RADII, VIDEO_ASPECT_RATIO } from '@/constants/theme';

interface PostPlayerProps {
  path: string;
  /** Pauses playback without changing the user's choice. */
  isSuspended: boolean;
  /** Controls, placed within the picture. */
  children: ReactNode;
}

/** Loops the whole picture, uncropped. A tap pauses or resumes it. */
export function PostPlayer({ path, isSuspended, children }: PostPlayerProps): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  return (
    <View style={styles.player}>
      <View style={styles.headerSpace} />
      <View style={styles.picture}>
        <LoopingVideo path={path} isPaused={isPaused || isSuspended} />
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
});
