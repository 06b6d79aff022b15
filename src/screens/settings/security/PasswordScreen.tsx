import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { z } from 'zod';
import {
  removePassword,
  setPassword,
} from '../../../actions/account/accountActions';
import { LIMITS } from '../../../api/generated/limits';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
  showToast,
} from '../../../components';
import CodeForm from '../../../components/auth/CodeForm';
import PasswordField from '../../../components/auth/PasswordField';
import PageIntro from '../../../components/onboarding/PageIntro';
import { TEXT } from '../../../constant/text';
import { useAppForm } from '../../../hooks/useAppForm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useUser } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch } from '../../../redux/hooks';
import { useCodeStep } from './useCodeStep';

const text = TEXT.security.password;
const { minLength, maxLength } = LIMITS.PasswordUpdate.password;
const schema = z.object({
  password: z
    .string()
    // The server counts code points, and `length` counts UTF-16 units.
    .refine(
      password => [...password].length >= minLength,
      text.formatTooShort(minLength),
    )
    .max(maxLength, TEXT.common.errors.formatTooLong(maxLength)),
});

export default function PasswordScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { hasPassword } = useUser();
  const { email, isCodeSent, isSending, sendCode, onBack } = useCodeStep();
  const [isRemoving, setIsRemoving] = useState(false);
  const { control, formState, getValues, handleSubmit } = useAppForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(() => sendCode());

  function closeScreen(message: string) {
    allowLeaving();
    navigation.goBack();
    showToast({ message });
  }

  return (
    <ScreenLayout>
      <ScreenHeader onBack={onBack} />
      {isCodeSent ? (
        <CodeForm
          email={email}
          submitLabel={text.save}
          onSubmit={async code => {
            await dispatch(setPassword({ ...getValues(), code }));
            closeScreen(text.saved);
          }}
        />
      ) : (
        <>
          <ScreenScroll>
            <PageIntro
              title={hasPassword ? text.changeTitle : text.setTitle}
              message={text.message}
            />
            <PasswordField
              control={control}
              name="password"
              label={text.label}
              help={text.formatHelp(minLength)}
              autoComplete="new-password"
              returnKeyType="next"
              onSubmitEditing={() => submitForm()}
            />
          </ScreenScroll>
          <ActionBar>
            <Button
              label={text.sendCode}
              isLoading={isSending}
              onPress={submitForm}
            />
            {hasPassword && (
              <Button
                label={text.remove}
                variant="text"
                size="compact"
                onPress={() => setIsRemoving(true)}
              />
            )}
          </ActionBar>
        </>
      )}
      <ConfirmSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        icon={KeyRound}
        title={text.removeTitle}
        message={text.removeMessage}
        confirmLabel={text.remove}
        onConfirm={async () => {
          await dispatch(removePassword());
          closeScreen(text.removed);
        }}
      />
      {discardSheet}
    </ScreenLayout>
  );
}
