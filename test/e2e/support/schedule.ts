import moment from 'moment';
import { pushRecords } from '../../../dev/stack/accounts';
import { buildAppointment, buildPatient } from '../../support/factories';
import { expect, tapButton } from './fixtures';

/** Around the fake phone's position, in south-east Baltimore. */
export const PATIENTS = {
  margaret: ['Margaret Ellison', '418 S Linwood Ave', 39.2862, -76.5761],
  walter: ['Walter Okafor', '724 S Ann St', 39.2829, -76.5915],
  rosa: ['Rosa Delgado', '1903 N Kenwood Ave', 39.3121, -76.5788],
  henrik: ['Henrik Lindqvist', '6210 Eastern Ave', 39.2882, -76.5405],
  anita: ['Anita Banerjee', '1300 S Clinton St', 39.2785, -76.5689],
};

export function getTodayAt(time) {
  return moment(time, 'HH:mm').toISOString();
}

export function buildLocatedPatient(user, [name, street, lat, lng], overrides) {
  const [firstName, ...lastNames] = name.split(' ');
  return buildPatient(user, {
    firstName,
    lastName: lastNames.join(' '),
    address: `${street}, Baltimore, MD 21224`,
    phone: '(410) 555-0142',
    lat,
    lng,
    ...overrides,
  });
}

/** Each visit is [patient, "HH:mm", appointment overrides, patient overrides]. */
export function seedDay(account, visits) {
  return pushRecords(
    account,
    visits.flatMap(([details, time, overrides, patientOverrides]) => {
      const { user } = account;
      const patient = buildLocatedPatient(user, details, patientOverrides);
      const appointment = buildAppointment(user, patient, {
        start: getTodayAt(time),
        ...overrides,
      });
      return [
        ['patient', patient],
        ['appointment', appointment],
      ];
    }),
  );
}

/** Opens the app with its clock at 7:30 AM today, whatever the real time. */
export async function openInMorning(openPhone, account) {
  const page = await openPhone(account);
  await page.waitForFunction(() => window.fakes);
  await page.evaluate(
    timeMs => window.fakes.environment.clockOffsetMs.set(timeMs - Date.now()),
    Date.parse(getTodayAt('07:30')),
  );
  return page;
}

export function findVisitCards(page, pattern = '') {
  return page.getByRole('button', {
    name: new RegExp(`^\\d+:\\d\\d [AP]M, ${pattern}`),
  });
}

export async function choosePatient(page, name) {
  await page.getByRole('button', { name: /^Patient, / }).click();
  await page.getByRole('dialog').getByText(name).click();
}

/** `time` is like "4:30 PM". */
export async function chooseStartTime(page, time) {
  const [hour, minute, meridiem] = time.split(/[: ]/);
  await page.getByRole('button', { name: /^Start time/ }).click();
  for (const name of [meridiem, `Hour ${hour}`, `Minute ${minute}`]) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await tapButton(page, 'Done');
}

/** From Today, schedules a visit through the form. */
export async function scheduleVisit(page, patientName, time) {
  await page.getByRole('button', { name: 'New visit' }).first().click();
  await choosePatient(page, patientName);
  if (time) {
    await chooseStartTime(page, time);
  }
  await tapButton(page, 'Save visit');
}

export function showMap(page) {
  return page.getByRole('radio', { name: 'Map', exact: true }).click();
}

/** Records for pushRecords: patients spread evenly over about 8 km. */
export function buildCaseload(user, patientCount) {
  return Array.from({ length: patientCount }, (_, index) => {
    const angle = index * 2.4;
    const radius = 0.035 * Math.sqrt((index + 1) / patientCount);
    const lat = 39.295 + radius * Math.sin(angle);
    const lng = -76.567 + radius * Math.cos(angle);
    const details = [`Pat Doe${index}`, `${index + 1} Elm St`, lat, lng];
    return ['patient', buildLocatedPatient(user, details)];
  });
}

/** Each of `prefixes` is like "9:30 AM, Rosa". */
export async function expectVisitOrder(page, prefixes) {
  await expect
    .poll(() =>
      findVisitCards(page).evaluateAll(cards =>
        cards.map(card => card.ariaLabel),
      ),
    )
    .toEqual(prefixes.map(prefix => expect.stringMatching(`^${prefix}`)));
}
