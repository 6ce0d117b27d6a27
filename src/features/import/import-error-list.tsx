import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { useTapGuardOnClose } from '@/components/screen';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';

interface ImportErrorListProps {
  messages: readonly string[];
  onDismiss(): void;
}

/** Says why videos were not added. Unlike a toast, it scrolls and stays until it is dismissed. */
export function ImportErrorList({ messages, onDismiss }: ImportErrorListProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(messages.join(' ')), [messages]);
  useTapGuardOnClose();
  return (
    <View role="alert" testID="refusal-list" style={styles.panel}>
      <View style={styles.titleRow}>
        <TriangleAlert size={18} color={DARK_PALETTE.warning} />
        <AppText variant="detail" isBold style={styles.title}>
          {messages.length > 1 ? `${messages.length} files not added` : 'Not added'}
        </AppText>
        <IconButton icon={X} label="Dismiss" onPress={onDismiss} />
      </View>
      <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.messages}>
        {messages.map((message, index) => (
          <AppText key={index} variant="footnote">
            {message}
          </AppText>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '20%',
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: DARK_PALETTE.warning,
    backgroundColor: DARK_PALETTE.sheet,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  title: { flex: 1 },
  messages: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
