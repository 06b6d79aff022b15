import { View, type ViewProps } from 'react-native';
import { createStyles, radius, shadow, spacing } from '../utils/theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  isEmphasis?: boolean;
}

export default function Card({
  isPadded = true,
  isEmphasis = false,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded && styles.padded,
        isEmphasis && styles.emphasis,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    overflow: 'hidden',
    ...shadow.card,
  },
  padded: { padding: spacing.lg },
  emphasis: {
    backgroundColor: colors.surfaceEmphasis,
    borderWidth: 0,
    borderRadius: radius.xl,
  },
}));
