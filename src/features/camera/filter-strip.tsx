import { memo, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { ControlCaption } from '@/components/control-caption';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import { listAssets } from '@/pipeline/catalogue';
import { useServices } from '@/services/services';

import { FilterLayers } from './live-effects';

const OPTION_WIDTH = 58;
const SWATCH_SIZE = 40;
const FILTER_OPTIONS = [{ id: null, name: 'None' }, ...listAssets('filter')];

/** A small landscape with sky, highlight, skin and foliage tones, as the filter changes it. */
const FilterSwatch = memo(function FilterSwatch({ id }: { id: string | null }): ReactElement {
  return (
    <View style={styles.swatch}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox="0 0 44 44">
        <Rect width={44} height={44} fill="#7DB7E3" />
        <Circle cx={29} cy={14} r={6} fill="#FBF1D5" />
        <Path d="M0 30L14 15L30 32L44 26V44H0z" fill="#D29873" />
        <Path d="M0 35Q14 28 24 33T44 30V44H0z" fill="#3F7D58" />
      </Svg>
      <FilterLayers colorFilterId={id} />
    </View>
  );
});

interface FilterStripProps {
  selectedId: string | null;
  onSelect(colorFilterId: string | null): void;
}

export function FilterStrip({ selectedId, onSelect }: FilterStripProps): ReactElement {
  const { haptics } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const selectedCenter =
    (FILTER_OPTIONS.findIndex(({ id }) => id === selectedId) + 0.5) * OPTION_WIDTH;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.options}
      onLayout={({ nativeEvent: { layout } }) =>
        scrollRef.current?.scrollTo({
          x: Math.max(0, selectedCenter - layout.width / 2),
          animated: false,
        })
      }>
      {FILTER_OPTIONS.map(({ id, name }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => {
              if (isSelected) return;
              haptics.playPattern('selection');
              onSelect(id);
            }}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <FilterSwatch id={id} />
            </View>
            <ControlCaption isHighlighted={isSelected}>{name}</ControlCaption>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, borderRadius: RADII.card, backgroundColor: DARK_PALETTE.videoControl },
  options: { paddingVertical: SPACING.xs + SPACING.xxs },
  option: { width: OPTION_WIDTH, alignItems: 'center', gap: SPACING.xxs },
  ring: { padding: 3, borderRadius: RADII.pill },
  selectedRing: { backgroundColor: DARK_PALETTE.white },
  swatch: { overflow: 'hidden', borderRadius: SWATCH_SIZE / 2, isolation: 'isolate' },
});
