import { Avatar } from '..';
import { TEXT } from '../../constant/text';
import { getMemberName } from '../../domain/members';
import type { Member } from '../../domain/records';

export function describeMember(member: Member): string | undefined {
  if (!member.isActive) {
    return TEXT.messages.formerMember;
  }
  return member.discipline === 'other'
    ? member.email
    : TEXT.common.disciplines[member.discipline];
}

/** For a ListRow or a SelectionRow. */
export function getMemberRowProps(member: Member) {
  const name = getMemberName(member);
  return {
    title: name,
    subtitle: describeMember(member),
    leading: <Avatar name={name} size={40} />,
    style: { minHeight: 60 },
  };
}
