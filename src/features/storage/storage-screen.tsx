import { useIsFocused } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { MessageState } from '@/components/message-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { StorageRow } from './storage-row';
import { StorageSummary } from './storage-summary';
import { measureStorage, type StorageUsage } from './storage-usage';

type Measurement = StorageUsage | 'pending' | 'failed';

/** Measures when the screen gains focus, and when the returned function is called. */
function useStorageUsage(): [Measurement, () => void] {
  const { fileStorage } = useServices();
  const store = useRecordStore();
  const isFocused = useIsFocused();
  const [measurement, setMeasurement] = useState<Measurement>('pending');
  const [requestCount, requestMeasurement] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    measureStorage(fileStorage, store).then(
      (usage) => isCurrent && setMeasurement(usage),
      (error: unknown) => {
        logError('Measuring storage', error);
        if (isCurrent) setMeasurement('failed');
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [fileStorage, store, isFocused, requestCount]);

  return [measurement, requestMeasurement];
}

function StorageContent(): ReactElement {
  const [usage, requestMeasurement] = useStorageUsage();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  if (usage === 'pending') {
    return (
      <ActivityIndicator aria-label="Measuring" color={palette.secondaryText} style={styles.fill} />
    );
  }
  if (usage === 'failed') {
    return (
      <MessageState
        icon={TriangleAlert}
        title="Could not measure storage"
        message="Your drafts and videos are safe.">
        <Button label="Retry" onPress={requestMeasurement} />
      </MessageState>
    );
  }
  return (
    <FlatList
      data={usage.projects}
      keyExtractor={({ project }) => project.id}
      renderItem={({ item }) => <StorageRow usage={item} onChange={requestMeasurement} />}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      ListHeaderComponent={
        <>
          <StorageSummary usage={usage} onChange={requestMeasurement} />
          {usage.projects.length > 0 && (
            <AppText role="heading" variant="heading" style={styles.heading}>
              Largest first
            </AppText>
          )}
        </>
      }
    />
  );
}

export function StorageScreen(): ReactElement {
  const { closeScreen } = useScreenNavigation();
  return (
    <Screen extendsToBottom>
      <ScreenHeader title="Storage" onBack={closeScreen} />
      <StorageContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
