import type {
  Member,
  Message,
  Organization,
  Thread,
  ThreadRead,
} from '../../domain/records';
import type { RecordTable } from './RecordTable';

export const ORGANIZATION_TABLE: RecordTable<Organization> = {
  name: 'organizations',
  columns: {},
};

export const MEMBER_TABLE: RecordTable<Member> = {
  name: 'members',
  columns: {
    org_id: member => member.orgId,
    user_id: member => member.userId,
    is_active: member => (member.isActive ? 1 : 0),
  },
};

export const THREAD_TABLE: RecordTable<Thread> = {
  name: 'threads',
  columns: { org_id: thread => thread.orgId },
};

export const MESSAGE_TABLE: RecordTable<Message> = {
  name: 'messages',
  columns: {
    thread_id: message => message.threadId,
    sent_at: message => message.sentAt,
    sender_id: message => message.senderId,
  },
};

export const THREAD_READ_TABLE: RecordTable<ThreadRead> = {
  name: 'thread_reads',
  columns: {
    thread_id: read => read.threadId,
    last_read_at: read => read.lastReadAt,
  },
};
