import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { DISABLED_OPACITY, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';

interface LabeledSwitchProps {
  label: string;
  testID?: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function LabeledSwitch({
  label,
  isOn,
  disabled = false,
  testID,
  onChange,
}: LabeledSwitchProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-disabled={disabled} style={[styles.row, disabled && styles.disabled]}>
      <AppText aria-hidden variant="detail" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <Switch
        aria-label={label}
        testID={testID}
        value={isOn}
        disabled={disabled}
        trackColor={{ false: palette.hairline, true: palette.accent }}
        thumbColor={palette.white}
        {...{ activeThumbColor: palette.white }}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
});
