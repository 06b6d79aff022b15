import { pushRecords } from '../../dev/stack/accounts';
import { buildAppointment, buildPatient } from '../support/factories';
import {
  advanceClock,
  expect,
  fillField,
  findText,
  openTab,
  tapButton,
  test,
} from './support/fixtures';
import { pullPayloads } from './support/records';
import { findVisitCards } from './support/schedule';
import {
  chooseOption,
  finishVisit,
  openTwoVisitDay,
  setLocationValue,
  simulateDrive,
} from './support/travel';

const MINUTE_MS = 60_000;

async function startRoute(openPhone, account) {
  const page = await openTwoVisitDay(openPhone, account);
  await tapButton(page, 'Start route');
  await expect(findText(page, 'Live distance')).toBeVisible();
  return page;
}

function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance check 3: three taps finish a visit and save three durations', async ({
  openPhone,
  account,
}) => {
  const page = await startRoute(openPhone, account);

  for (const [name, minutes] of [
    ['I’m on site', 14],
    ['Start documenting', 51],
    ['Finish visit', 6],
  ]) {
    await expect(findButton(page, name)).toBeVisible();
    await advanceClock(page, minutes * MINUTE_MS);
    await tapButton(page, name);
  }

  await expect(findText(page, 'Visit completed')).toBeVisible();
  await expect
    .poll(async () =>
      (
        await pullPayloads(account, 'visit')
      ).map(visit => [
        visit.phase,
        ...[visit.travelSec, visit.onSiteSec, visit.docSec].map(seconds =>
          Math.floor(seconds / 60),
        ),
      ]),
    )
    .toEqual([['done', 14, 51, 6]]);
  await tapButton(page, 'Back to Today');
  await expect(findVisitCards(page, 'Walter')).toContainText('Completed');
});

test('acceptance check 4: a 5 km drive is a 3.1 mi trip', async ({
  openPhone,
  account,
}) => {
  const page = await startRoute(openPhone, account);

  await simulateDrive(page, 5000);
  await expect(findText(page, '3.1 mi', { exact: true })).toBeVisible();
  await finishVisit(page);
  await tapButton(page, 'Back to Today');
  await openTab(page, 'Mileage');

  await expect(
    page.getByRole('button', { name: /^Walter Okafor GPS-verified.*3\.1 mi/ }),
  ).toBeVisible();
});

test('acceptance check 5: with location denied the timer runs and a banner offers manual miles', async ({
  openPhone,
  account,
}) => {
  const page = await openTwoVisitDay(openPhone, account);
  await setLocationValue(page, 'access', 'denied');

  await tapButton(page, 'Start route');

  await expect(
    findText(page, 'Location is off, so miles aren’t tracked'),
  ).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText('00:00');
  await tapButton(page, 'Enter miles');
  await fillField(page, 'Distance', '12,5');
  await tapButton(page, 'Save trip');
  await expect(findText(page, 'Add a reason for manual miles.')).toBeVisible();
  await chooseOption(page, 'Location was off');
  await tapButton(page, 'Save trip');
  await finishVisit(page);
  await expect(
    page.getByRole('button', { name: '12.5 mi trip Manual' }),
  ).toBeVisible();
});

test('a double tap advances one phase', async ({ openPhone, account }) => {
  const page = await startRoute(openPhone, account);

  await findButton(page, 'I’m on site').dblclick({ delay: 100 });

  await findButton(page, 'Start documenting').click({ trial: true });
  await expect(findButton(page, 'Finish visit')).toHaveCount(0);
});

test('a mistaken tap can be undone', async ({ openPhone, account }) => {
  const page = await startRoute(openPhone, account);
  await tapButton(page, 'I’m on site');

  await tapButton(page, 'Undo');

  await expect(findText(page, 'Live distance')).toBeVisible();
});

test('the timer and the distance survive an app kill', async ({
  openPhone,
  account,
}) => {
  const page = await startRoute(openPhone, account);
  await simulateDrive(page, 5000);
  await advanceClock(page, 60 * MINUTE_MS);

  await page.reload();

  await openTab(page, 'Patients');
  await expect(
    findButton(page, 'Open the visit with Walter Okafor'),
  ).toContainText(/Traveling · 3\.1 mi1:0\d:\d\d/);
});

