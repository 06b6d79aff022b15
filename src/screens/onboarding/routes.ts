import type { ScreenTable } from '../../navigation/screenTable';
import AboutYouScreen from './AboutYouScreen';
import WorkSetupScreen from './WorkSetupScreen';

export type OnboardingParamList = {
  AboutYou: undefined;
  WorkSetup: undefined;
};

export const ONBOARDING_SCREENS: ScreenTable<OnboardingParamList> = {
  AboutYou: { component: AboutYouScreen },
  WorkSetup: { component: WorkSetupScreen },
};
