import SignInScreen from './SignInScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type AuthParamList = {
  SignIn: undefined;
};

export const AUTH_SCREENS: ScreenTable<AuthParamList> = {
  SignIn: { component: SignInScreen },
};
