import { useState } from 'react';
import { requestCode } from '../../../actions/auth/signInActions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBackButton } from '../../../hooks/useBackButton';
import { useUser } from '../../../hooks/useSession';
import { useAppDispatch } from '../../../redux/hooks';

/** The state of a screen whose second step asks for a code mailed to the signed-in user. */
export function useCodeStep() {
  const dispatch = useAppDispatch();
  const { email } = useUser();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [sendCode, isSending] = useAsyncAction(async () => {
    await dispatch(requestCode(email));
    setIsCodeSent(true);
  });
  const returnToFirstStep = () => setIsCodeSent(false);
  useBackButton(isCodeSent, returnToFirstStep);
  return {
    email,
    isCodeSent,
    isSending,
    sendCode,
    onBack: isCodeSent ? returnToFirstStep : undefined,
  };
}
