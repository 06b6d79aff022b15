import { signInWithCode } from '../../actions/auth/signInActions';
import { ScreenHeader, ScreenLayout } from '../../components';
import CodeForm from '../../components/auth/CodeForm';
import { TEXT } from '../../constant/text';
import { useRouteParams } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { getDeviceName } from './signInForm';

export default function SignInCodeScreen() {
  const dispatch = useAppDispatch();
  const { email } = useRouteParams<'SignInCode'>();
  return (
    <ScreenLayout>
      <ScreenHeader />
      <CodeForm
        email={email}
        submitLabel={TEXT.auth.code.verify}
        onSubmit={code =>
          dispatch(signInWithCode({ email, code, deviceName: getDeviceName() }))
        }
      />
    </ScreenLayout>
  );
}
