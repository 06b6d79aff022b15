import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import {
  changeMemberRole,
  removeMember,
} from '../../actions/organization/organizationActions';
import {
  BottomSheet,
  ConfirmSheet,
  ListGroup,
  ListRow,
} from '../../components';
import { TEXT } from '../../constant/text';
import { getMemberName } from '../../domain/members';
import type { Member } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession, useUser } from '../../hooks/useSession';
import { useStartThread } from '../../hooks/useStartThread';
import { showOrganizationError } from './showOrganizationError';

const text = TEXT.organization.members;
const ICONS = { promote: ShieldCheck, demote: ShieldOff, remove: UserMinus };

type AdminAction = keyof typeof ICONS;

interface MemberSheetProps {
  member: Member | null;
  onClose(): void;
}

export default function MemberSheet({ member, onClose }: MemberSheetProps) {
  const session = useSession();
  const isAdmin = useUser().role === 'admin';
  const startThread = useStartThread();
  const [pendingAction, setPendingAction] = useState<AdminAction | null>(null);
  const name = member ? getMemberName(member) : '';
  const actions: AdminAction[] = isAdmin
    ? [member?.role === 'admin' ? 'demote' : 'promote', 'remove']
    : [];
  const action = pendingAction ?? 'remove';

  const [applyAction] = useAsyncAction(
    ({ userId }: Member) =>
      action === 'remove'
        ? removeMember(session, userId)
        : changeMemberRole(
            session,
            userId,
            action === 'promote' ? 'admin' : 'member',
          ),
    showOrganizationError,
  );

  function closeSheets() {
    setPendingAction(null);
    onClose();
  }

  return (
    <>
      <BottomSheet
        isOpen={member !== null && pendingAction === null}
        onClose={onClose}
        title={name}
        subtitle={member?.email}
      >
        <ListGroup>
          <ListRow
            icon={MessageCircle}
            title={text.message}
            onPress={() => {
              onClose();
              if (member) {
                startThread([member.userId]);
              }
            }}
          />
          {actions.map(actionName => (
            <ListRow
              key={actionName}
              icon={ICONS[actionName]}
              title={text[actionName].action}
              isDestructive={actionName === 'remove'}
              onPress={() => setPendingAction(actionName)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
      <ConfirmSheet
        isOpen={pendingAction !== null}
        onClose={closeSheets}
        icon={ICONS[action]}
        title={text[action].formatTitle(name)}
        message={text[action].message}
        confirmLabel={text[action].action}
        isDestructive={action === 'remove'}
        onConfirm={() => member && applyAction(member)}
      />
    </>
  );
}
