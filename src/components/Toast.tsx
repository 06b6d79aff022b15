import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import ToastMessage, {
  type ToastConfig,
  type ToastProps,
} from 'react-native-toast-message';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useEnterExitProgress } from '../hooks/useEnterExitProgress';
import { useReduceMotion } from '../hooks/useReduceMotion';
import {
  createStyles,
  MOTION_MS,
  radius,
  shadow,
  spacing,
} from '../utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';
import { useToastOffset } from './toastOffset';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 6000;
const EASING = Easing.out(Easing.cubic);
const SLIDE: ToastProps['animationConfig'] = {
  enter: { type: 'timing', duration: MOTION_MS.enter, easing: EASING },
  exit: { type: 'timing', duration: MOTION_MS.exit, easing: EASING },
};
// The library's container stays in position until the content has faded out.
const NO_SLIDE: ToastProps['animationConfig'] = {
  enter: { type: 'timing', duration: 0 },
  exit: { type: 'timing', duration: 0, delay: MOTION_MS.reduced },
};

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

/** Stays mounted, without accepting touches, until its exit animation ends. */
function ToastContent({
  message,
  isError = false,
  action,
  isVisible,
}: ToastOptions & { isVisible: boolean }) {
  const styles = useStyles();
  const [isMounted, setIsMounted] = useState(isVisible);
  const opacity = useEnterExitProgress(isVisible, setIsMounted);
  // Opening a sheet hides the toast and changes the offset, which must not move it mid-exit.
  const offset = useToastOffset();
  const lastVisibleOffset = useRef(offset);
  if (isVisible) {
    lastVisibleOffset.current = offset;
  }
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  if (!isMounted) {
    return null;
  }
  const marginBottom = lastVisibleOffset.current + spacing.sm;
  return (
    <Animated.View
      testID="toast"
      aria-hidden={!isVisible}
      style={[
        styles.toast,
        !isVisible && styles.closing,
        { marginBottom, opacity },
      ]}
    >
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
    </Animated.View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => (
    <ToastContent {...props} isVisible={isVisible} />
  ),
};

export default function ToastHost() {
  const isMotionReduced = useReduceMotion();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardHeight();
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={keyboardHeight}
      animationConfig={isMotionReduced ? NO_SLIDE : SLIDE}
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
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surfaceEmphasis,
    ...shadow.floating,
  },
  closing: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'flex-end' },
}));
