import { TEXT } from '../../constant/text';
import { getMemberName } from '../../domain/members';
import { isDirectThread } from '../../domain/messages';
import type { Member, Thread } from '../../domain/records';

export type MembersByUserId = ReadonlyMap<string, Member>;

export function indexMembers(members: Member[] = []): MembersByUserId {
  return new Map(members.map(member => [member.userId, member]));
}

export function getFullName(member: Member | undefined): string {
  return member ? getMemberName(member) : TEXT.messages.unknownMember;
}

/** The first name, unless the name starts with a title or an initial, such as "Dr.". */
export function getShortName(member: Member | undefined): string {
  const firstWord = member?.displayName.split(/\s+/)[0];
  return firstWord && !firstWord.endsWith('.')
    ? firstWord
    : getFullName(member);
}

/** The thread's other members, former ones included, by name. */
export function listOtherMembers(
  thread: Thread,
  members: MembersByUserId,
  userId: string,
): Member[] {
  const memberIds = new Set(thread.memberIds);
  return [...members.values()].filter(
    member => member.userId !== userId && memberIds.has(member.userId),
  );
}

export function getThreadTitle(thread: Thread, otherMembers: Member[]): string {
  if (isDirectThread(thread)) {
    return getFullName(otherMembers[0]);
  }
  const names = otherMembers
    .filter(member => member.isActive)
    .map(getShortName);
  return (
    thread.title || TEXT.messages.formatNames(names) || TEXT.messages.onlyYou
  );
}
