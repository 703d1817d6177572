import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { MAX_TEXT_SCALE } from '@/constants/typography';
import { MAX_LABEL, MAX_TEXT } from '@/domain/records/fields';
import { noteActivity } from '@/services/device/touches';
import { AppText, textStyle } from './AppText';
import { Column } from './Box';
import { FieldError } from './Note';

interface Props extends TextInputProps {
  label: string;
  /** For a field whose card already shows the label. */
  hideLabel?: boolean;
  /** Takes as much text as a note does, on one line. */
  long?: boolean;
  value: string;
  error?: string;
}

/** Text that is too long is kept and refused, where `maxLength` would silently cut what was pasted. */
export function lengthError(value: string, long = false): string | undefined {
  const most = long ? MAX_TEXT : MAX_LABEL;
  return value.length > most ? `This has ${value.length} characters. The most is ${most}.` : undefined;
}

/** It shows `lengthError` by itself; a form asks the same function before it saves. */
export function TextField({
  label,
  hideLabel,
  error,
  multiline,
  long = multiline,
  value,
  style,
  ...rest
}: Props): ReactElement {
  const problem = error ?? lengthError(value, long);
  return (
    <Column gap="xs">
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        // iOS lifts a field clear of the keyboard only if it does not scroll itself. It grows with its text instead.
        scrollEnabled={multiline ? false : undefined}
        onChange={noteActivity}
        autoComplete="off"
        keyboardAppearance="dark"
        placeholderTextColor={colors.secondary}
        selectionColor={colors.gold}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[
          textStyle('body'),
          styles.input,
          multiline && styles.multiline,
          problem !== undefined && styles.invalid,
          style,
        ]}
        {...rest}
      />
      <FieldError message={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.target,
    padding: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    color: colors.text,
  },
  multiline: { minHeight: size.target * 2, textAlignVertical: 'top' },
  invalid: { borderColor: colors.red },
});
