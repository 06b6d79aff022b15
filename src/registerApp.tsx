import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { registerHeadlessSync } from './actions/sync/headlessSync';
import type { DeviceServices } from './services';

export function registerApp(services: DeviceServices): void {
  AppRegistry.registerComponent(name, () => () => <App services={services} />);
  registerHeadlessSync(services);
}
