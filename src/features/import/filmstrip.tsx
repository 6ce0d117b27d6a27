import { Image } from 'expo-image';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { deleteCachedFiles } from '@/services/cached-files';
import { useServices } from '@/services/services';
import { logError } from '@/utils/log-error';
import { createSerialQueue } from '@/utils/serial-queue';

export const FILMSTRIP_HEIGHT = 50;
const FRAME_COUNT = 7;
const FRAME_SIZE = 192;

/** Filmstrips load one at a time, so those that have scrolled away can be skipped. */
const enqueueTask = createSerialQueue();

interface FilmstripProps {
  path: string;
  durationMs: number;
}

/** Evenly spaced frames of a whole video. Their files exist for as long as it is mounted. */
export const Filmstrip = memo(function Filmstrip({
  path,
  durationMs,
}: FilmstripProps): ReactElement {
  const { fileStorage, thumbnailExtractor } = useServices();
  const palette = usePalette();
  const [frameUris, setFrameUris] = useState<string[]>([]);

  useEffect(() => {
    let isCurrent = true;
    const timesMs = Array.from(
      { length: FRAME_COUNT },
      (_, index) => ((index + 0.5) * durationMs) / FRAME_COUNT,
    );
    const extraction = enqueueTask(async () =>
      isCurrent ? thumbnailExtractor.extractFrames(path, timesMs, FRAME_SIZE) : [],
    ).catch((error: unknown) => {
      logError(`Creating the filmstrip of ${path}`, error);
      return [];
    });
    void extraction.then((cacheUris) => isCurrent && setFrameUris(cacheUris));
    return () => {
      isCurrent = false;
      void extraction.then((cacheUris) => deleteCachedFiles(fileStorage, cacheUris));
    };
  }, [fileStorage, thumbnailExtractor, path, durationMs]);

  return (
    <View
      aria-hidden
      testID="filmstrip"
      style={[styles.strip, { backgroundColor: palette.surfacePressed }]}>
      {frameUris.map((uri) => (
        <Image
          key={uri}
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          contentFit="cover"
          style={styles.frame}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { height: FILMSTRIP_HEIGHT, flexDirection: 'row', pointerEvents: 'none' },
  frame: { flex: 1 },
});
