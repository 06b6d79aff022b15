import { ApiError } from '../../api/ApiError';
import type { Schemas } from '../../domain/records';
import type { AppThunk } from '../../redux/types';
import type { SessionContext } from '../../session/types';
import { refreshUser, storeUser } from '../account/profileActions';

/** The reply to an earlier attempt may have been lost after the server had applied it. */
function ignoreExistingMembership(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'already_member')) {
    throw error;
  }
}

export function createOrganization(
  body: Schemas['OrganizationCreate'],
): AppThunk {
  return async (dispatch, _getState, { api, session }) => {
    await api.post('/organizations', { body }).catch(ignoreExistingMembership);
    await Promise.all([dispatch(refreshUser()), session?.sync.syncNow()]);
  };
}

/** The caseload can be large, so this resolves before it has been pulled. */
export function joinOrganization(code: string): AppThunk {
  return async (dispatch, _getState, { api, session }) => {
    const user = await api.post('/invites/accept', { body: { code } });
    await dispatch(storeUser(user));
    session?.sync.syncNow();
  };
}

/**
 * Syncs first, so that finished work reaches the chart and not the quarantine.
 * `successorId` is the member who becomes an admin beforehand.
 */
export function leaveOrganization(successorId?: string): AppThunk {
  return async (dispatch, _getState, { api, session }) => {
    await session?.sync.syncNow();
    if (successorId) {
      await api.patch('/organizations/members/{userId}', {
        path: { userId: successorId },
        body: { role: 'admin' },
      });
    }
    await dispatch(storeUser(await api.post('/organizations/leave')));
    await session?.sync.syncNow();
  };
}

export async function updateOrganization(
  { api, sync }: SessionContext,
  body: Schemas['OrganizationUpdate'],
): Promise<void> {
  await api.patch('/organizations/current', { body });
  await sync.syncNow();
}

export async function changeMemberRole(
  { api, sync }: SessionContext,
  userId: string,
  role: Schemas['MemberUpdate']['role'],
): Promise<void> {
  await api.patch('/organizations/members/{userId}', {
    path: { userId },
    body: { role },
  });
  await sync.syncNow();
}

export async function removeMember(
  { api, sync }: SessionContext,
  userId: string,
): Promise<void> {
  await api.delete('/organizations/members/{userId}', { path: { userId } });
  await sync.syncNow();
}

/** Returns the number of appointments that still had no clinician. */
export async function reassignAppointments(
  { api, sync }: SessionContext,
  body: Schemas['Reassignment'],
): Promise<number> {
  const { reassignedCount } = await api.post('/appointments/reassign', {
    body,
  });
  await sync.syncNow();
  return reassignedCount;
}
