import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';

import { OptionChip } from './option-chip';

const SWATCH_SIZE = 34;
const SWATCHES = [
  { name: 'White', color: '#FFFFFF' },
  { name: 'Black', color: '#000000' },
  { name: 'Red', color: '#FF383C' },
  { name: 'Orange', color: '#FF8D28' },
  { name: 'Yellow', color: '#FFE600' },
  { name: 'Green', color: '#30D158' },
  { name: 'Mint', color: '#7FF0D2' },
  { name: 'Sky Blue', color: '#5CD3FF' },
  { name: 'Blue', color: '#0A6CFF' },
  { name: 'Navy', color: '#14235C' },
  { name: 'Purple', color: '#9B51F0' },
  { name: 'Pink', color: '#FF5FA8' },
  { name: 'Blush', color: '#FFCFDD' },
  { name: 'Cream', color: '#FFF1CF' },
  { name: 'Brown', color: '#7A4A2B' },
  { name: 'Grey', color: '#8E8E93' },
];

interface ColorListProps {
  label: string;
  selectedColor: string | null;
  onSelect(color: string): void;
  /** Adds None as the first option. */
  onClear?(): void;
}

export function ColorList({
  label,
  selectedColor,
  onSelect,
  onClear,
}: ColorListProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  function revealSelection(): void {
    const index = SWATCHES.findIndex(({ color }) => color === selectedColor);
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, index - 4) * MIN_TARGET_SIZE,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={revealSelection}>
      {onClear && (
        <OptionChip
          label="None"
          isSelected={selectedColor === null}
          style={styles.chip}
          onPress={onClear}>
          <Ban size={SWATCH_SIZE} color={DARK_PALETTE.secondaryText} strokeWidth={1.5} />
        </OptionChip>
      )}
      {SWATCHES.map(({ name, color }) => (
        <OptionChip
          key={name}
          label={name}
          isSelected={color === selectedColor}
          style={styles.chip}
          onPress={() => onSelect(color)}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </OptionChip>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  chip: { width: MIN_TARGET_SIZE, borderRadius: RADII.pill, backgroundColor: 'transparent' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: DARK_PALETTE.hairline,
  },
});
