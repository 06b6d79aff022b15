import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView, ScreenHeader, ScreenLayout } from '../../components';
import MemberList from '../../components/organization/MemberList';
import { TEXT } from '../../constant/text';
import type { Member } from '../../domain/records';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useMembers } from '../../hooks/useOrganization';
import { spacing } from '../../utils/theme';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';

export default function MembersScreen() {
  const query = useMembers();
  const paddingBottom = useBottomInset();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  return (
    <ScreenLayout>
      <ScreenHeader title={TEXT.organization.members.title} />
      <QueryView query={query}>
        {members => (
          <View style={[styles.content, { paddingBottom }]}>
            <MemberList
              members={members.filter(member => member.isActive)}
              renderRow={member => (
                <MemberRow member={member} onSelect={setSelectedMember} />
              )}
            />
          </View>
        )}
      </QueryView>
      <MemberSheet
        member={selectedMember}
        onClose={() => setSelectedMember(null)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
