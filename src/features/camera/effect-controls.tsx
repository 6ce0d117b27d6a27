import Blend from 'lucide-react-native/icons/blend';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';

import { FILTER_STRIP_HEIGHT, FilterStrip } from './filter-strip';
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
    <>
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
      <View style={styles.strip}>
        {isStripOpen && (
          <FilterStrip
            selectedId={options.colorFilterId}
            onSelect={(colorFilterId) => onChangeOptions({ colorFilterId })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The top margin clears the toast. On a very short screen the rail wraps into a second column.
  rail: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xxl,
    marginHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
  strip: { height: FILTER_STRIP_HEIGHT, pointerEvents: 'box-none' },
});
