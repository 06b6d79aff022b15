import type { ScreenTable } from '../../navigation/screenTable';

export type SettingsParamList = {
  Paywall: undefined;
};

export const SETTINGS_SCREENS: ScreenTable<SettingsParamList> = {};
