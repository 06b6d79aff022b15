import { findActiveMembership } from '../../database/memberRepository';
import type { SessionContext } from '../../session/types';
import { refreshUser } from '../account/profileActions';

/** Reloads the profile when sync shows that an admin or another phone changed the membership. */
export function createMembershipMonitor({
  database,
  dispatch,
  getState,
  userId,
}: SessionContext) {
  let isRevocationPending = false;

  async function checkMembership(): Promise<void> {
    const member = await findActiveMembership(database, userId);
    const { user } = getState().auth;
    const hasChanged =
      member && (member.orgId !== user?.orgId || member.role !== user.role);
    if (user && (isRevocationPending || hasChanged)) {
      await dispatch(refreshUser());
      isRevocationPending = false;
    }
  }

  return {
    checkMembership,
    handleRevocation(): Promise<void> {
      isRevocationPending = true;
      return checkMembership();
    },
  };
}
