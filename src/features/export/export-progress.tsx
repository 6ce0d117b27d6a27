import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EngineSurface } from '@/components/engine-surface';
import { StoredImage } from '@/components/stored-image';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import { useServices } from '@/services/services';

import { describeRemainingTime } from './export-job';
import { ControlRow, ExportLayout } from './export-layout';
import { ProgressRing } from './progress-ring';

interface ExportProgressProps {
  /** Shown until the engine draws a frame, which it never does when the video is copied. */
  coverPath: string | null;
  fraction: number;
  remainingMs: number | null;
  onCancel(): void;
}

/** Hosts the engine for one export attempt, and shows its frames under the progress ring. */
export function ExportProgress({
  coverPath,
  fraction,
  remainingMs,
  onCancel,
}: ExportProgressProps): ReactElement {
  const { engineClient } = useServices();
  const [hasEngineFrame, setHasEngineFrame] = useState(false);
  useEffect(
    () =>
      engineClient.addListener(({ type }) => {
        if (type === 'playback') setHasEngineFrame(true);
      }),
    [engineClient],
  );

  return (
    <ExportLayout
      picture={
        <>
          <EngineSurface />
          {!hasEngineFrame && (
            <View testID="export-cover" style={StyleSheet.absoluteFill}>
              <StoredImage path={coverPath} style={StyleSheet.absoluteFill} />
            </View>
          )}
          <View style={styles.ringContainer}>
            <ProgressRing fraction={fraction} />
          </View>
        </>
      }>
      <View style={styles.status}>
        <AppText role="heading" variant="heading" isCentered>
          Exporting your video
        </AppText>
        <AppText variant="detail" color="secondaryText" isCentered isNumeric>
          {describeRemainingTime(remainingMs)}
        </AppText>
      </View>
      {/* Done replaces Cancel, so a tap that comes too late neither saves nor posts. */}
      <ControlRow>
        <AppText variant="footnote" color="secondaryText">
          Keep Takelet open until it finishes.
        </AppText>
        <Button
          label="Cancel"
          variant="secondary"
          testID="cancel-export-button"
          onPress={onCancel}
        />
      </ControlRow>
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  ringContainer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_PALETTE.videoControl,
  },
  status: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
