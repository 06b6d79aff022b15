import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { signInWithPassword } from '../../actions/auth/signInActions';
import {
  ActionBar,
  Button,
  FormTextField,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
} from '../../components';
import PasswordField from '../../components/auth/PasswordField';
import PageIntro from '../../components/onboarding/PageIntro';
import { TEXT } from '../../constant/text';
import { useAppForm } from '../../hooks/useAppForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRouteParams } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { describeError } from '../../utils/describeError';
import { spacing } from '../../utils/theme';
import { EMAIL_FIELD_PROPS, emailSchema, getDeviceName } from './signInForm';
import { useSendCode } from './useSendCode';

const text = TEXT.auth.password;
const schema = z.object({
  email: emailSchema,
  password: z.string().min(1, text.required),
});

export default function PasswordSignInScreen() {
  const dispatch = useAppDispatch();
  const { email } = useRouteParams<'PasswordSignIn'>();
  const { control, getValues, handleSubmit, setError, setFocus, trigger } =
    useAppForm({
      resolver: zodResolver(schema),
      defaultValues: { email, password: '' },
    });
  const [signIn, isSigningIn] = useAsyncAction(
    handleSubmit(values =>
      dispatch(signInWithPassword({ ...values, deviceName: getDeviceName() })),
    ),
    error =>
      setError('password', { message: describeError(error, text.errors) }),
  );
  const [sendCode, isSending] = useSendCode(message =>
    setError('email', { message }),
  );

  async function switchToCode() {
    if (await trigger('email', { shouldFocus: true })) {
      await sendCode({ email: emailSchema.parse(getValues('email')) });
    }
  }

  return (
    <ScreenLayout>
      <ScreenHeader />
      <ScreenScroll gap={spacing.lg}>
        <PageIntro title={text.title} message={text.message} />
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={control}
          name="email"
          autoFocus={!email}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={text.label}
          autoComplete="current-password"
          autoFocus={!!email}
          returnKeyType="go"
          onSubmitEditing={() => signIn()}
        />
      </ScreenScroll>
      <ActionBar>
        <Button label={text.signIn} isLoading={isSigningIn} onPress={signIn} />
        <Button
          label={text.useCode}
          variant="text"
          size="compact"
          isLoading={isSending}
          onPress={switchToCode}
        />
      </ActionBar>
    </ScreenLayout>
  );
}
