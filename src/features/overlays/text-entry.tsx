import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { MAX_TEXT_LENGTH } from '@/domain/overlay-rules';
import { formatCount } from '@/utils/format';

interface TextEntryProps {
  text: string;
  characterCount: number;
  onChange(text: string): void;
}

/** Accepts text past the limit and says so, because truncating would lose the end of a paste. */
export function TextEntry({ text, characterCount, onChange }: TextEntryProps): ReactElement {
  const excessCharacterCount = characterCount - MAX_TEXT_LENGTH;
  return (
    <View style={styles.container}>
      <View style={[styles.field, excessCharacterCount > 0 && styles.invalidField]}>
        <TextInput
          aria-label="Text"
          testID="text-input"
          value={text}
          placeholder="Type something"
          placeholderTextColor={DARK_PALETTE.secondaryText}
          selectionColor={DARK_PALETTE.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.3}
          multiline
          autoFocus
          style={styles.input}
          onChangeText={onChange}
        />
        <AppText variant="caption" color="secondaryText" isNumeric style={styles.counter}>
          {characterCount}/{MAX_TEXT_LENGTH}
        </AppText>
      </View>
      {excessCharacterCount > 0 && (
        <AppText role="alert" variant="footnote" color="accentText">
          Too long. Remove {formatCount(excessCharacterCount, 'character')}.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  field: {
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: DARK_PALETTE.hairline,
    backgroundColor: DARK_PALETTE.sheet,
  },
  invalidField: { borderColor: DARK_PALETTE.accent },
  input: {
    height: 2 * TEXT_STYLES.body.lineHeight + 2 * SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxl,
    borderRadius: RADII.button,
    fontSize: TEXT_STYLES.body.fontSize,
    textAlignVertical: 'top',
    color: DARK_PALETTE.text,
  },
  counter: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, pointerEvents: 'none' },
});
