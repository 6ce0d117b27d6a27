import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface RefusalListProps {
  refusals: readonly string[];
  onDismiss(): void;
}

/** Says why videos were not added. Unlike a toast, it scrolls and stays until it is dismissed. */
export function RefusalList({ refusals, onDismiss }: RefusalListProps): ReactElement {
  const palette = usePalette();
  useEffect(() => AccessibilityInfo.announceForAccessibility(refusals.join(' ')), [refusals]);
  return (
    <View
      role="alert"
      testID="refusal-list"
      style={[styles.panel, { backgroundColor: palette.surface, borderColor: palette.warning }]}>
      <View style={styles.titleRow}>
        <TriangleAlert size={18} color={palette.warning} />
        <AppText variant="detail" isBold style={styles.title}>
          {refusals.length > 1 ? `${refusals.length} files not added` : 'Not added'}
        </AppText>
        <IconButton icon={X} label="Dismiss" onPress={onDismiss} />
      </View>
      <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.messages}>
        {refusals.map((refusal, index) => (
          <AppText key={index} variant="footnote">
            {refusal}
          </AppText>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '25%',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  title: { flex: 1 },
  messages: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
