import moment from 'moment';
import { pushRecords } from '../../dev/stack/accounts';
import {
  expect,
  findText,
  openTab,
  tapButton,
  test,
} from '../e2e/support/fixtures';
import { chooseOption, readSharedItem } from '../e2e/support/travel';
import { buildRate, buildTrip } from '../support/travel';

const TRIP_VARIANTS = [
  { miles: 5.83 },
  {
    miles: 7.2,
    measuredMiles: 5.8,
    manual: true,
    reason: 'Detour, "Elm St"\nclosed <b>& flooded',
  },
  {
    miles: 4.62,
    reviewReasons: ['gap'],
    destinationCity: 'Dundalk',
    destinationZip: '21222',
  },
  { miles: 12.4, category: 'commute', purpose: 'Office' },
  {
    miles: 17.35,
    purpose: 'Wheelchair pickup at the regional equipment loan closet',
  },
];

for (const tripCount of [5, 2000]) {
  test(`mileage PDF of ${tripCount} trips`, async ({ openPhone, account }) => {
    const { user } = account;
    const year = moment().year() - 1;
    const trips = Array.from({ length: tripCount }, (_, index) =>
      buildTrip(user, {
        date: moment(`${year}-12-31`)
          .subtract(index % 365, 'days')
          .format('YYYY-MM-DD'),
        ...TRIP_VARIANTS[index % TRIP_VARIANTS.length],
      }),
    );
    await pushRecords(account, [
      ['mileageRate', buildRate(user, year, 72.5)],
      ['mileageRate', buildRate(user, year, 76, `${year}-07-01`)],
      ...trips.map(trip => ['trip', trip]),
    ]);
    const page = await openPhone(account);
    await openTab(page, 'Mileage');
    for (let index = 0; index <= moment().month(); index += 1) {
      await tapButton(page, 'Previous month');
    }
    await tapButton(page, 'Export');
    await chooseOption(page, String(year));
    await expect(
      findText(page, `${tripCount.toLocaleString('en-US')} trips ·`),
    ).toBeVisible();
    await tapButton(page, 'Export PDF');

    const printer = await page.context().newPage();
    await printer.setContent((await readSharedItem(page)).content);
    await printer.pdf({
      path: `screenshots/mileage-${tripCount}.pdf`,
      format: 'Letter',
    });
  });
}
