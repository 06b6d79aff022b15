import { tapButton } from './fixtures';
import { openInMorning, PATIENTS, seedDay } from './schedule';

export function simulateDrive(page, meters) {
  return page.evaluate(
    value => window.fakes.location.simulateDrive(value),
    meters,
  );
}

/** `name` is a stored value of the fake location service, such as "access" or "hasSignal". */
export function setLocationValue(page, name, value) {
  return page.evaluate(
    args => window.fakes.location[args.name].set(args.value),
    { name, value },
  );
}

export async function readSharedItem(page) {
  const handle = await page.waitForFunction(() =>
    window.fakes.share.sharedItems.pop(),
  );
  return handle.jsonValue();
}

/** Opens Today with visits to Walter and then Rosa. */
export async function openTwoVisitDay(openPhone, account, patientOverrides) {
  await seedDay(account, [
    [
      PATIENTS.walter,
      '10:00',
      { notes: 'Use the side door' },
      patientOverrides,
    ],
    [PATIENTS.rosa, '11:30'],
  ]);
  return openInMorning(openPhone, account);
}

export async function finishVisit(page) {
  for (const name of ['I’m on site', 'Start documenting', 'Finish visit']) {
    await tapButton(page, name);
  }
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name }).click();
}
