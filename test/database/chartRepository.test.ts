import { listChartVisits } from '../../src/database/chartRepository';
import { buildPastVisit, saveRecords } from '../support/caseload';
import { createDevice } from '../support/device';
import { buildAppointment, buildPatient } from '../support/factories';

const dayStart = '2027-01-11T05:00:00.000Z';

async function listVisits(period, buildRecords, limit = 10) {
  const device = await createDevice();
  const patient = buildPatient(device.user);
  await saveRecords(device, buildRecords(device.user, patient));
  const criteria = { patientId: patient.id, period, dayStart };
  return listChartVisits(device.session.database, criteria, limit);
}

function buildSchedule(user, patient) {
  return [
    ['09', 'missed'],
    ['10', 'scheduled'],
    ['11', 'completed'],
    ['12', 'scheduled'],
    ['13', 'cancelled'],
    ['14', 'scheduled'],
  ].map(([day, status]) => [
    'appointment',
    buildAppointment(user, patient, {
      start: `2027-01-${day}T15:00:00.000Z`,
      status,
    }),
  ]);
}

const getDays = ({ visits }) =>
  visits.map(visit => visit.appointment.start.slice(8, 10));

test('upcoming visits are the scheduled ones, soonest first', async () => {
  const page = await listVisits('upcoming', buildSchedule);

  expect(getDays(page)).toEqual(['12', '14']);
});

test('the history is newest first, and counts beyond its page', async () => {
  const page = await listVisits('history', buildSchedule, 2);

  expect([getDays(page), page.totalCount]).toEqual([['11', '10'], 3]);
});

test('a past visit comes with its note', async () => {
  const { visits } = await listVisits('history', (user, patient) =>
    buildPastVisit(user, patient, 3),
  );

  expect(visits[0].note.assessment).toBe('Less swelling, 90°');
});
