import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';

interface StatusMessageProps {
  icon: LucideIcon;
  color: 'white' | 'warning';
  message: string;
}

/** A message over the live picture that, unlike a toast, stays for as long as it is true. */
export function StatusMessage({ icon: Icon, color, message }: StatusMessageProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={[styles.container, { backgroundColor: DARK_PALETTE[color] }]}>
      <Icon size={18} color={DARK_PALETTE.black} />
      <AppText
        variant="footnote"
        color="black"
        isBold
        maxFontSizeMultiplier={1.3}
        style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  text: { flexShrink: 1 },
});
