import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EngineSurface } from '@/components/engine-surface';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import { EMPTY_EDIT } from '@/domain/record-factories';
import { StorageButton } from '@/features/storage/storage-button';
import { describeFileError, describeRenderError } from '@/render/error-messages';
import { obtainSmallerCopy } from '@/render/smaller-copy';
import { useServices } from '@/services/services';

import { describeRemainingTime } from './export-job';
import { ProgressRing } from './progress-ring';
import { useExportJob } from './use-export-job';

interface CopyProgressProps {
  videoUri: string;
  maxByteCount: number;
  onFinished(path: string): void;
}

/** Makes a smaller copy while it is mounted, and hosts the engine for that. */
export function CopyProgress({
  videoUri,
  maxByteCount,
  onFinished,
}: CopyProgressProps): ReactElement | null {
  const services = useServices();
  const { job, retryExport } = useExportJob(
    (onProgress, signal) =>
      obtainSmallerCopy(services, { videoUri, maxByteCount, onProgress, signal }),
    null,
  );

  const reportFinished = useEffectEvent(onFinished);
  useEffect(() => {
    if (job.status === 'finished') reportFinished(job.outputUri);
  }, [job]);

  if (job.status === 'failed') {
    const { error } = job;
    return (
      <View style={styles.failure}>
        <AppText role="alert" variant="detail" isCentered>
          {describeFileError('This video', error) ?? describeRenderError(error, EMPTY_EDIT)}
        </AppText>
        {error.code === 'insufficientSpace' ? (
          <StorageButton />
        ) : (
          <Button label="Retry" icon={RotateCw} onPress={retryExport} />
        )}
      </View>
    );
  }
  if (job.status !== 'running') return null;
  return (
    <View style={styles.progress}>
      {/* A WebView that is not on screen stops, so the engine lies under the ring. */}
      <View style={styles.ring}>
        <EngineSurface key={job.attemptId} />
        <ProgressRing fraction={job.fraction} />
      </View>
      <AppText variant="detail" isCentered isNumeric>
        {describeRemainingTime(job.remainingMs)}
      </AppText>
      <AppText variant="footnote" color="secondaryText" isCentered>
        Keep Takelet open until it finishes.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.md, paddingTop: SPACING.sm },
  progress: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  ring: {
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.sheet,
  },
});
