import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typography, useTheme } from '../utils/theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the theme's font and colors, with no outline of its own. */
export default function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.info}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.textPrimary },
        style,
      ]}
    />
  );
}

// A line height shifts the text of a single-line input on iOS.
const { lineHeight, ...bodyFont } = typography.body;

const styles = StyleSheet.create({
  input: {
    ...bodyFont,
    padding: 0,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { lineHeight, textAlignVertical: 'top' },
});
