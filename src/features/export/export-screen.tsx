import { Redirect, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EngineSurface } from '@/components/engine-surface';
import { LoopingVideo } from '@/components/looping-video';
import { MessageState } from '@/components/message-state';
import { PortraitFrame } from '@/components/portrait-frame';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/theme';
import type { Composition } from '@/domain/records';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { useComposition } from '@/store/use-records';
import { describeRenderError } from '@/utils/error-messages';

import { SaveToLibraryButton } from './save-to-library-button';
import { ShareButton } from './share-button';
import { useRenderJob } from './use-render-job';

interface ExportAttemptProps {
  composition: Composition;
  onRetry(): void;
  onCancel(): void;
}

function ExportAttempt({ composition, onRetry, onCancel }: ExportAttemptProps): ReactElement {
  const job = useRenderJob(composition.id);
  useWakeLock(job.status === 'running');

  if (job.status === 'failed') {
    return (
      <MessageState
        icon={TriangleAlert}
        title="Could not export"
        message={describeRenderError(job.error, composition)}>
        <Button label="Retry" onPress={onRetry} />
      </MessageState>
    );
  }
  return (
    <View style={styles.content}>
      <PortraitFrame>
        {job.status === 'running' ? <EngineSurface /> : <LoopingVideo path={job.outputUri} />}
      </PortraitFrame>
      {job.status === 'running' ? (
        <>
          <AppText variant="title" isCentered isNumeric>
            {Math.round(job.fraction * 100)}%
          </AppText>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </>
      ) : (
        <>
          <SaveToLibraryButton videoPath={job.outputUri} variant="button" onExportAgain={onRetry} />
          <ShareButton videoPath={job.outputUri} variant="button" />
        </>
      )}
    </View>
  );
}

export function ExportScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const composition = useComposition(projectId);
  const { closeScreen } = useScreenNavigation();
  const [attemptCount, setAttemptCount] = useState(0);
  if (!composition) return <Redirect href="/" />;
  return (
    <Screen>
      <ScreenHeader title="Export" onBack={closeScreen} />
      <ExportAttempt
        key={attemptCount}
        composition={composition}
        onRetry={() => setAttemptCount(attemptCount + 1)}
        onCancel={closeScreen}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, padding: SPACING.md },
});
