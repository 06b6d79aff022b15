import { toInstant } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { getSigner } from '../../domain/notes/note';
import type { Addendum, Unstamped, User } from '../../domain/records';
import type { SessionContext } from '../../session/types';

export function buildUnsignedAddendum(
  fields: Pick<Addendum, 'noteId' | 'authorId' | 'body'>,
): Unstamped<Addendum> {
  return {
    id: createId(),
    source: 'author',
    status: 'draft',
    signedAt: null,
    signerName: null,
    signerCredentials: null,
    ...fields,
  };
}

/** `id` is that of an unsigned addendum, or a new one. */
export type AddendumInput = Pick<Addendum, 'id' | 'noteId' | 'body'>;

/** Stores typing as an unsigned addendum, and removes that addendum when `input.body` is blank. */
export function saveAddendumDraft(
  session: SessionContext,
  input: AddendumInput,
): Promise<void> {
  const { records, userId } = session;
  if (!input.body.trim()) {
    return discardAddendum(session, input.id);
  }
  return records.transact(async transaction => {
    const stored = await records.get('addendum', input.id);
    if (stored?.status !== 'signed') {
      transaction.save('addendum', {
        ...(stored ?? buildUnsignedAddendum({ ...input, authorId: userId })),
        ...input,
      });
    }
  });
}

export function signAddendum(
  { records, services }: SessionContext,
  user: User,
  { id, noteId, body }: AddendumInput,
): Promise<void> {
  return records.transact(async transaction => {
    const stored = await records.get('addendum', id);
    transaction.save('addendum', {
      // One that another phone has signed or discarded meanwhile is left alone.
      ...(stored?.status === 'draft'
        ? stored
        : buildUnsignedAddendum({ noteId, authorId: user.id, body })),
      ...getSigner(user),
      body: body.trim(),
      status: 'signed',
      signedAt: toInstant(services.clock.getTime()),
    });
  });
}

export function discardAddendum(
  { records }: SessionContext,
  addendumId: string,
): Promise<void> {
  return records.transact(async transaction => {
    const stored = await records.get('addendum', addendumId);
    if (stored?.status === 'draft') {
      transaction.remove('addendum', addendumId);
    }
  });
}
