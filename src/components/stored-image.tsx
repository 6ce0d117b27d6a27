import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFileUri } from '@/hooks/use-file-uri';
import { usePalette } from '@/hooks/use-palette';

import { RotatedView } from './rotated-view';

interface StoredImageProps {
  /** Path in app storage. A plain surface is shown without one. */
  path: string | null;
  /** Of the image, clockwise in degrees. */
  rotation?: number;
  /** Centred on the surface when `path` is null or its file is missing. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function StoredImage({
  path,
  rotation = 0,
  fallback,
  style,
  children,
}: StoredImageProps): ReactElement {
  const { uri, isMissing } = useFileUri(path);
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.surfacePressed }, style]}>
      {uri !== null && (
        <RotatedView rotation={rotation}>
          <Image
            source={{ uri }}
            accessibilityLabel=""
            cachePolicy="memory"
            contentFit="cover"
            style={styles.image}
          />
        </RotatedView>
      )}
      {(path === null || isMissing) && (
        <View style={[styles.image, styles.fallback]}>{fallback}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  fallback: { alignItems: 'center', justifyContent: 'center' },
});
