import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../utils/theme';
import AppText from './AppText';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import Field, { useFieldStyles, type FieldProps } from './Field';
import Icon, { type IconSource } from './Icon';

export interface TextFieldProps
  extends FieldProps,
    Omit<AppTextInputProps, 'style'> {
  icon?: IconSource;
  /** A unit, such as "mi". */
  suffix?: string;
  trailing?: ReactNode;
}

export default function TextField({
  label,
  isOptional,
  error,
  help,
  style,
  icon,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isOptional={isOptional}
      error={error}
      help={help}
      style={style}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon source={icon} />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix && <AppText color="textSecondary">{suffix}</AppText>}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 54 },
  multiline: {
    minHeight: 88,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
