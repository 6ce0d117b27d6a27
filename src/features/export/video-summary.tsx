import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { probeVideo } from '@/render/probe';
import { useServices } from '@/services/services';
import { formatByteCount, formatMinutesSeconds } from '@/utils/format';
import { tryOperation } from '@/utils/log-error';

interface VideoSummaryProps {
  videoPath: string;
  durationMs: number;
}

/** A pill with the video's length, and its resolution and size once the file has been read. */
export function VideoSummary({ videoPath, durationMs }: VideoSummaryProps): ReactElement {
  const { fileStorage } = useServices();
  const palette = usePalette();
  const [fileDetails, setFileDetails] = useState<string[]>([]);

  useEffect(() => {
    void tryOperation(`Inspecting ${videoPath}`, async () => {
      const byteCount = await fileStorage.getByteCount(videoPath);
      if (byteCount === null) return;
      const { width, height } = await probeVideo(fileStorage, videoPath);
      setFileDetails([`${width}×${height}`, formatByteCount(byteCount)]);
    });
  }, [fileStorage, videoPath]);

  return (
    <View style={[styles.pill, { borderColor: palette.hairline }]}>
      <AppText variant="footnote" color="secondaryText" isCentered isNumeric testID="video-summary">
        {[formatMinutesSeconds(durationMs), ...fileDetails].join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
