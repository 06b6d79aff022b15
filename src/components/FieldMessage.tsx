import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { MOTION_MS, TONES } from '../utils/theme';
import AppText from './AppText';
import FadeIn from './FadeIn';
import Icon from './Icon';

const ICONS = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
  neutral: undefined,
};

interface FieldMessageProps {
  message: string;
  tone?: keyof typeof ICONS;
}

export default function FieldMessage({
  message,
  tone = 'danger',
}: FieldMessageProps) {
  const { color } = TONES[tone];
  const icon = ICONS[tone];
  return (
    <FadeIn
      key={tone}
      durationMs={MOTION_MS.message}
      style={styles.row}
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
    >
      {icon && (
        <View style={styles.icon}>
          <Icon source={icon} color={color} size={16} />
        </View>
      )}
      <AppText variant="caption" color={color} style={styles.text}>
        {message}
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
