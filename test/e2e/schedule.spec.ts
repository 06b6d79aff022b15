import moment from 'moment';
import {
  expect,
  fillField,
  findText,
  setAirplaneMode,
  tapButton,
  test,
} from './support/fixtures';
import {
  choosePatient,
  chooseStartTime,
  expectVisitOrder,
  findVisitCards,
  openInMorning,
  PATIENTS,
  seedDay,
} from './support/schedule';

const { walter, rosa, henrik, anita } = PATIENTS;
const ZIGZAG = [
  [henrik, '09:00'],
  [walter, '10:30'],
  [rosa, '12:00'],
  [anita, '13:30'],
];
const ZIGZAG_ORDER = [
  '9:00 AM, Henrik',
  '10:30 AM, Walter',
  '12:00 PM, Rosa',
  '1:30 PM, Anita',
];

async function swipeToNextWeek(page) {
  const day = page.getByRole('button', { name: /^Friday, / });
  await day.hover();
  const { x, y } = await day.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 30, { steps: 5 });
  await page.mouse.up();
}

test('acceptance check 9: Optimize shows the new order and minutes saved, and Accept reorders Today', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, ZIGZAG);
  const page = await openInMorning(openPhone, account);
  await expectVisitOrder(page, ZIGZAG_ORDER);

  await tapButton(page, 'Optimize my day');

  await expect(findText(page, 'With this order you save')).toBeVisible();
  await expect(findText(page, /^[1-9]\d* min$/)).toBeVisible();
  const labels = await page
    .getByRole('listitem', { name: /^Proposed/ })
    .evaluateAll(rows => rows.map(row => row.ariaLabel));
  const proposedOrder = labels.map(label => {
    const [, name, time] = label.split(', ');
    return `${time}, ${name}`;
  });
  expect(proposedOrder).toHaveLength(4);
  expect(proposedOrder[0]).not.toContain('Henrik');

  await tapButton(page, 'Accept');

  await expectVisitOrder(page, proposedOrder);
});

test('Undo after Accept restores the order and the times', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, ZIGZAG);
  const page = await openInMorning(openPhone, account);
  await tapButton(page, 'Optimize my day');
  await tapButton(page, 'Accept');
  await expect(findVisitCards(page).first()).not.toHaveAccessibleName(/Henrik/);

  await tapButton(page, 'Undo');

  await expectVisitOrder(page, ZIGZAG_ORDER);
});

test('with location denied, Optimize starts at the first stop, and Cancel changes nothing', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, ZIGZAG);
  const page = await openInMorning(openPhone, account);
  await page.evaluate(() => window.fakes.location.access.set('denied'));

  await tapButton(page, 'Optimize my day');
  await expect(findText(page, 'From your first stop')).toBeVisible();
  await tapButton(page, 'Cancel');

  await expectVisitOrder(page, ZIGZAG_ORDER);
});

test('an impossible day names the late visit', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, [
    [walter, '09:00', { fixedTime: true }],
    [henrik, '09:45', { fixedTime: true }],
  ]);
  const page = await openInMorning(openPhone, account);
  await expect(
    findText(page, /The drive makes you \d+ min late/),
  ).toBeVisible();

  await tapButton(page, 'Optimize my day');

  await expect(
    findText(page, /You’d reach Henrik Lindqvist \d+ min late/),
  ).toBeVisible();
});

test('offline, drive times stay and Optimize says that it needs a connection', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, ZIGZAG);
  const page = await openInMorning(openPhone, account);
  await expect(findText(page, /min · .* mi/)).toHaveCount(3);
  await setAirplaneMode(page, true);
  await page.reload();

  await tapButton(page, 'Optimize my day');

  await expect(findText(page, 'needs a connection')).toBeVisible();
  await expect(findText(page, /min · .* mi/)).toHaveCount(3);
});

test('Start route starts tracking before it opens the navigation app', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, [[walter, '09:00']]);
  const page = await openInMorning(openPhone, account);
  await page.evaluate(() => {
    window.fakes.links.openUrl = async url => {
      window.openedLink = {
        url,
        isTracking: window.fakes.location.isWatching(),
      };
    };
  });

  await tapButton(page, 'Start route');

  await expect
    .poll(() => page.evaluate(() => window.openedLink))
    .toEqual({
      url: expect.stringContaining('destination=39.282900,-76.591500'),
      isTracking: true,
    });
});

