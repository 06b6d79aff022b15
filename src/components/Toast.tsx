import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { createStyles, radius, shadow, spacing } from '../utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 6000;
// The tab bar and an action bar.
const BOTTOM_BARS_HEIGHT = 146;

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  ToastMessage.show({
    type: 'app',
    props: options,
    visibilityTime: options.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

export function hideToast(): void {
  ToastMessage.hide();
}

function ToastContent({ message, isError = false, action }: ToastOptions) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon source={isError ? CircleAlert : CircleCheck} color="accent" />
      <AppText variant="label" color="onEmphasis" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <LinkButton
          label={action.label}
          color="accent"
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) =>
    isVisible ? <ToastContent {...props} /> : null,
};

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardOffset = useKeyboardHeight() + spacing.md;
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + Math.max(BOTTOM_BARS_HEIGHT, keyboardOffset)}
    />
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceEmphasis,
    ...shadow.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'flex-end' },
}));
