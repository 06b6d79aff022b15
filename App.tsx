import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { getApplication } from './src/application';
import AppearanceProvider from './src/components/AppearanceProvider';
import AppGuard from './src/components/security/AppGuard';
import ToastHost from './src/components/Toast';
import { RuntimeContext } from './src/hooks/useServices';
import RootNavigator from './src/navigation/RootNavigator';
import type { DeviceServices } from './src/services';

export default function App({ services }: { services: DeviceServices }) {
  const { store, runtime } = getApplication(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <RuntimeContext.Provider value={runtime}>
            <AppearanceProvider>
              <AppGuard>
                <RootNavigator />
                <ToastHost />
              </AppGuard>
            </AppearanceProvider>
          </RuntimeContext.Provider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
