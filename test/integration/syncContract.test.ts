/** The same expectations of push and pull, for the real server and the in-memory one. */
import { createId } from '../../src/domain/ids';
import {
  buildChart,
  buildEdit,
  buildItem,
  getStamp,
  NOTE,
  PATIENT,
  pullPage,
  pullPayloads,
  pushForStatuses,
  pushItems,
  startInMemoryServer,
  startRealServer,
  TRIP,
} from '../support/syncContract';

describe.each([
  ['the in-memory server', startInMemoryServer],
  ['the real server', startRealServer],
])('%s', (_name, startServer) => {
  let server, stranger, admin, member, chart, versions;

  beforeAll(async () => {
    server = await startServer();
    [stranger] = server.createAgency();
  }, 420_000);

  afterAll(() => server.stop());

  beforeEach(async () => {
    [admin, member] = server.createAgency();
    chart = buildChart(admin.orgId);
    const [patient, , , note] = await pushItems(
      member,
      ...Object.values(chart),
    );
    versions = { patient: patient.version, note: note.version };
  });

  test('sets the owner, fills defaults and drops unknown fields', async () => {
    await pushItems(
      member,
      buildItem('trip', { ...TRIP, ownerId: admin.id, role: 'admin' }),
    );

    const [trip] = await pullPayloads(member, 'trip');
    expect(trip).toMatchObject({ ownerId: member.id, category: 'business' });
    expect(trip).not.toHaveProperty('role');
  });

  test('keeps the stored value of an omitted field', async () => {
    await pushItems(admin, buildEdit(chart.patient, { mrn: '7' }));

    expect(await pullPayloads(member, 'patient')).toMatchObject([
      { ...PATIENT, mrn: '7' },
    ]);
  });

  test('pulls only what changed after the cursor', async () => {
    const { cursor } = await pullPage(admin);
    await pushItems(member, buildEdit(chart.patient, { mrn: '7' }));

    expect((await pullPage(admin, cursor)).changes).toMatchObject([
      { entity: 'patient' },
    ]);
  });

  test('pulls from zero for a malformed cursor', async () => {
    expect(await pullPayloads(admin, 'note', '2026-01-01 ☃')).toHaveLength(1);
  });

  test('repeats the result of a repeated item and changes nothing', async () => {
    const edit = buildEdit(chart.patient, { mrn: 'first' });
    const results = await pushItems(member, edit);
    await pushItems(admin, buildEdit(chart.patient, { mrn: 'second' }));

    expect(await pushItems(member, edit)).toEqual(results);
    expect(await pullPayloads(member, 'patient')).toMatchObject([
      { mrn: 'second' },
    ]);
  });

  test('answers an older edit with the current payload', async () => {
    const [result] = await pushItems(
      member,
      buildEdit(chart.patient, { mrn: 'old', updatedAt: getStamp(0) }),
    );

    expect(result).toMatchObject({
      status: 200,
      version: versions.patient,
      payload: { mrn: null },
    });
  });

  test('clamps a future stamp', async () => {
    await pushItems(
      member,
      buildEdit(chart.patient, { updatedAt: '2199-01-01T00:00:00Z' }),
    );

    const [patient] = await pullPayloads(member, 'patient');
    expect(Date.parse(patient.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test.each([
    ['loses', 2, 'admin'],
    ['wins', 4, 'member'],
  ])(
    'keeps the replaced edit for its author when a concurrent edit %s',
    async (_outcome, hour, loser) => {
      const base = { baseVersion: versions.patient };
      await pushItems(
        member,
        buildEdit(
          chart.patient,
          { mrn: 'member', updatedAt: getStamp(3) },
          base,
        ),
      );
      await pushItems(
        admin,
        buildEdit(
          chart.patient,
          { mrn: 'admin', updatedAt: getStamp(hour) },
          base,
        ),
      );

      expect(
        await pullPayloads({ admin, member }[loser], 'replacedEdit'),
      ).toMatchObject([
        { recordId: chart.patient.recordId, payload: { mrn: loser } },
      ]);
    },
  );

  test('asks for the whole payload of a concurrent partial edit', async () => {
    await pushItems(member, buildEdit(chart.patient, { mrn: '7' }));
    const partial = { baseVersion: versions.patient, isPartial: true };

    expect(
      await pushForStatuses(
        admin,
        buildEdit(chart.patient, { payer: 'A' }, partial),
      ),
    ).toEqual([412]);
  });

  test('makes exactly one addendum of an edit to a signed note', async () => {
    await pushItems(member, buildEdit(chart.note, { status: 'signed' }));
    const edit = buildEdit(chart.note, { plan: 'Late' });

    await pushItems(member, edit);
    const [result] = await pushItems(member, edit);

    expect(result).toMatchObject({ status: 409, payload: { plan: 'P' } });
    expect(await pullPayloads(admin, 'addendum')).toMatchObject([
      { body: 'Plan: Late', status: 'draft', source: 'conflict' },
    ]);
  });

  test('lets an older signature beat a concurrent draft, which becomes an addendum', async () => {
    const base = { baseVersion: versions.note };
    await pushItems(member, buildEdit(chart.note, { plan: 'Newer' }, base));

    await pushItems(
      member,
      buildEdit(
        chart.note,
        { ...NOTE, status: 'signed', updatedAt: getStamp(2) },
        base,
      ),
    );

    expect(await pullPayloads(member, 'note')).toMatchObject([
      { status: 'signed', plan: 'P' },
    ]);
    expect(await pullPayloads(member, 'addendum')).toMatchObject([
      { body: 'Plan: Newer' },
    ]);
  });

  test('applies parents first, and answers in the order of the request', async () => {
    const items = Object.values(buildChart(null)).reverse();

    expect(await pushItems(member, ...items)).toMatchObject(
      items.map(({ id }) => ({ id, status: 200 })),
    );
  });

  test('refuses an invalid item alone, and names its field', async () => {
    const results = await pushItems(
      member,
      buildItem('trip', { ...TRIP, miles: -1 }),
      buildItem('trip', TRIP),
    );

    expect(results).toMatchObject([
      {
        status: 422,
        error: { fields: [{ field: 'miles', code: 'greater_than_equal' }] },
      },
      { status: 200 },
    ]);
  });

  test.each([
    [
      'record_forbidden',
      'a stranger’s edit',
      () => [stranger, buildEdit(chart.patient, { mrn: '7' })],
    ],
    [
      'parent_not_found',
      'a stranger’s child',
      () => [stranger, buildItem('appointment', chart.appointment.payload)],
    ],
    [
      'organization_forbidden',
      'another orgId',
      () => [stranger, buildItem('patient', chart.patient.payload)],
    ],
    [
      'record_forbidden',
      'a colleague’s note',
      () => [admin, buildEdit(chart.note, { plan: 'X' })],
    ],
    [
      'parent_forbidden',
      'a note on a colleague’s visit',
      () => [admin, buildItem('note', chart.note.payload)],
    ],
    [
      'parent_immutable',
      'a changed parent',
      () => [member, buildEdit(chart.note, { visitId: createId() })],
    ],
    [
      'delete_forbidden',
      'a deleted note',
      () => [member, buildEdit(chart.note, null, { op: 'delete' })],
    ],
    [
      'has_children',
      'a deleted visit with a note',
      () => [member, buildEdit(chart.visit, null, { op: 'delete' })],
    ],
    [
      'entity_not_pushable',
      'a membership',
      () => [member, buildItem('member', { role: 'admin' })],
    ],
  ])('answers %s to %s', async (code, _description, buildAttempt) => {
    const [result] = await pushItems(...buildAttempt());

    expect(result.error.code).toBe(code);
  });

  test('serves a deletion, which beats an older edit', async () => {
    const trip = buildItem('trip', TRIP);
    await pushItems(member, trip, buildEdit(trip, null, { op: 'delete' }));

    const [result] = await pushItems(
      member,
      buildEdit(trip, { updatedAt: getStamp(0) }),
    );

    expect(result.deletedAt).toEqual(expect.any(String));
    expect(await pullPayloads(member, 'trip')).toEqual([null]);
  });

  test('serves a private chart to colleagues only once it is shared, with no delete', async () => {
    const privateChart = buildChart(null);
    const { cursor } = await pullPage(admin);
    await pushItems(member, ...Object.values(privateChart));
    const { cursor: ownerCursor } = await pullPage(member);
    expect((await pullPage(admin, cursor)).changes).toEqual([]);

    await pushItems(
      member,
      buildEdit(privateChart.patient, { orgId: member.orgId }),
    );

    const expected = Array(4).fill({ op: 'upsert', scopeId: member.orgId });
    expect((await pullPage(admin, cursor)).changes).toMatchObject(expected);
    expect((await pullPage(member, ownerCursor)).changes).toMatchObject(
      expected,
    );
  });

  test('keeps a patient shared when an edit has a null orgId', async () => {
    await pushItems(member, buildEdit(chart.patient, { orgId: null }));

    expect(await pullPayloads(admin, 'patient')).toMatchObject([
      { orgId: admin.orgId },
    ]);
  });

  test('names the organization in a removed member’s revokedScopes', async () => {
    await server.removeMember(admin, member);

    expect(await pullPage(member)).toMatchObject({
      changes: [],
      revokedScopes: [admin.orgId],
    });
  });

  test('quarantines a removed member’s clinical work and refuses the rest', async () => {
    await server.removeMember(admin, member);

    const statuses = await pushForStatuses(
      member,
      buildEdit(chart.note, { plan: 'Held' }),
      ...Object.values(buildChart(admin.orgId)),
      buildItem('trip', TRIP),
    );

    expect(statuses).toEqual([202, 403, 403, 202, 202, 200]);
    expect(await pullPayloads(admin, 'note')).toMatchObject([{ plan: 'P' }]);
  });

  test('refuses a push for another epoch', async () => {
    const request = member.api.post('/sync/push', {
      body: { items: [], epoch: createId() },
    });

    await expect(request).rejects.toMatchObject({
      status: 409,
      code: 'epoch_changed',
    });
  });

  test('refuses 501 items', async () => {
    const items = Array.from({ length: 501 }, () => buildItem('trip', TRIP));

    await expect(pushItems(member, ...items)).rejects.toMatchObject({
      status: 422,
    });
  });

  test('refuses a body above 5 MB', async () => {
    const item = buildItem('trip', { reason: 'x'.repeat(5 * 1024 * 1024) });

    await expect(pushItems(member, item)).rejects.toMatchObject({
      status: 413,
    });
  });
});
