import Clipboard from 'lucide-react-native/icons/clipboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { joinOrganization } from '../../actions/organization/organizationActions';
import {
  Button,
  CODE_LENGTH,
  CodeInput,
  HelpText,
  LinkButton,
  ListGroup,
  ListRow,
} from '../../components';
import { TEXT } from '../../constant/text';
import { findInviteCode } from '../../domain/invites';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useSession';
import { useRouteParams } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { describeError } from '../../utils/describeError';
import SetupLayout from './SetupLayout';
import { useFinishSetup } from './useFinishSetup';

const { join: text, benefits } = TEXT.organization;

function JoinForm({ initialCode }: { initialCode: string }) {
  const user = useUser();
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const finishSetup = useFinishSetup();
  const [code, setCode] = useState(initialCode);
  const [error, setError] = useState<string>();
  const [continueAsMember, isContinuing] = useAsyncAction(finishSetup);

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setError(undefined);
  }

  const [pasteCode] = useAsyncAction(async () => {
    const pastedCode = findInviteCode(await clipboard.readText());
    if (pastedCode) {
      changeCode(pastedCode);
    } else {
      setError(text.nothingToPaste);
    }
  });

  const [submitCode, isSubmitting] = useAsyncAction(
    async () => {
      if (code.length < CODE_LENGTH) {
        setError(text.incomplete);
        return;
      }
      await dispatch(joinOrganization(code));
      await finishSetup();
    },
    cause => setError(describeError(cause, text.formatErrors(user.email))),
  );

  if (user.orgId && !isSubmitting) {
    return (
      <SetupLayout
        {...text.alreadyMember}
        actions={
          <Button
            label={TEXT.common.continue}
            isLoading={isContinuing}
            onPress={continueAsMember}
          />
        }
      />
    );
  }
  return (
    <SetupLayout
      title={text.title}
      message={text.message}
      actions={
        <Button
          label={text.submit}
          isLoading={isSubmitting}
          onPress={submitCode}
        />
      }
    >
      <CodeInput
        label={text.code}
        kind="alphanumeric"
        value={code}
        onChange={changeCode}
        error={error}
        autoFocus={initialCode === ''}
      />
      <LinkButton
        label={text.paste}
        icon={Clipboard}
        onPress={pasteCode}
        style={styles.paste}
      />
      <ListGroup>
        <ListRow icon={Users} tone="info" {...benefits.patients} />
        <ListRow icon={MessageCircle} tone="onSite" {...benefits.messages} />
      </ListGroup>
      <HelpText>{text.help}</HelpText>
    </SetupLayout>
  );
}

export default function JoinOrganizationScreen() {
  const code = useRouteParams<'JoinOrganization'>()?.code ?? '';
  return <JoinForm key={code} initialCode={code} />;
}

const styles = StyleSheet.create({
  paste: { alignSelf: 'flex-start' },
});
