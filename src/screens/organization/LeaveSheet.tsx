import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { leaveOrganization } from '../../actions/organization/organizationActions';
import {
  AppText,
  BottomSheet,
  Button,
  ConfirmSheet,
  FieldMessage,
  SelectionRow,
  showToast,
} from '../../components';
import MemberList, {
  isLongMemberList,
} from '../../components/organization/MemberList';
import { getMemberRowProps } from '../../components/organization/memberRowProps';
import { TEXT } from '../../constant/text';
import type { Member } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUser } from '../../hooks/useSession';
import { useAppDispatch } from '../../redux/hooks';
import { showOrganizationError } from './showOrganizationError';

const text = TEXT.organization.leave;

interface LeaveSheetProps {
  isOpen: boolean;
  onClose(): void;
  onInvite(): void;
  organizationName: string;
  colleagues: Member[];
  hasPatients: boolean;
}

function useLeaveOrganization() {
  const dispatch = useAppDispatch();
  return useAsyncAction(async (successorId?: string) => {
    await dispatch(leaveOrganization(successorId));
    showToast({ message: text.left });
  }, showOrganizationError);
}

function HandOverForm({ colleagues }: { colleagues: Member[] }) {
  const [successorId, setSuccessorId] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [leave, isLeaving] = useLeaveOrganization();
  return (
    <>
      <MemberList
        members={colleagues}
        renderRow={member => (
          <SelectionRow
            {...getMemberRowProps(member)}
            kind="radio"
            isSelected={member.userId === successorId}
            onChange={() => setSuccessorId(member.userId)}
          />
        )}
      />
      {isSubmitted && !successorId && (
        <FieldMessage message={text.handOver.noneSelected} />
      )}
      <AppText variant="subhead" color="textSecondary">
        {text.message}
      </AppText>
      <Button
        label={text.handOver.submit}
        variant="destructive"
        isLoading={isLeaving}
        onPress={() =>
          successorId ? leave(successorId) : setIsSubmitted(true)
        }
      />
    </>
  );
}

export default function LeaveSheet({
  isOpen,
  onClose,
  onInvite,
  organizationName,
  colleagues,
  hasPatients,
}: LeaveSheetProps) {
  const { role } = useUser();
  const [leave] = useLeaveOrganization();
  const isLastAdmin =
    role === 'admin' && colleagues.every(member => member.role !== 'admin');

  if (isLastAdmin && colleagues.length > 0) {
    return (
      <BottomSheet
        isOpen={isOpen}
        onClose={onClose}
        title={text.handOver.title}
        subtitle={text.handOver.subtitle}
        isFullHeight={isLongMemberList(colleagues)}
      >
        <HandOverForm colleagues={colleagues} />
      </BottomSheet>
    );
  }
  return isLastAdmin && hasPatients ? (
    <ConfirmSheet
      {...text.onlyMember}
      isOpen={isOpen}
      onClose={onClose}
      icon={UserPlus}
      confirmLabel={TEXT.organization.invites.form.title}
      isDestructive={false}
      onConfirm={onInvite}
    />
  ) : (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      icon={LogOut}
      title={text.formatTitle(organizationName)}
      message={text.message}
      confirmLabel={text.action}
      onConfirm={() => leave()}
    />
  );
}
