import type { Schemas } from '../../domain/records';
import type { SessionContext } from '../../session/types';

export type Invite = Schemas['InviteDetails'];

export async function listInvites({ api }: SessionContext): Promise<Invite[]> {
  return (await api.get('/invites')).invites;
}

export function createInvite(
  { api }: SessionContext,
  email: string,
): Promise<Invite> {
  return api.post('/invites', { body: { email } });
}

export async function revokeInvite(
  { api }: SessionContext,
  inviteId: string,
): Promise<void> {
  await api.post('/invites/{inviteId}/revoke', { path: { inviteId } });
}
