import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';

/** This many touch targets fit the narrowest screen. */
const MAX_COLUMN_COUNT = 7;

export interface Option<Value> {
  value: Value;
  text: string;
  testID: string;
}

interface OptionRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A labelled segmented control, in as many equal rows as its options need. */
export function OptionRow<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const columnCount = Math.ceil(options.length / Math.ceil(options.length / MAX_COLUMN_COUNT));
  const selectedIndex = options.findIndex(({ value }) => value === selectedValue);
  return (
    <View style={styles.container}>
      <AppText variant="footnote" isBold>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(({ value, text, testID }, index) => (
          <Touchable
            key={testID}
            role="radio"
            aria-checked={index === selectedIndex}
            testID={testID}
            style={[styles.target, { flexBasis: `${Math.floor(99 / columnCount)}%` }]}
            onPress={() => onSelect(value)}>
            <View style={[styles.chip, index === selectedIndex && styles.selectedChip]}>
              <AppText
                variant="detail"
                color={index === selectedIndex ? 'black' : 'text'}
                isBold
                isNumeric
                maxFontSizeMultiplier={1.4}>
                {text}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xxs, marginBottom: SPACING.sm },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.button,
    backgroundColor: DARK_PALETTE.surface,
  },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button - 3,
  },
  selectedChip: { backgroundColor: DARK_PALETTE.white },
});
