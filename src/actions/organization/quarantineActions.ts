import type { Schemas } from '../../domain/records';
import type { SessionContext } from '../../session/types';

export type QuarantineEntry = Schemas['QuarantineEntry'];

export function listQuarantine({
  api,
}: SessionContext): Promise<Schemas['QuarantineList']> {
  return api.get('/organizations/quarantine');
}

export async function acceptQuarantinedItem(
  { api, sync }: SessionContext,
  itemId: string,
): Promise<void> {
  await api.post('/organizations/quarantine/{itemId}/accept', {
    path: { itemId },
  });
  await sync.syncNow();
}

export async function discardQuarantinedItem(
  { api }: SessionContext,
  itemId: string,
): Promise<void> {
  await api.delete('/organizations/quarantine/{itemId}', { path: { itemId } });
}
