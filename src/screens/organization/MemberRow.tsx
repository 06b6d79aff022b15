import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Badge, Icon, ListRow } from '../../components';
import { TEXT } from '../../constant/text';
import { getMemberName } from '../../domain/members';
import type { Member } from '../../domain/records';
import { useUser } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';

const text = TEXT.organization.members;

interface MemberRowProps {
  member: Member;
  onSelect(member: Member): void;
}

export default function MemberRow({ member, onSelect }: MemberRowProps) {
  const isSelf = member.userId === useUser().id;
  const isAdmin = member.role === 'admin';
  const name = getMemberName(member);
  const details = [
    member.discipline !== 'other' && member.discipline,
    isSelf && text.you,
  ].filter(Boolean);
  return (
    <ListRow
      leading={<Avatar name={name} size={36} />}
      title={
        <>
          {name}
          <AppText variant="subhead" color="textSecondary">
            {`  ${details.join('\u00a0·\u00a0')}`}
          </AppText>
        </>
      }
      aria-label={text.formatOptions(isAdmin ? `${name}, ${text.admin}` : name)}
      onPress={isSelf ? undefined : () => onSelect(member)}
      trailing={
        <View style={styles.trailing}>
          {isAdmin && <Badge label={text.admin} tone="primary" />}
          {!isSelf && <Icon source={Ellipsis} color="textPrimary" />}
        </View>
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
