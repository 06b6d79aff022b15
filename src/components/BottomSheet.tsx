import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import {
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TEXT } from '../constant/text';
import { useBackButton } from '../hooks/useBackButton';
import { useEnterExitProgress } from '../hooks/useEnterExitProgress';
import { useReduceMotion } from '../hooks/useReduceMotion';
import {
  createStyles,
  PINNED_FONT_SCALE,
  radius,
  spacing,
} from '../utils/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import { SHEET_HOST_NAME, SheetCountContext } from './SheetHost';
import { hideToast } from './Toast';

const SLIDE_DISTANCE = 480;

export interface BottomSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** With a title, the sheet has a close button. */
  title?: string;
  subtitle?: string;
  /** Fills the screen's height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean;
  /** Fits its content and does not scroll, for a form that has a SheetScroll above its button. */
  hasOwnScroll?: boolean;
  /**
   * Mounted at each opening, through a portal. Keep a text input's state in a component among
   * the children: state from above the sheet reaches them one render late, which moves the caret.
   */
  children: ReactNode;
}

export default function BottomSheet(props: BottomSheetProps) {
  // The host renders all sheets as one array. Without a key, closing one resets the next.
  const sheetId = useId();
  const [isMounted, setIsMounted] = useState(false);
  // The owner may clear the content as it closes the sheet; the exit animation still shows it.
  const lastOpenProps = useRef(props);
  if (props.isOpen) {
    lastOpenProps.current = props;
  }
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }
  // KeyboardAvoidingView ignores a keyboard that was already open, which would cover the sheet.
  // This effect runs before the portal mounts the children, so their autoFocus still applies.
  useEffect(() => {
    if (props.isOpen && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [props.isOpen]);
  return isMounted ? (
    <Portal hostName={SHEET_HOST_NAME}>
      <SheetFrame
        key={sheetId}
        {...lastOpenProps.current}
        isOpen={props.isOpen}
        setIsMounted={setIsMounted}
      />
    </Portal>
  ) : null;
}

function SheetFrame({
  isOpen,
  onClose,
  title,
  subtitle,
  isFullHeight = false,
  hasOwnScroll = false,
  children,
  setIsMounted,
}: BottomSheetProps & { setIsMounted(isMounted: boolean): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const setOpenSheetCount = useContext(SheetCountContext);
  const progress = useEnterExitProgress(isOpen, setIsMounted);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    hideToast();
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isOpen, setOpenSheetCount]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : SLIDE_DISTANCE, 0],
  });
  const contentStyle = [
    styles.content,
    { paddingBottom: Math.max(insets.bottom, spacing.xl) },
  ];
  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[
        StyleSheet.absoluteFill,
        { opacity: progress },
        !isOpen && styles.closing,
      ]}
    >
      <Pressable
        aria-hidden
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          {title && (
            <View style={styles.header}>
              <View style={styles.fill}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText
                    variant="subhead"
                    color="textSecondary"
                    maxFontSizeMultiplier={PINNED_FONT_SCALE}
                  >
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton
                icon={X}
                label={TEXT.common.close}
                variant="muted"
                onPress={onClose}
              />
            </View>
          )}
          {isFullHeight || hasOwnScroll ? (
            <View
              style={[contentStyle, isFullHeight ? styles.fill : styles.shrink]}
            >
              {children}
            </View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              bounces={false}
              contentContainerStyle={contentStyle}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    gap: spacing.lg,
  },
}));
