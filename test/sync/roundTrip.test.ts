import { createDevice } from '../support/device';
import { buildPatient } from '../support/factories';

test('a saved record reaches a second device', async () => {
  const first = await createDevice();
  const second = await createDevice({ server: first.server, user: first.user });
  const patient = buildPatient(first.user);

  await first.session.records.save('patient', patient);
  await first.session.sync.syncNow();
  await second.session.sync.syncNow();

  expect(await second.session.records.get('patient', patient.id)).toMatchObject(
    { lastName: 'Okafor' },
  );
});
