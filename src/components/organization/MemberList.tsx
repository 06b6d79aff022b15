import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListCell, ListGroup, SearchField, VirtualList } from '..';
import { TEXT } from '../../constant/text';
import { filterMembers } from '../../domain/members';
import type { Member } from '../../domain/records';
import { spacing } from '../../utils/theme';

export const SHORT_LIST_LENGTH = 8;

/** A long list scrolls by itself, so its sheet must be full height. */
export function isLongMemberList(members: Member[]): boolean {
  return members.length > SHORT_LIST_LENGTH;
}

interface MemberListProps {
  members: Member[];
  renderRow(member: Member): ReactElement;
}

export default function MemberList({ members, renderRow }: MemberListProps) {
  const [searchText, setSearchText] = useState('');
  if (!isLongMemberList(members)) {
    return (
      <ListGroup>
        {members.map(member => (
          <Fragment key={member.id}>{renderRow(member)}</Fragment>
        ))}
      </ListGroup>
    );
  }
  const matches = filterMembers(members, searchText);
  return (
    <View style={styles.container}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={TEXT.organization.members.search}
      />
      <VirtualList
        key={searchText}
        data={matches}
        keyExtractor={member => member.id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderRow(item)}
          </ListCell>
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered>
            {TEXT.organization.members.noMatch}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, gap: spacing.md } });
