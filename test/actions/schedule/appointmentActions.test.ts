import moment from 'moment';
import {
  createAppointments,
  editAppointment,
  setAppointmentStatus,
} from '../../../src/actions/schedule/appointmentActions';
import { listDayEntries } from '../../../src/database/appointmentRepository';
import { toDetails } from '../../../src/domain/appointments';
import { createDevice } from '../../support/device';
import { buildPatient } from '../../support/factories';

async function createSeries(weekCount = 2) {
  const { session, user } = await createDevice();
  const patient = buildPatient(user);
  await session.records.save('patient', patient);
  await createAppointments(
    session,
    {
      patientId: patient.id,
      date: '2027-03-02',
      time: '09:00',
      durationMin: 45,
      fixedTime: false,
      type: 'routine',
      notes: '',
    },
    { weekdays: [2, 4], weekCount },
  );
  const listSeries = () =>
    session.database.queryPayloads(
      'SELECT payload FROM appointments ORDER BY start',
    );
  const listField = async name => (await listSeries()).map(item => item[name]);
  const listStarts = async () =>
    (await listField('start')).map(start =>
      moment(start).format('ddd MMM D HH:mm'),
    );
  return {
    session,
    patient,
    series: await listSeries(),
    listField,
    listStarts,
  };
}

function editFollowing(session, appointment, changes) {
  const details = { ...toDetails(appointment), ...changes };
  return editAppointment(session, appointment, details, 'following');
}

test('Tuesdays and Thursdays at 09:00 from 2027-03-02 for six weeks are twelve visits at 09:00, the last on April 8', async () => {
  const { series, listStarts } = await createSeries(6);

  expect((await listStarts()).map(start => start.slice(-5))).toEqual(
    Array(12).fill('09:00'),
  );
  expect([series[0].start, series[11].start]).toEqual([
    '2027-03-02T14:00:00.000Z',
    '2027-04-08T13:00:00.000Z',
  ]);
});

test('a new time for this and following visits holds across daylight saving', async () => {
  const { session, series, listStarts } = await createSeries(3);

  await editFollowing(session, series[3], { time: '14:30' });

  expect((await listStarts()).slice(2)).toEqual([
    'Tue Mar 9 09:00',
    'Thu Mar 11 14:30',
    'Tue Mar 16 14:30',
    'Thu Mar 18 14:30',
  ]);
});

test('moving Tuesday to Wednesday leaves the Thursdays', async () => {
  const { session, series, listStarts } = await createSeries();

  await editFollowing(session, series[0], { date: '2027-03-03' });

  expect(await listStarts()).toEqual([
    'Wed Mar 3 09:00',
    'Thu Mar 4 09:00',
    'Wed Mar 10 09:00',
    'Thu Mar 11 09:00',
  ]);
});

test('following visits keep the fields that were not edited', async () => {
  const { session, series, listField } = await createSeries();
  await session.records.update('appointment', series[3].id, {
    type: 'discharge',
  });

  await editFollowing(session, series[2], { durationMin: 60 });

  expect(await listField('durationMin')).toEqual([45, 45, 60, 60]);
  expect((await listField('type'))[3]).toBe('discharge');
});

test('cancelling following visits skips a completed one', async () => {
  const { session, series, listField } = await createSeries();
  await session.records.update('appointment', series[2].id, {
    status: 'completed',
  });

  await setAppointmentStatus(session, series[1], 'cancelled', 'following');

  expect(await listField('status')).toEqual([
    'scheduled',
    'cancelled',
    'completed',
    'cancelled',
  ]);
});

test('undo restores every cancelled visit', async () => {
  const { session, series, listField } = await createSeries();
  const update = await setAppointmentStatus(
    session,
    series[0],
    'cancelled',
    'following',
  );

  await update.undo();

  expect(await listField('status')).toEqual(Array(4).fill('scheduled'));
});

test('undo does not move a visit that has started since', async () => {
  const { session, series, listStarts } = await createSeries(1);
  const update = await editFollowing(session, series[0], { time: '10:00' });
  await session.records.update('appointment', series[0].id, {
    status: 'in_progress',
  });

  await update.undo();

  expect(await listStarts()).toEqual(['Tue Mar 2 10:00', 'Thu Mar 4 09:00']);
});

test('the visits of a deleted patient are hidden', async () => {
  const { session, patient } = await createSeries();

  await session.records.update('patient', patient.id, {
    deletedAt: '2027-03-01T00:00:00.000Z',
  });

  expect(
    await listDayEntries(session.database, session.userId, '2027-03-02'),
  ).toEqual([]);
});
