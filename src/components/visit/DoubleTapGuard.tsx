import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 600;

interface DoubleTapGuardProps {
  /** Taps are ignored for a moment after mounting and after each change of this value. */
  contentKey: string;
  children: ReactNode;
}

/** Keeps the second tap of a double tap from hitting the control that the first tap revealed. */
export default function DoubleTapGuard({
  contentKey,
  children,
}: DoubleTapGuardProps) {
  const [unlockedKey, setUnlockedKey] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setUnlockedKey(contentKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);
  return (
    <View collapsable={false}>
      {children}
      {unlockedKey !== contentKey && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
