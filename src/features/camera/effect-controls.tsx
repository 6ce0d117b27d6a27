import Blend from 'lucide-react-native/icons/blend';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';

import { FilterStrip } from './filter-strip';
import { ToggleButton } from './toggle-button';
import type { CaptureOptionsProps } from './use-capture-options';

interface EffectControlsProps extends CaptureOptionsProps {
  /** Blur and vignette hold for a whole segment. The filter can change at any time. */
  isBusy: boolean;
}

/** The rail of effects, and the filter strip that it opens. */
export function EffectControls({
  options,
  onChangeOptions,
  isBusy,
}: EffectControlsProps): ReactElement {
  const [isStripOpen, setIsStripOpen] = useState(false);
  const hasFilter = options.colorFilterId !== null;
  return (
    <View style={styles.row}>
      {isStripOpen && (
        <FilterStrip
          selectedId={options.colorFilterId}
          onSelect={(colorFilterId) => onChangeOptions({ colorFilterId })}
        />
      )}
      <View style={styles.rail}>
        <ToggleButton
          icon={Droplet}
          label="Blur"
          caption="Blur"
          testID="blur-button"
          disabled={isBusy}
          isOn={options.blur}
          onToggle={(blur) => onChangeOptions({ blur })}
        />
        <ToggleButton
          icon={CircleDot}
          label="Vignette"
          caption="Vignette"
          testID="vignette-button"
          disabled={isBusy}
          isOn={options.vignette}
          onToggle={(vignette) => onChangeOptions({ vignette })}
        />
        <IconButton
          icon={Blend}
          label="Filters"
          caption="Filters"
          testID="filters-button"
          aria-expanded={isStripOpen}
          variant={isStripOpen || hasFilter ? 'accent' : 'video'}
          onPress={() => setIsStripOpen(!isStripOpen)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  rail: { alignItems: 'center', gap: SPACING.md },
});
