import Building from 'lucide-react-native/icons/building-2';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  AppText,
  Button,
  EmptyState,
  IconButton,
  IconCircle,
  ListGroup,
  ListRow,
  QueryView,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
  SectionHeader,
} from '../../components';
import { SHORT_LIST_LENGTH } from '../../components/organization/MemberList';
import SoloActions from '../../components/organization/SoloActions';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import {
  countSharedPatients,
  listMembers,
} from '../../database/memberRepository';
import { listColleagues } from '../../domain/members';
import type { Member, Organization } from '../../domain/records';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession, useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import AdminSettings from './AdminSettings';
import EditOrganizationSheet from './EditOrganizationSheet';
import InviteSheet, { type InviteSheetContent } from './InviteSheet';
import LeaveSheet from './LeaveSheet';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';
import PendingInvites from './PendingInvites';
import QuarantineBanner from './QuarantineBanner';
import UncoveredPatients from './UncoveredPatients';

const text = TEXT.organization;

interface OverviewProps {
  organization: Organization;
  members: Member[];
  patientCount: number;
}

function Overview({ organization, members, patientCount }: OverviewProps) {
  const user = useUser();
  const navigation = useAppNavigation();
  const [inviteContent, setInviteContent] = useState<InviteSheetContent>(null);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [openSheet, setOpenSheet] = useState<'edit' | 'leave' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isAdmin = user.role === 'admin';
  const colleagues = listColleagues(members, user.id);
  const activeMembers = [
    ...members.filter(member => member.userId === user.id),
    ...colleagues,
  ];

  return (
    <>
      <ScreenScroll>
        <View style={styles.summary}>
          <IconCircle icon={Building} size={52} />
          <View style={styles.names}>
            <AppText variant="headline">{organization.name}</AppText>
            <AppText variant="subhead" color="textSecondary">
              {`${text.kinds[organization.kind]} · ${text.formatPatientCount(
                patientCount,
              )}`}
            </AppText>
          </View>
          {isAdmin && (
            <IconButton
              icon={Pencil}
              label={text.form.edit}
              variant="plain"
              onPress={() => setOpenSheet('edit')}
            />
          )}
        </View>
        {isAdmin && <QuarantineBanner />}
        <UncoveredPatients />
        <SectionHeader
          title={text.members.title}
          value={String(activeMembers.length)}
        />
        <ListGroup>
          {activeMembers.slice(0, SHORT_LIST_LENGTH).map(member => (
            <MemberRow
              key={member.id}
              member={member}
              onSelect={setSelectedMember}
            />
          ))}
          {activeMembers.length > SHORT_LIST_LENGTH && (
            <ListRow
              title={text.members.formatShowAll(activeMembers.length)}
              hasChevron
              onPress={() => navigation.navigate('Members')}
            />
          )}
        </ListGroup>
        {isAdmin && (
          <>
            <PendingInvites
              openInvite={inviteContent === 'form' ? null : inviteContent}
              onOpen={setInviteContent}
            />
            <AdminSettings
              organization={organization}
              patientCount={patientCount}
            />
          </>
        )}
        <ListGroup>
          <ListRow
            icon={LogOut}
            tone="danger"
            title={text.leave.action}
            isDestructive
            onPress={() => setOpenSheet('leave')}
          />
        </ListGroup>
      </ScreenScroll>
      {isAdmin && (
        <ActionBar>
          <Button
            label={text.invites.open}
            icon={UserPlus}
            onPress={() => setInviteContent('form')}
          />
        </ActionBar>
      )}
      <InviteSheet content={inviteContent} onChange={setInviteContent} />
      <MemberSheet
        member={selectedMember}
        onClose={() => setSelectedMember(null)}
      />
      <EditOrganizationSheet
        isOpen={openSheet === 'edit'}
        organization={organization}
        onClose={closeSheet}
      />
      <LeaveSheet
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        onInvite={() => setInviteContent('form')}
        organizationName={organization.name}
        colleagues={colleagues}
        hasPatients={patientCount > 0}
      />
    </>
  );
}

function OrganizationContent({ orgId }: { orgId: string }) {
  const { records, sync } = useSession();
  const query = useLocalQuery(
    ['organizations', 'members', 'patients'],
    useCallback(
      async (database: Database) => ({
        organization: await records.get('organization', orgId),
        members: await listMembers(database, orgId),
        patientCount: await countSharedPatients(database, orgId),
      }),
      [orgId, records],
    ),
  );
  return (
    <QueryView query={query}>
      {({ organization, ...data }) =>
        organization ? (
          <Overview organization={organization} {...data} />
        ) : (
          <EmptyState icon={Building} {...text.notLoaded}>
            <Button
              label={TEXT.common.tryAgain}
              size="small"
              onPress={sync.syncNow}
            />
          </EmptyState>
        )
      }
    </QueryView>
  );
}

export default function OrganizationScreen() {
  const { orgId } = useUser();
  return (
    <ScreenLayout>
      <ScreenHeader title={text.title} />
      {orgId ? (
        <OrganizationContent orgId={orgId} />
      ) : (
        <>
          <EmptyState icon={Building} {...text.solo} />
          <SoloActions />
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  names: { flex: 1, gap: spacing.xxs },
});
