import { loadAuditPage } from '../../../src/actions/audit/auditActions';
import { createId } from '../../../src/domain/ids';
import { createDevice } from '../../support/device';
import { buildUser } from '../../support/factories';

test('an entry of a deleted account keeps the member’s name', async () => {
  const user = buildUser({ orgId: createId(), role: 'admin' });
  const { server, session } = await createDevice({ user });
  const member = {
    id: createId(),
    orgId: user.orgId,
    userId: createId(),
    displayName: 'Priya Raman',
    isActive: false,
  };
  await session.records.applyServerRecord('member', member, 1);
  server.setHandler('get', '/audit', () => ({
    entries: [{ action: 'signed_in', actorId: member.userId, actorName: null }],
    nextBefore: null,
  }));

  const { rows } = await loadAuditPage(session);

  expect(rows).toMatchObject([{ actorName: 'Priya Raman' }]);
});
