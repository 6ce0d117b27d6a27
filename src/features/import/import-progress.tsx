import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { EngineSurface } from '@/components/engine-surface';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import { isCancellationError } from '@/pipeline/render-error';
import { useServices } from '@/services/services';

import type { ImportState } from './use-video-import';

/** The busy state. It hosts the engine while files are checked. */
export function ImportProgress({ state }: { state: ImportState }): ReactElement {
  const { engineClient } = useServices();
  const [restartCount, setRestartCount] = useState(0);
  // A file that ends the engine must not fail the files after it.
  useEffect(
    () =>
      engineClient.addListener((event) => {
        if (event.type !== 'disconnected' || isCancellationError(event.error)) return;
        setRestartCount((count) => count + 1);
      }),
    [engineClient],
  );

  const isChecking = state.phase === 'checking';
  const label = isChecking
    ? `Adding video ${state.fileIndex + 1} of ${state.fileCount}…`
    : 'Getting your videos…';
  return (
    <>
      {isChecking && <EngineSurface key={restartCount} />}
      <View accessible role="progressbar" aria-label={label} aria-busy style={styles.status}>
        <ActivityIndicator aria-hidden size="large" color={DARK_PALETTE.white} />
        <AppText variant="detail" color="white" isCentered isNumeric>
          {label}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md, padding: SPACING.md },
});
