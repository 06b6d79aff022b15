import { formatList } from './list';
import { formatCount } from './plural';

function formatNames(names: string[]): string {
  return formatList(
    names.length > 3
      ? [...names.slice(0, 2), formatCount(names.length - 2, 'other')]
      : names,
  );
}

export const messages = {
  formatEncryption: (organizationName?: string) =>
    ['Encrypted in transit', organizationName].filter(Boolean).join(' · '),
  formatNames,
  formatParticipants: (names: string[]) => formatNames(['You', ...names]),
  formatPreview: (sender: string | null, body: string) =>
    sender ? `${sender}: ${body}` : body,
  formatUnread: (count: string) => `${count} unread`,
  you: 'You',
  onlyYou: 'Only you',
  unknownMember: 'Former colleague',
  formerMember: 'No longer in your organization',
  noMessages: 'No messages yet.',
  empty: {
    solo: 'Create or join an organization to message your care team between visits.',
    alone: 'Invite a colleague to message your care team between visits.',
    withColleagues: 'Start a conversation with a colleague or a group.',
  },
  newThread: {
    title: 'New message',
    hint: 'Choose one colleague or several',
    groupName: 'Group name',
    formatStart: (count: number) =>
      count > 1 ? `Start conversation with ${count}` : 'Start conversation',
    noneSelected: 'Choose at least one colleague.',
    formatTooMany: (count: number) => `A group can have up to ${count} people.`,
  },
  thread: {
    offline: 'You’re offline. Messages will send later.',
    emptyMessage: 'Only the people in this conversation can read it.',
    people: 'People in this conversation',
    peopleTitle: 'In this conversation',
    formatPeopleCount: (count: number) =>
      formatCount(count, 'person', 'people'),
    closed: 'Nobody else in this conversation is still in your organization.',
    unavailable: {
      title: 'This conversation isn’t available',
      message: 'It belongs to an organization that you’re no longer in.',
    },
    sending: 'Sending…',
    formatSent: (time: string) => `Sent ${time}`,
    notSent: 'Not sent',
    retry: 'Retry',
    delete: 'Delete',
    deleted: 'Message deleted',
    jumpToLatest: 'Go to the latest message',
  },
  composer: {
    label: 'Message',
    send: 'Send',
    empty: 'Type a message first.',
    formatTooLong: (excessCount: number, maxLength: number) =>
      `A message can have ${formatCount(
        maxLength,
        'character',
      )}. Remove ${excessCount.toLocaleString('en-US')}, or send it in parts.`,
  },
};
