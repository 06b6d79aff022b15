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
  columns: {},
};

export const THREAD_TABLE: RecordTable<Thread> = {
  name: 'threads',
  columns: {},
};

export const MESSAGE_TABLE: RecordTable<Message> = {
  name: 'messages',
  columns: {
    thread_id: message => message.threadId,
    sent_at: message => message.sentAt,
  },
};

export const THREAD_READ_TABLE: RecordTable<ThreadRead> = {
  name: 'thread_reads',
  columns: {},
};
