import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import {
  ActionBar,
  Button,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import { TEXT } from '../../constant/text';
import { listColleagues } from '../../domain/members';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembers } from '../../hooks/useOrganization';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useSession';
import { useStartThread } from '../../hooks/useStartThread';
import { useAppNavigation } from '../../navigation/routes';
import InviteSheet, { type InviteSheetContent } from './InviteSheet';

const text = TEXT.organization.inviteColleagues;

export default function InviteColleaguesScreen() {
  const { id, role } = useUser();
  const { config, share } = useServices();
  const navigation = useAppNavigation();
  const startThread = useStartThread();
  const [inviteContent, setInviteContent] = useState<InviteSheetContent>(null);
  const admin = listColleagues(useMembers().data ?? [], id).find(
    member => member.role === 'admin',
  );
  const [shareApp] = useAsyncAction(() =>
    share.shareText(text.formatShareText(`${config.apiUrl}/invite`)),
  );
  const primaryAction = {
    solo: {
      label: TEXT.organization.create.title,
      onPress: () => navigation.navigate('CreateOrganization'),
    },
    member: admin && {
      label: text.askAdmin,
      onPress: () => startThread([admin.userId]),
    },
    admin: {
      label: TEXT.organization.invites.form.title,
      icon: UserPlus,
      onPress: () => setInviteContent('form'),
    },
  }[role];

  return (
    <ScreenLayout>
      <ScreenHeader title={text.title} />
      <EmptyState
        icon={UserPlus}
        title={text.heading}
        message={text.messages[role]}
      />
      <ActionBar isPlain>
        {primaryAction && <Button {...primaryAction} />}
        <Button
          label={text.shareApp}
          icon={Share}
          variant="secondary"
          onPress={shareApp}
        />
      </ActionBar>
      <InviteSheet content={inviteContent} onChange={setInviteContent} />
    </ScreenLayout>
  );
}
