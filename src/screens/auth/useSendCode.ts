import { requestCode } from '../../actions/auth/signInActions';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { describeError } from '../../utils/describeError';

/** Mails a sign-in code, then opens the screen that asks for it. */
export function useSendCode(showEmailError: (message: string) => void) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return useAsyncAction(
    async ({ email }: { email: string }) => {
      await dispatch(requestCode(email));
      navigation.navigate('SignInCode', { email });
    },
    error =>
      showEmailError(
        describeError(error, { invalid_input: TEXT.auth.emailInvalid }),
      ),
  );
}
