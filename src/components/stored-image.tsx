import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFileUri } from '@/hooks/use-file-uri';
import { usePalette } from '@/hooks/use-palette';

interface StoredImageProps {
  /** Path in app storage. A plain surface is shown without one. */
  path: string | null;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function StoredImage({ path, style, children }: StoredImageProps): ReactElement {
  const { uri } = useFileUri(path);
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.surfacePressed }, style]}>
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="cover"
          style={styles.image}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
