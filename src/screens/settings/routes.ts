import { SLIDE_UP, type ScreenTable } from '../../navigation/screenTable';
import ProfileScreen from './ProfileScreen';
import DeleteAccountScreen from './security/DeleteAccountScreen';
import DevicesScreen from './security/DevicesScreen';
import PasswordScreen from './security/PasswordScreen';
import PaywallScreen from './subscription/PaywallScreen';
import SubscriptionScreen from './subscription/SubscriptionScreen';

export type SettingsParamList = {
  DeleteAccount: undefined;
  Devices: undefined;
  Password: undefined;
  Paywall: undefined;
  Profile: undefined;
  Subscription: undefined;
};

export const SETTINGS_SCREENS: ScreenTable<SettingsParamList> = {
  DeleteAccount: { component: DeleteAccountScreen },
  Devices: { component: DevicesScreen },
  Password: { component: PasswordScreen },
  Paywall: { component: PaywallScreen, options: SLIDE_UP },
  Profile: { component: ProfileScreen },
  Subscription: { component: SubscriptionScreen },
};
