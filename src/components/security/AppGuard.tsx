import { useSyncExternalStore, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import { RecordActivityContext } from '../../hooks/useAppLockSuspension';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../utils/theme';
import ErrorState from '../ErrorState';
import BrandCover from './BrandCover';
import LockScreen from './LockScreen';
import { useAppLock } from './useAppLock';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ErrorState {...TEXT.security.crash} onRetry={() => resetErrorBoundary()} />
  );
}

function AppSwitcherCover() {
  const styles = useStyles();
  const { appState } = useServices();
  const status = useSyncExternalStore(appState.subscribe, appState.getStatus);
  return status === 'active' ? null : (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <BrandCover />
    </View>
  );
}

/** Wraps the whole UI. The screens stay mounted under the lock, so no input is lost. */
export default function AppGuard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { crashReporter } = useServices();
  const { isSignedIn, state, recordActivity, unlock } = useAppLock();
  return (
    <RecordActivityContext.Provider value={recordActivity}>
      <View
        aria-hidden={state !== 'unlocked'}
        collapsable={false}
        onStartShouldSetResponderCapture={() => {
          recordActivity();
          return false;
        }}
        style={styles.content}
      >
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={error => crashReporter.report(error)}
          resetKeys={[isSignedIn]}
        >
          {children}
        </ErrorBoundary>
      </View>
      {isSignedIn && state === 'unlocked' && <AppSwitcherCover />}
      {state === 'checking' && <BrandCover />}
      {state === 'locked' && <LockScreen onUnlock={unlock} />}
    </RecordActivityContext.Provider>
  );
}

const useStyles = createStyles(colors => ({
  content: { flex: 1, backgroundColor: colors.background },
  passThrough: { pointerEvents: 'none' },
}));
