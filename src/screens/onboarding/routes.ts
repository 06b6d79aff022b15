import type { ScreenTable } from '../../navigation/screenTable';

export type OnboardingParamList = {
  AboutYou: undefined;
};

export const ONBOARDING_SCREENS: ScreenTable<OnboardingParamList> = {};
