import type { Schemas } from '../../domain/records';
import type { AppThunk } from '../../redux/types';
import type { Session } from '../../session/openSession';
import { endSession } from '../auth/sessionActions';
import { storeUser } from './profileActions';

export function setPassword(body: Schemas['PasswordUpdate']): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(storeUser(await api.put('/me/password', { body })));
}

export function removePassword(): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(storeUser(await api.delete('/me/password')));
}

export async function listDevices({ api }: Session) {
  return (await api.get('/me/devices')).devices;
}

export function revokeDevice({ api }: Session, deviceId: string) {
  return api.delete('/me/devices/{deviceId}', { path: { deviceId } });
}

/** The browser downloads the archive, which can be larger than the app's memory. */
export async function exportAccount({ api, services, sync }: Session) {
  await sync.syncNow();
  const { token } = await api.post('/me/export');
  await services.links.openUrl(
    `${services.config.apiUrl}/me/export?token=${token}`,
  );
}

export function previewDeletion({ api }: Session) {
  return api.get('/me/deletion');
}

export function deleteAccount(code: string): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.post('/me/deletion', { body: { code } });
    await dispatch(endSession('deleted'));
  };
}
