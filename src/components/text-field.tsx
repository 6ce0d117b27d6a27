import { type ReactElement, useEffect } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { countCharacters } from '@/utils/text';

import { AppText } from './app-text';

interface TextFieldProps<Fields extends FieldValues> extends TextInputProps {
  control: Control<Fields>;
  name: FieldPathByValue<Fields, string>;
  label: string;
  /** Shown by the counter. `maxLength` is not used, because it can cut an emoji in half. */
  maxCharacterCount?: number;
}

/** A labelled input with its counter and error. `onLayout` reports the bounds of all three. */
export function TextField<Fields extends FieldValues>({
  control,
  name,
  label,
  maxCharacterCount,
  onLayout,
  ...inputProps
}: TextFieldProps<Fields>): ReactElement {
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const characterCount = countCharacters(value.trim());
  const errorMessage = error?.message;

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <View style={styles.field} onLayout={onLayout}>
      <View style={[styles.labelRow, styles.indented]}>
        <AppText variant="footnote" color="secondaryText" isBold>
          {label}
        </AppText>
        {maxCharacterCount !== undefined && (
          <AppText
            variant="footnote"
            color={characterCount > maxCharacterCount ? 'accentText' : 'secondaryText'}
            isNumeric>
            {`${characterCount}/${maxCharacterCount}`}
          </AppText>
        )}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={errorMessage}
        value={value}
        placeholderTextColor={palette.secondaryText}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          {
            color: palette.text,
            backgroundColor: palette.surface,
            borderColor: error ? palette.accentText : palette.hairline,
          },
        ]}
      />
      {error && (
        <AppText role="alert" variant="footnote" color="accentText" style={styles.indented}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + SPACING.xxs },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  indented: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: StyleSheet.hairlineWidth,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  // A fixed height fits above the keyboard of a small phone; longer text scrolls inside.
  multilineInput: { height: 132, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
