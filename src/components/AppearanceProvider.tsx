import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { ReduceMotionContext } from '../hooks/useReduceMotion';
import { useSetting } from '../hooks/useSession';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../utils/theme';

export default function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}) {
  const systemScheme = useColorScheme();
  const preference = useSetting('theme');
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext.Provider value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ReduceMotionContext.Provider value={isMotionReduced}>
        {children}
      </ReduceMotionContext.Provider>
    </ThemeContext.Provider>
  );
}
