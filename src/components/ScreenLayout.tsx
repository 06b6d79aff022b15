import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles, spacing } from '../utils/theme';

interface ScreenLayoutProps {
  children: ReactNode;
  isEmphasis?: boolean;
}

function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

/** The root of a screen: a header, then content, then an ActionBar that rises with the keyboard. */
export default function ScreenLayout({
  children,
  isEmphasis = false,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // The keyboard covers the home bar, whose inset the ActionBar has already added.
  const keyboardOffset = Math.min(0, spacing.md - useBottomInset());
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[
        styles.screen,
        isEmphasis && styles.emphasis,
        { paddingTop: top },
      ]}
    >
      {isEmphasis && <LightStatusBar />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  emphasis: { backgroundColor: colors.surfaceEmphasis },
}));