test('a visit is rescheduled from its sheet', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, ZIGZAG.slice(0, 2));
  const page = await openInMorning(openPhone, account);
  await findVisitCards(page, 'Henrik').click();
  await tapButton(page, 'Edit visit');
  await chooseStartTime(page, '10:45 AM');
  await expect(
    findText(page, 'Overlaps your 10:30 AM visit with Walter'),
  ).toBeVisible();
  await chooseStartTime(page, '4:15 PM');

  await tapButton(page, 'Save visit');

  await expectVisitOrder(page, ['10:30 AM, Walter', '4:15 PM, Henrik']);
});

test('Undo puts a cancelled visit back', async ({ openPhone, account }) => {
  await seedDay(account, [[walter, '09:00']]);
  const page = await openInMorning(openPhone, account);
  await findVisitCards(page).click();
  await tapButton(page, 'Cancel visit');
  await expect(findVisitCards(page)).toHaveAccessibleName(/Cancelled/);

  await tapButton(page, 'Undo');

  await expect(findVisitCards(page)).toHaveAccessibleName(/Next/);
});

test('a series is created in one form, and cancelled from its second visit on', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, [[walter, '08:00']]);
  const page = await openInMorning(openPhone, account);
  await expect(findVisitCards(page)).toHaveCount(1);
  await tapButton(page, 'New visit');
  await choosePatient(page, 'Walter Okafor');
  await page.getByRole('switch', { name: /Repeat weekly/ }).click();
  await tapButton(page, 'Save 4 visits');
  await expect(findVisitCards(page)).toHaveCount(2);

  await swipeToNextWeek(page);
  await expect(
    page.getByRole('heading', {
      name: moment().add(7, 'days').format('MMM D'),
    }),
  ).toBeVisible();
  await expect(findVisitCards(page)).toHaveCount(1);
  await findVisitCards(page).click();
  await tapButton(page, 'Cancel visit');
  await page.getByRole('button', { name: /^This and following/ }).click();

  await expect(findText(page, '3 visits cancelled')).toBeVisible();
});

test('saving a visit for another day shows that day, each time', async ({
  openPhone,
  account,
}) => {
  await seedDay(account, [[walter, '08:00']]);
  const page = await openInMorning(openPhone, account);
  const otherDay = moment().date(moment().date() === 15 ? 16 : 15);
  await expect(findVisitCards(page)).toHaveCount(1);

  for (const expectedCount of [1, 2]) {
    await tapButton(page, 'New visit');
    await choosePatient(page, 'Walter Okafor');
    await page.getByRole('button', { name: /^Date, / }).click();
    await tapButton(page, otherDay.format('dddd, MMMM D, YYYY'));
    await tapButton(page, 'Save visit');

    await expect(
      page.getByRole('heading', {
        name: otherDay.format('MMM D'),
        exact: true,
      }),
    ).toBeVisible();
    await expect(findVisitCards(page)).toHaveCount(expectedCount);
    await page.getByRole('button', { name: /choose a date/ }).click();
    await tapButton(page, 'Today');
  }
});

test('saving without a patient names the field and keeps the notes', async ({
  openPhone,
  account,
}) => {
  const page = await openInMorning(openPhone, account);
  await page.getByRole('button', { name: 'New visit' }).first().click();
  await fillField(page, 'Notes', 'Gate code 4417');

  await tapButton(page, 'Save visit');

  await expect(page.getByRole('alert')).toHaveText('Choose a patient.');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Gate code 4417',
  );
});

test('a series without a weekday says so', async ({ openPhone, account }) => {
  const page = await openInMorning(openPhone, account);
  await page.getByRole('button', { name: 'New visit' }).first().click();
  await page.getByRole('switch', { name: /Repeat weekly/ }).click();
  await page.getByRole('checkbox', { checked: true }).click();

  await tapButton(page, 'Save visit');

  await expect(findText(page, 'Choose at least one day.')).toBeVisible();
});

test('late in the day, Today opens at the next visit', async ({
  account,
  openPhone,
}) => {
  const finished = ['06:00', '07:00', '08:00', '09:00', '10:00', '11:00'].map(
    time => [PATIENTS.rosa, time, { status: 'completed' }],
  );
  await seedDay(account, [...finished, [PATIENTS.walter, '13:00']]);

  const page = await openPhone(account);

  await expect(findVisitCards(page, 'Walter Okafor')).toBeInViewport({
    ratio: 1,
  });
});
