import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DARK_PALETTE, MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { TextAppearance } from '@/domain/overlay-rules';

import { ColorList } from './color-list';
import { FontGrid } from './font-grid';
import { OptionChip } from './option-chip';
import { TabBar } from './tab-bar';

const TAB_NAMES = ['Font', 'Colour', 'Background', 'Shadow', 'Align'] as const;
const COLOR_FIELDS = { Colour: 'textColor', Background: 'bgColor', Shadow: 'shadowColor' } as const;
const ALIGNMENTS = [
  { align: 'left', label: 'Left', Icon: TextAlignStart },
  { align: 'center', label: 'Centre', Icon: TextAlignCenter },
  { align: 'right', label: 'Right', Icon: TextAlignEnd },
] as const;

interface TextOptionsProps {
  appearance: TextAppearance;
  onChange(changes: Partial<TextAppearance>): void;
}

/** One property at a time, so that the preview stays visible above the keyboard. */
export function TextOptions({ appearance, onChange }: TextOptionsProps): ReactElement {
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('Font');

  function renderOptions(): ReactElement {
    if (tabName === 'Font') {
      return (
        <FontGrid selectedId={appearance.fontId} onSelect={(fontId) => onChange({ fontId })} />
      );
    }
    if (tabName === 'Align') {
      return (
        <View role="radiogroup" aria-label="Alignment" style={styles.alignments}>
          {ALIGNMENTS.map(({ align, label, Icon }) => (
            <OptionChip
              key={align}
              label={label}
              isSelected={align === appearance.align}
              style={styles.alignment}
              onPress={() => onChange({ align })}>
              <Icon size={22} color={DARK_PALETTE.text} />
            </OptionChip>
          ))}
        </View>
      );
    }
    const field = COLOR_FIELDS[tabName];
    return (
      <ColorList
        key={field}
        label={tabName}
        selectedColor={appearance[field]}
        onSelect={(color) => onChange({ [field]: color })}
        onClear={field === 'textColor' ? undefined : () => onChange({ [field]: null })}
      />
    );
  }

  function selectTab(name: typeof tabName): void {
    if (name === 'Font') Keyboard.dismiss();
    setTabName(name);
  }

  // The tabs are below the options, so that they stay in place when the options' height changes.
  return (
    <>
      <View style={tabName === 'Font' ? styles.grid : styles.row}>{renderOptions()}</View>
      <TabBar label="Text style" names={TAB_NAMES} selectedName={tabName} onSelect={selectTab} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { height: MIN_TARGET_SIZE, marginTop: SPACING.xs },
  alignments: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  alignment: { flex: 1 },
});
