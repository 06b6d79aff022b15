import type { ScreenTable } from '../../navigation/screenTable';
import { MOTION_MS } from '../../utils/theme';
import AboutYouScreen from './AboutYouScreen';
import WorkSetupScreen from './WorkSetupScreen';

export type OnboardingParamList = {
  AboutYou: undefined;
  WorkSetup: undefined;
};

// Applies to the fade that replaces the slide under Reduce Motion; the default slide ignores it.
const options = { animationDuration: MOTION_MS.reduced };

export const ONBOARDING_SCREENS: ScreenTable<OnboardingParamList> = {
  AboutYou: { component: AboutYouScreen, options },
  WorkSetup: { component: WorkSetupScreen, options },
};
