/** The entry point of debug builds: native services, the billing fake and the development server. */
import 'react-native-get-random-values';
import { TurboModuleRegistry } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createNativeServices } from '../src/services/native';
import { createStoreSimulator } from './fakes/billing';

const API_PORT = 8000;

// The API runs on the computer that served this bundle: 10.0.2.2 from the Android emulator.
const { scriptURL } =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
const services = createNativeServices(`http://${host}:${API_PORT}`);

registerApp({ ...services, billing: createStoreSimulator(services) });