test('a signal gap makes the trip need review, with the reason', async ({
  openPhone,
  account,
}) => {
  const page = await startRoute(openPhone, account);
  for (const hasSignal of [true, false, true]) {
    await setLocationValue(page, 'hasSignal', hasSignal);
    await simulateDrive(page, 2000);
  }
  await finishVisit(page);

  await page.getByRole('button', { name: /trip Needs review/ }).click();

  await expect(findText(page, 'Gap in GPS signal')).toBeVisible();
});

test('the summary leads to the next visit', async ({ openPhone, account }) => {
  const page = await startRoute(openPhone, account);
  await finishVisit(page);
  await expect(
    findText(page, /^11:30 AM · \d+ min · [\d.]+ mi$/),
  ).toBeVisible();

  await tapButton(page, 'Directions');

  await expect(
    page.getByRole('heading', { name: 'Rosa Delgado' }),
  ).toBeVisible();
  await expect(findText(page, 'Live distance')).toBeVisible();
});

test('a second attempt after Not seen uploads both trips', async ({
  openPhone,
  account,
}) => {
  const page = await startRoute(openPhone, account);
  const pullMiles = async () =>
    (await pullPayloads(account, 'trip')).map(trip => trip.miles).sort();
  await simulateDrive(page, 5000);
  await tapButton(page, 'Patient not seen');
  await chooseOption(page, 'Not home');
  await tapButton(page, 'Mark as not seen');
  await expect.poll(pullMiles).toEqual([3.11]);

  await tapButton(page, 'Start this visit again');
  await expect(findText(page, 'Live distance')).toBeVisible();
  await simulateDrive(page, 1609);
  await finishVisit(page);

  await expect.poll(pullMiles).toEqual([1, 3.11]);
  await expect(findText(page, 'Earlier attempt: Not home')).toBeVisible();
});

test('a mistaken start puts the visit back on the schedule', async ({
  openPhone,
  account,
}) => {
  const page = await startRoute(openPhone, account);
  await expect.poll(() => pullPayloads(account, 'visit')).toHaveLength(1);

  await tapButton(page, 'Started by mistake');
  await tapButton(page, 'Undo start');

  await expect(findButton(page, 'Start route')).toBeVisible();
  await expect.poll(() => pullPayloads(account, 'visit')).toEqual([]);
});

test('a phase left running prompts for a correction that keeps the original', async ({
  openPhone,
  account,
}) => {
  const page = await startRoute(openPhone, account);
  await advanceClock(page, 240 * MINUTE_MS);
  await finishVisit(page);
  await expect(findText(page, 'Was the timer left running?')).toBeVisible();

  await findButton(page, 'Correct times').first().click();
  await fillField(page, 'Traveling', '20');
  await chooseOption(page, 'Timer left running');
  await tapButton(page, 'Save times');

  await expect(
    findText(page, /Traveling was 4:00:\d\d\. Corrected: Timer left running/),
  ).toBeVisible();
  await expect(findText(page, 'Was the timer left running?')).toHaveCount(0);
});

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a visit on 2026-12-31 at 19:30 and its trip count in 2026', async ({
    openPhone,
    account,
  }) => {
    const start = new Date('2026-12-31T19:30:00-06:00');
    const patient = buildPatient(account.user);
    await pushRecords(account, [
      ['patient', patient],
      [
        'appointment',
        buildAppointment(account.user, patient, { start: start.toISOString() }),
      ],
    ]);
    const page = await openPhone(account);
    await advanceClock(page, start.getTime() - Date.now());
    await page.reload();

    await tapButton(page, 'Start route');
    await finishVisit(page);

    await expect
      .poll(() => pullPayloads(account, 'trip'))
      .toMatchObject([{ date: '2026-12-31' }]);
    expect(await pullPayloads(account, 'visit')).toMatchObject([
      { date: '2026-12-31', timeZone: 'America/Chicago' },
    ]);
  });
});
