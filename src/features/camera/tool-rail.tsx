import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlCaption } from '@/components/control-caption';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import { findAsset } from '@/pipeline/catalogue';

import { formatTimerSummary, formatTimerValue } from './timer-text';
import { ToggleButton } from './toggle-button';
import { type CaptureOptionsProps, getFlipChanges } from './use-capture-options';

export const RAIL_WIDTH = 60;
const BUTTON_SIZE = 36;

/** An active tool's value, beside its button. */
function ToolValue({ value }: { value?: string }): ReactElement | null {
  if (!value) return null;
  return (
    <View style={styles.value}>
      <ControlCaption isHighlighted>{value}</ControlCaption>
    </View>
  );
}

interface ToolRailProps extends CaptureOptionsProps {
  isFilterStripOpen: boolean;
  onToggleFilterStrip(): void;
  onOpenTimer(): void;
}

export function ToolRail({
  options,
  onChangeOptions,
  isFilterStripOpen,
  onToggleFilterStrip,
  onOpenTimer,
}: ToolRailProps): ReactElement {
  const flipChanges = getFlipChanges(options);
  const timerValue = formatTimerValue(options);
  const filterName = findAsset('filter', options.colorFilterId)?.name;
  const renderToggle = (
    key: 'isAlignOn' | 'blur' | 'vignette',
    icon: LucideIcon,
    label: string,
    testID: string,
  ): ReactElement => (
    <ToggleButton
      icon={icon}
      label={label}
      caption={label}
      size={BUTTON_SIZE}
      testID={testID}
      isOn={options[key]}
      onToggle={(isOn) => onChangeOptions({ [key]: isOn })}
    />
  );
  return (
    <View style={styles.rail}>
      <IconButton
        icon={SwitchCamera}
        label={`Flip to ${flipChanges.facing} camera`}
        caption="Flip"
        variant="video"
        size={BUTTON_SIZE}
        testID="switch-camera-button"
        onPress={() => onChangeOptions(flipChanges)}
      />
      <View>
        <IconButton
          icon={Timer}
          label={`Timer: ${timerValue ? formatTimerSummary(options) : 'off'}`}
          caption="Timer"
          variant={timerValue ? 'accent' : 'video'}
          size={BUTTON_SIZE}
          testID="countdown-button"
          onPress={onOpenTimer}
        />
        <ToolValue value={timerValue} />
      </View>
      {renderToggle('isAlignOn', Grid3x3, 'Align', 'align-button')}
      <View>
        <IconButton
          icon={Blend}
          label="Filters"
          caption="Filters"
          variant={isFilterStripOpen || filterName ? 'accent' : 'video'}
          size={BUTTON_SIZE}
          testID="filters-button"
          aria-expanded={isFilterStripOpen}
          onPress={onToggleFilterStrip}
        />
        {!isFilterStripOpen && <ToolValue value={filterName} />}
      </View>
      {renderToggle('blur', Droplet, 'Blur', 'blur-button')}
      {renderToggle('vignette', CircleDot, 'Vignette', 'vignette-button')}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rail leaves the top of its parent to the toast, if the six buttons fit below it.
  rail: {
    width: RAIL_WIDTH,
    height: '82%',
    minHeight: 312,
    maxHeight: 384,
    justifyContent: 'space-between',
  },
  value: {
    position: 'absolute',
    right: RAIL_WIDTH - SPACING.sm,
    width: 2 * RAIL_WIDTH,
    height: BUTTON_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
