import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TEXT } from '../constant/text';
import { createStyles, radius, spacing } from '../utils/theme';
import AppText from './AppText';
import FieldMessage from './FieldMessage';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  error?: string;
  help?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, with its error or help text below. */
export default function Field({
  label,
  isOptional = false,
  error,
  help,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">
        {label}
        {isOptional && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{`  ${TEXT.common.optional}`}</AppText>
        )}
      </AppText>
      {children}
      {error ? (
        <FieldMessage message={error} />
      ) : help ? (
        <FieldMessage message={help} tone="neutral" />
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyles(colors => ({
  field: { gap: 6 },
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
}));
