import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Platform } from 'react-native';
import { buildUser } from '../support/factories';
import { scriptAllNativeModules } from '../support/nativeModules';

// React Native transforms its modules on first use, which is slow with an empty cache.
const TIMEOUT_MS = 300_000;

process.env.CURBNOTE_API_URL = 'https://api.curbnote.example';
AppState.currentState = 'active';
global.XMLHttpRequest = class {
  open() {
    throw new Error('the phone is offline');
  }
};
scriptAllNativeModules({
  token: 'token',
  storedItems: { user: JSON.stringify(buildUser()) },
});
const registerComponent = jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation();
require('../../index');
const Root = registerComponent.mock.calls[0][1]();
const { runtime } = require('../../src/application').getApplication(
  Root().props.services,
);

afterAll(() => runtime.session?.close());

test(
  `index.js shows every tab to a signed-in user on ${Platform.OS}`,
  async () => {
    render(<Root />);

    for (const name of [
      'Patients',
      'Messages',
      'Mileage',
      'Settings',
      'Today',
    ]) {
      fireEvent.press(await screen.findByRole('tab', { name }));
      expect(await screen.findByRole('heading', { name })).toBeVisible();
    }
    // The automatic cleanup runs a few ticks later, when a pending query would render outside act().
    screen.unmount();
  },
  TIMEOUT_MS,
);
