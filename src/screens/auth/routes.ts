import type { ScreenTable } from '../../navigation/screenTable';
import PasswordSignInScreen from './PasswordSignInScreen';
import SignInCodeScreen from './SignInCodeScreen';
import SignInScreen from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  PasswordSignIn: { email: string };
};

export const AUTH_SCREENS: ScreenTable<AuthParamList> = {
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen },
  PasswordSignIn: { component: PasswordSignInScreen },
};
