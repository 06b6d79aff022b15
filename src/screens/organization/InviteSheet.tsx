import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  createInvite,
  type Invite,
} from '../../actions/organization/inviteActions';
import {
  AppText,
  BottomSheet,
  Button,
  ButtonRow,
  Card,
  FormSheet,
  FormTextField,
  useSheetDiscardGuard,
} from '../../components';
import { TEXT } from '../../constant/text';
import { formatInviteCode } from '../../domain/invites';
import { useAppForm } from '../../hooks/useAppForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOrganization } from '../../hooks/useOrganization';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { describeError } from '../../utils/describeError';
import { formatShortDate } from '../../utils/format';
import { spacing } from '../../utils/theme';
import { EMAIL_FIELD_PROPS, emailSchema } from '../auth/signInForm';

const text = TEXT.organization.invites;
const schema = z.object({ email: emailSchema });
const MESSAGES_BY_CODE = {
  ...TEXT.organization.errors,
  ...text.form.errors,
  invalid_input: TEXT.auth.emailInvalid,
};

/** "form" asks for an address; an invite is shown ready to share. */
export type InviteSheetContent = 'form' | Invite | null;

interface InviteSheetProps {
  content: InviteSheetContent;
  onChange(content: InviteSheetContent): void;
}

function InviteForm({ onCreated }: { onCreated(invite: Invite): void }) {
  const session = useSession();
  const { control, formState, handleSubmit, setError } = useAppForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });
  useSheetDiscardGuard(formState.isDirty);
  const [submitForm, isSubmitting] = useAsyncAction(
    handleSubmit(async ({ email }) =>
      onCreated(await createInvite(session, email)),
    ),
    error =>
      setError('email', { message: describeError(error, MESSAGES_BY_CODE) }),
  );
  return (
    <>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        help={text.form.help}
        autoComplete="off"
        textContentType="none"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={text.form.submit}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

function InviteCard({
  invite,
  organizationName,
}: {
  invite: Invite;
  organizationName: string;
}) {
  const { clipboard, haptics, share } = useServices();
  const [copiedField, setCopiedField] = useState<'code' | 'link'>();
  const [shareInvite] = useAsyncAction(() =>
    share.shareText(text.formatShareText(organizationName, invite)),
  );

  function copyField(field: 'code' | 'link') {
    clipboard.writeText(invite[field]);
    haptics.trigger('selection');
    setCopiedField(field);
  }

  return (
    <>
      <Card isEmphasis style={styles.card}>
        <AppText variant="caption" color="onEmphasisSecondary">
          {TEXT.organization.join.code}
        </AppText>
        <AppText
          variant="display"
          color="onEmphasis"
          isCentered
          aria-label={[...invite.code].join(' ')}
          style={styles.code}
        >
          {formatInviteCode(invite.code)}
        </AppText>
        <AppText variant="caption" color="onEmphasisSecondary" isCentered>
          {text.ready.formatExpiry(formatShortDate(invite.expiresAt))}
        </AppText>
      </Card>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            label={
              text.ready[copiedField === 'code' ? 'codeCopied' : 'copyCode']
            }
            icon={copiedField === 'code' ? Check : Copy}
            variant="secondary"
            isFlexible
            onPress={() => copyField('code')}
          />
          <Button
            label={
              text.ready[copiedField === 'link' ? 'linkCopied' : 'copyLink']
            }
            icon={copiedField === 'link' ? Check : Link}
            variant="secondary"
            isFlexible
            onPress={() => copyField('link')}
          />
        </ButtonRow>
        <Button label={text.ready.share} icon={Share} onPress={shareInvite} />
      </View>
    </>
  );
}

export default function InviteSheet({ content, onChange }: InviteSheetProps) {
  const organizationName = useOrganization()?.name ?? '';
  const invite = content === 'form' ? null : content;
  const closeSheet = () => onChange(null);
  return (
    <>
      <FormSheet
        isOpen={content === 'form'}
        onClose={closeSheet}
        title={text.form.title}
        subtitle={text.form.subtitle}
      >
        <InviteForm onCreated={onChange} />
      </FormSheet>
      <BottomSheet
        isOpen={invite !== null}
        onClose={closeSheet}
        title={text.ready.title}
        subtitle={text.ready.formatRecipient(invite?.email ?? '')}
      >
        {invite && (
          <InviteCard invite={invite} organizationName={organizationName} />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  code: { letterSpacing: 2 },
  buttons: { gap: spacing.sm },
});
