import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { type Palette, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/store/use-records';
import { formatByteCount } from '@/utils/format';

import { clearCache, listProjectIdsWithUndoFiles } from './storage-actions';
import type { StorageUsage } from './storage-usage';

interface Category {
  label: string;
  byteCount: number;
  color: keyof Palette;
}

function listCategories({
  totalByteCount,
  cacheByteCount,
  mediaByteCount,
}: StorageUsage): Category[] {
  const projectByteCount = totalByteCount - cacheByteCount - mediaByteCount;
  return [
    { label: 'Videos and clips', byteCount: projectByteCount, color: 'accent' },
    { label: 'Music and GIFs', byteCount: mediaByteCount, color: 'text' },
    { label: 'Cache', byteCount: cacheByteCount, color: 'hairline' },
  ];
}

interface StorageSummaryProps {
  usage: StorageUsage;
  onChange(): void;
}

/** The space that Takelet uses, by category, and Clear Cache. */
export function StorageSummary({ usage, onChange }: StorageSummaryProps): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const palette = usePalette();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'clearing'>('idle');
  const categories = listCategories(usage);

  async function handleClear(): Promise<void> {
    setStatus('clearing');
    await clearCache(services, store);
    setStatus('idle');
    onChange();
  }

  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="title" isNumeric testID="storage-total">
          {formatByteCount(usage.totalByteCount)}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {`Used by Takelet · ${formatByteCount(usage.freeByteCount)} free`}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: palette.surface }]}>
        {categories.map(({ label, byteCount, color }) => (
          <View key={label} style={{ flexGrow: byteCount, backgroundColor: palette[color] }} />
        ))}
      </View>
      <View style={styles.legend}>
        {categories.map(({ label, byteCount, color }) => (
          <View key={label} accessible testID="storage-category" style={styles.category}>
            <View style={[styles.swatch, { backgroundColor: palette[color] }]} />
            <AppText variant="detail" style={styles.categoryLabel}>
              {label}
            </AppText>
            <AppText variant="detail" color="secondaryText" isNumeric>
              {formatByteCount(byteCount)}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        label="Clear Cache"
        variant="secondary"
        isCompact
        isBusy={status === 'clearing'}
        testID="clear-cache-button"
        onPress={() =>
          listProjectIdsWithUndoFiles(store).length > 0
            ? setStatus('confirming')
            : void handleClear()
        }
      />
      <AppText variant="footnote" color="secondaryText" isCentered>
        Your videos and drafts stay as they are.
      </AppText>
      {status === 'confirming' && (
        <ConfirmDialog
          title="Clear the cache?"
          message="Undo will no longer bring back clips that you removed."
          confirmLabel="Clear"
          onConfirm={() => void handleClear()}
          onDismiss={() => setStatus('idle')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm + SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  bar: { height: 10, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.pill },
  legend: { gap: SPACING.xs },
  category: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  categoryLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});
