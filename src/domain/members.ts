import type { Member } from './records';
import { foldText, parseSearchTerms } from './search';

/** A member who joined before giving a name is shown by address. */
export function getMemberName(member: Member): string {
  return member.displayName || member.email;
}

export function listColleagues(members: Member[], userId: string): Member[] {
  return members.filter(member => member.isActive && member.userId !== userId);
}

export function filterMembers(members: Member[], searchText: string): Member[] {
  const terms = parseSearchTerms(searchText);
  return members.filter(member => {
    const text = foldText(`${getMemberName(member)} ${member.discipline}`);
    return terms.every(term => text.includes(term));
  });
}
