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

/** Signs `body` as the unsigned addendum `addendumId`, or as a new one. */
export function signAddendum(
  { records, services }: SessionContext,
  user: User,
  {
    noteId,
    addendumId,
    body,
  }: { noteId: string; addendumId?: string; body: string },
): Promise<void> {
  return records.transact(async transaction => {
    const stored = addendumId
      ? await records.get('addendum', addendumId)
      : null;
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
