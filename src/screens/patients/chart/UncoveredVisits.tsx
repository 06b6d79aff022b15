import UserX from 'lucide-react-native/icons/user-x';
import { useCallback, useState } from 'react';
import { reassignAppointments } from '../../../actions/organization/organizationActions';
import { updateAppointments } from '../../../actions/schedule/appointmentActions';
import { Banner, BottomSheet, ListRow, showToast } from '../../../components';
import MemberList, {
  isLongMemberList,
} from '../../../components/organization/MemberList';
import { getMemberRowProps } from '../../../components/organization/memberRowProps';
import { TEXT } from '../../../constant/text';
import {
  COVERAGE_TABLES,
  listUncoveredAppointments,
} from '../../../database/coverageRepository';
import type { Database } from '../../../database/Database';
import { toInstant } from '../../../domain/dates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useMembers } from '../../../hooks/useOrganization';
import { useSession, useUser } from '../../../hooks/useSession';
import { useSubscriptionGate } from '../../../hooks/useSubscriptionGate';
import { formatWeekdayDate } from '../../../utils/format';
import { showOrganizationError } from '../../organization/showOrganizationError';
import { useUndoToast } from '../../schedule/useUndoToast';

const text = TEXT.coverage;

/** Offers to reassign or cancel the patient's upcoming visits with former members. */
export default function UncoveredVisits({ patientId }: { patientId: string }) {
  const session = useSession();
  const user = useUser();
  const runGated = useSubscriptionGate();
  const showUndoToast = useUndoToast();
  const members = useMembers().data ?? [];
  const dayStart = toInstant(useCurrentDate());
  const load = useCallback(
    (database: Database) =>
      listUncoveredAppointments(database, patientId, dayStart),
    [patientId, dayStart],
  );
  const appointments = useLocalQuery(COVERAGE_TABLES, load).data ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const appointmentIds = appointments.map(appointment => appointment.id);
  const [reassign] = useAsyncAction(async (clinicianId: string) => {
    setIsChoosing(false);
    const count = await reassignAppointments(session, {
      appointmentIds,
      clinicianId,
    });
    showToast({ message: text.formatReassigned(count) });
  }, showOrganizationError);
  const [cancel] = useAsyncAction(async () => {
    const update = await updateAppointments(
      session,
      appointmentIds.map(id => ({ id, status: 'cancelled' })),
    );
    showUndoToast(update, text.formatCancelled(update.count));
  });
  if (appointments.length === 0) {
    return null;
  }

  const [{ clinicianId, start }] = appointments;
  const formerMember = members.find(member => member.userId === clinicianId);
  const activeMembers = members.filter(member => member.isActive);
  const isAdmin = user.role === 'admin';
  return (
    <>
      <Banner
        tone="warning"
        icon={UserX}
        title={text.formatBannerTitle(appointments.length)}
        message={text.formatBannerMessage(
          formerMember?.displayName || text.unknownClinician,
          formatWeekdayDate(start),
        )}
        links={[
          {
            label: isAdmin ? text.reassign : text.takeOver,
            onPress: () =>
              runGated(() =>
                isAdmin ? setIsChoosing(true) : reassign(user.id),
              ),
          },
          { label: text.cancel, onPress: cancel },
        ]}
      />
      <BottomSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={text.reassignTitle}
        subtitle={text.reassignSubtitle}
        isFullHeight={isLongMemberList(activeMembers)}
      >
        <MemberList
          members={activeMembers}
          renderRow={member => (
            <ListRow
              {...getMemberRowProps(member)}
              onPress={() => reassign(member.userId)}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
