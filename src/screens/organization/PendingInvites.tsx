import CloudOff from 'lucide-react-native/icons/cloud-off';
import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  listInvites,
  revokeInvite,
  type Invite,
} from '../../actions/organization/inviteActions';
import {
  AppText,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  LinkButton,
  SectionHeader,
} from '../../components';
import { TEXT } from '../../constant/text';
import { formatInviteCode } from '../../domain/invites';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRenderTime } from '../../hooks/useCurrentTime';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useSession } from '../../hooks/useSession';
import { createStyles, radius, spacing } from '../../utils/theme';
import { showOrganizationError } from './showOrganizationError';
import { useLiveServerQuery } from './useLiveServerQuery';

const text = TEXT.organization.invites;

interface PendingInvitesProps {
  /** The list reloads when this changes. */
  openInvite: Invite | null;
  onOpen(invite: Invite): void;
}

export default function PendingInvites({
  openInvite,
  onOpen,
}: PendingInvitesProps) {
  const styles = useStyles();
  const session = useSession();
  const currentTimeMs = useRenderTime();
  const query = useLiveServerQuery(listInvites);
  const { reload } = query;
  const [limit, extendLimit] = usePageLimit(null);
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite | null>(null);
  const [confirmRevocation] = useAsyncAction(
    (invite: Invite) => revokeInvite(session, invite.id).finally(reload),
    showOrganizationError,
  );
  useEffect(() => {
    if (openInvite) {
      reload();
    }
  }, [openInvite, reload]);

  if (query.status === 'error') {
    return (
      <Banner
        tone="primary"
        icon={CloudOff}
        title={text.unavailable}
        links={[{ label: TEXT.common.tryAgain, onPress: reload }]}
      />
    );
  }
  const invites = query.data ?? [];
  const getDayCount = (invite: Invite) =>
    Math.round(moment(invite.expiresAt).diff(currentTimeMs, 'days', true));
  return (
    <>
      {invites.length > 0 && (
        <SectionHeader title={text.title} value={String(invites.length)} />
      )}
      {invites.slice(0, limit).map(invite => (
        <Card key={invite.id} style={styles.card}>
          <View style={styles.row}>
            <View style={styles.fill}>
              <AppText variant="bodyStrong" weight="medium">
                {invite.email}
              </AppText>
              <AppText variant="subhead" color="textSecondary">
                {text.formatExpiry(getDayCount(invite))}
              </AppText>
            </View>
            <LinkButton
              label={text.revoke}
              accessibilityLabel={text.formatRevokeLabel(invite.email)}
              color="danger"
              onPress={() => setInviteToRevoke(invite)}
            />
          </View>
          <View style={[styles.row, styles.codeBox]}>
            <AppText variant="headline" style={[styles.fill, styles.code]}>
              {formatInviteCode(invite.code)}
            </AppText>
            <LinkButton
              label={text.share}
              accessibilityLabel={text.formatShareLabel(invite.email)}
              icon={Share}
              onPress={() => onOpen(invite)}
            />
          </View>
        </Card>
      ))}
      {invites.length > limit && (
        <Button
          label={text.showMore}
          variant="text"
          size="compact"
          onPress={() => extendLimit(invites.length)}
        />
      )}
      <ConfirmSheet
        isOpen={inviteToRevoke !== null}
        onClose={() => setInviteToRevoke(null)}
        icon={MailX}
        title={text.revokeTitle}
        message={text.formatRevokeMessage(inviteToRevoke?.email ?? '')}
        confirmLabel={text.revokeConfirm}
        onConfirm={() => inviteToRevoke && confirmRevocation(inviteToRevoke)}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  codeBox: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  code: { letterSpacing: 1.5 },
}));
