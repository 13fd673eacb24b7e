import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, typeScale } from '@/theme';
import { FieldNote } from './FieldNote';
import { Text } from './Text';
import { inputFont } from './typeset';

/** `maxLength`, or rewriting the value, breaks a Hangul syllable mid-typing: check afterwards. */
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  error?: string | null;
  hint?: string | null;
  /** Inside the box, at the right: a button, a unit or a countdown. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.wrong]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint ?? undefined}
          autoCorrect={false}
          placeholderTextColor={colors.faint}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputFont, input.multiline && styles.multiline, style]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1.5,
    borderRadius: radius.row,
  },
  focused: { borderColor: colors.brand },
  wrong: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    fontSize: typeScale.title.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  trailing: { paddingRight: space.md },
});
