import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';

interface TabBarProps<Name extends string> {
  label: string;
  names: readonly Name[];
  selectedName: Name;
  /** The secondary style, for a bar below another. */
  isSecondary?: boolean;
  onSelect(name: NoInfer<Name>): void;
}

/** Tabs that share the width, and scroll when they exceed it. */
export function TabBar<Name extends string>({
  label,
  names,
  selectedName,
  isSecondary = false,
  onSelect,
}: TabBarProps<Name>): ReactElement {
  const selectedTextColor = isSecondary ? 'text' : 'black';
  const backgroundColor = isSecondary ? DARK_PALETTE.surfacePressed : DARK_PALETTE.white;
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}>
      {names.map((name) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => onSelect(name)}>
            <View style={[styles.chip, isSelected && { backgroundColor }]}>
              <AppText
                variant="footnote"
                color={isSelected ? selectedTextColor : 'secondaryText'}
                isBold
                maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
});
