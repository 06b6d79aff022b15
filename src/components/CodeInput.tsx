import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../utils/theme';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import { useFieldStyles } from './Field';
import FieldMessage from './FieldMessage';

export const CODE_LENGTH = 8;

interface CodeInputProps {
  label: string;
  value: string;
  /** Receives at most CODE_LENGTH characters, in upper case, without spaces or separators. */
  onChange(code: string): void;
  kind: 'numeric' | 'alphanumeric';
  error?: string;
  autoFocus?: boolean;
}

/** Eight cells drawn under one transparent input, so that paste and autofill work. */
export default function CodeInput({
  label,
  value,
  onChange,
  kind,
  error,
  autoFocus = true,
}: CodeInputProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const ignoredCharacters = kind === 'numeric' ? /\D/g : /[^0-9A-Z]/g;
  return (
    <View style={styles.container}>
      <View>
        <View style={styles.cells} aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                index === CODE_LENGTH / 2 && styles.secondGroup,
                isFocused && index === value.length && fieldStyles.focused,
                !!error && fieldStyles.invalid,
              ]}
            >
              <AppText
                variant="title"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={label}
          value={value}
          onChangeText={text =>
            onChange(
              text
                .toUpperCase()
                .replace(ignoredCharacters, '')
                .slice(0, CODE_LENGTH),
            )
          }
          inputMode={kind === 'numeric' ? 'numeric' : 'text'}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={autoFocus}
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error && <FieldMessage message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, paddingHorizontal: 0, justifyContent: 'center' },
  secondGroup: { marginLeft: 10 },
  // iOS does not deliver touches to a view with an opacity below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
