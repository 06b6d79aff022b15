import { PortalProvider } from '@gorhom/portal';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import SheetHost from '../components/SheetHost';
import { useInviteLinks } from '../hooks/useInviteLinks';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { useRuntime } from '../hooks/useServices';
import { SignedInContext } from '../hooks/useSession';
import { useAppSelector } from '../redux/hooks';
import LaunchScreen from '../screens/auth/LaunchScreen';
import { AUDIT_SCREENS } from '../screens/audit/routes';
import { AUTH_SCREENS } from '../screens/auth/routes';
import { MESSAGE_SCREENS } from '../screens/messages/routes';
import { MILEAGE_SCREENS } from '../screens/mileage/routes';
import { NOTE_SCREENS } from '../screens/notes/routes';
import { ONBOARDING_SCREENS } from '../screens/onboarding/routes';
import { ORGANIZATION_SCREENS } from '../screens/organization/routes';
import { PATIENT_SCREENS } from '../screens/patients/routes';
import { SCHEDULE_SCREENS } from '../screens/schedule/routes';
import { SETTINGS_SCREENS } from '../screens/settings/routes';
import { SYNC_SCREENS } from '../screens/sync/routes';
import { VISIT_SCREENS } from '../screens/visit/routes';
import { MOTION_MS, useTheme } from '../utils/theme';
import type { RootStackParamList } from './routes';
import type { ScreenTable } from './screenTable';
import TabNavigator from './TabNavigator';

// The first screen of each table is the initial one.
const SCREENS_BY_STAGE: Record<string, ScreenTable<RootStackParamList>> = {
  signedOut: AUTH_SCREENS,
  onboarding: { ...ONBOARDING_SCREENS, ...ORGANIZATION_SCREENS },
  signedIn: {
    Tabs: { component: TabNavigator },
    ...AUDIT_SCREENS,
    ...MESSAGE_SCREENS,
    ...MILEAGE_SCREENS,
    ...NOTE_SCREENS,
    ...ORGANIZATION_SCREENS,
    ...PATIENT_SCREENS,
    ...SCHEDULE_SCREENS,
    ...SETTINGS_SCREENS,
    ...SYNC_SCREENS,
    ...VISIT_SCREENS,
  },
};

const Stack = createNativeStackNavigator();

function StackNavigator({ stage }: { stage: string }) {
  const isMotionReduced = useReduceMotion();
  useInviteLinks();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS_BY_STAGE[stage]).map(
        ([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={
              isMotionReduced
                ? {
                    ...options,
                    animation: 'fade',
                    animationDuration: MOTION_MS.reduced,
                  }
                : options
            }
          />
        ),
      )}
    </Stack.Navigator>
  );
}

export default function RootNavigator() {
  const { session } = useRuntime();
  const status = useAppSelector(state => state.auth.status);
  const user = useAppSelector(state => state.auth.user);
  const { colors, isDark } = useTheme();
  const signedInValue = useMemo(
    () => (session && user ? { session, user } : null),
    [session, user],
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  if (status === 'restoring' || status === 'restoreFailed') {
    return <LaunchScreen />;
  }
  const stage = !signedInValue
    ? 'signedOut'
    : signedInValue.user.isOnboarded
    ? 'signedIn'
    : 'onboarding';
  // The key drops every screen and sheet of the previous stage at once.
  return (
    <PortalProvider key={stage} shouldAddRootHost={false}>
      <SignedInContext.Provider value={signedInValue}>
        <NavigationContainer theme={navigationTheme}>
          <SheetHost>
            <StackNavigator stage={stage} />
          </SheetHost>
        </NavigationContainer>
      </SignedInContext.Provider>
    </PortalProvider>
  );
}
