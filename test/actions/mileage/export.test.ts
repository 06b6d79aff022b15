import fc from 'fast-check';
import Papa from 'papaparse';
import { exportMileage } from '../../../src/actions/mileage/exportActions';
import { loadTotals } from '../../../src/actions/mileage/mileageQueries';
import { saveYearRates } from '../../../src/actions/mileage/rateActions';
import { updateSettings } from '../../../src/actions/settings/settingsActions';
import { setManualMiles } from '../../../src/actions/visit/visitActions';
import { addDays } from '../../../src/domain/dates';
import { formatMoney, sumTotals } from '../../../src/domain/deduction';
import { createDevice } from '../../support/device';
import { buildTrip, setDeviceTime, startTestVisit } from '../../support/travel';

const RANGE = { firstDate: '2026-01-01', lastDate: '2027-12-31' };
const RATES_2026 = [
  { centsPerMile: 72.5, effectiveDate: null },
  { centsPerMile: 76, effectiveDate: '2026-07-01' },
];

let device;

beforeEach(async () => {
  device = await createDevice();
  await saveYearRates(device.session, 2026, RATES_2026);
});

function saveTrips(...trips) {
  return device.session.records.transact(transaction => {
    trips.forEach(trip =>
      transaction.save('trip', buildTrip(device.user, trip)),
    );
  });
}

async function loadScreenTotals() {
  return sumTotals((await loadTotals(device.session.database, RANGE)).days);
}

async function exportText(format) {
  await exportMileage(device.session, RANGE, format);
  return device.fakes.share.sharedItems.at(-1).content;
}

async function exportRows() {
  return Papa.parse(await exportText('csv'), { header: true }).data;
}

async function sumCsvCents() {
  return (await exportRows()).reduce(
    (sum, row) => sum + Math.round(row['Amount (USD)'] * 100),
    0,
  );
}

async function logVisit(reason) {
  setDeviceTime(device, '2026-10-20T09:00:00-04:00');
  const { getVisit, finish } = await startTestVisit(device, {
    patient: { payer: 'Medicare' },
  });
  await setManualMiles(device.session, (await getVisit()).id, 5, reason);
  await finish();
}

test('100 mi at 72.5¢ and 100 mi at 76¢ is $148.50 on screen and in both exports', async () => {
  await saveTrips(
    { date: '2026-06-30', miles: 100 },
    { date: '2026-07-01', miles: 100 },
  );

  expect((await loadScreenTotals()).amountCents).toBe(14_850);
  expect(await sumCsvCents()).toBe(14_850);
  expect(await exportText('pdf')).toContain('$148.50');
});

test('the screen, the CSV and the PDF agree to the cent for any trips and rates', async () => {
  const trip = fc.record({
    date: fc.nat(400).map(offset => addDays('2026-01-01', offset)),
    miles: fc.nat(200_000).map(centimiles => centimiles / 100),
    category: fc.constantFrom('business', 'business', 'commute', 'personal'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(trip),
      fc.integer({ min: 50, max: 5000 }),
      async (trips, mills) => {
        await saveYearRates(device.session, 2026, [
          { centsPerMile: mills / 10, effectiveDate: null },
          RATES_2026[1],
        ]);
        await saveTrips({}, ...trips);
        const { amountCents } = await loadScreenTotals();
        expect(await sumCsvCents()).toBe(amountCents);
        expect(await exportText('pdf')).toContain(formatMoney(amountCents));
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});

test('half a cent rounds up', async () => {
  await saveTrips({ miles: 1.4 });

  expect((await loadScreenTotals()).amountCents).toBe(102);
});

test('a rate does not carry into the next year', async () => {
  await saveTrips({ date: '2027-01-01' });

  expect(await loadScreenTotals()).toMatchObject({
    amountCents: 0,
    unratedCount: 1,
  });
});

test('removing the change of rate applies the first rate to the whole year', async () => {
  await saveTrips({ date: '2026-07-01', miles: 100 });

  await saveYearRates(device.session, 2026, [RATES_2026[0]]);

  expect((await loadScreenTotals()).amountCents).toBe(7250);
});

test('commute and personal trips count in the distance and not in the deduction', async () => {
  await saveTrips(
    { category: 'commute', miles: 1 },
    { category: 'personal', miles: 2 },
  );

  expect(await loadScreenTotals()).toMatchObject({
    centimiles: 300,
    amountCents: 0,
  });
});

test('a reason with a comma, quotes and a line break is one intact CSV record', async () => {
  const reason = 'Detour, "Elm St"\nclosed';
  await saveTrips({ manual: true, reason });

  expect(await exportRows()).toMatchObject([{ Reason: reason }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nclosed'])(
  'the reason %j is text in a spreadsheet',
  async reason => {
    await saveTrips({ manual: true, reason });

    expect(await exportRows()).toMatchObject([{ Reason: `'${reason}` }]);
  },
);

test('markup in a reason is text in the PDF', async () => {
  await saveTrips({
    manual: true,
    reason: 'Hold if SBP <100; pain <baseline & HR >60',
  });

  expect(await exportText('pdf')).toContain(
    'Hold if SBP &#60;100; pain &#60;baseline &#38; HR &#62;60',
  );
});

test.each(['csv', 'pdf'])(
  'the %s has no patient name or street, even from a reason',
  async format => {
    await logVisit(
      'Mr. okafor was not at 724 S Ann St, so I met Walter Okafor in town',
    );

    const text = await exportText(format);

    expect(text).not.toMatch(/Walter|Okafor|Ann St/i);
    expect(text).toContain('Baltimore 21231');
  },
);

describe.each(['csv', 'pdf'])('the %s', format => {
  test.each([true, false])(
    'with billingEnabled=%s shows the payer accordingly',
    async billingEnabled => {
      await device.dispatch(updateSettings({ billingEnabled }));
      await logVisit('Detour');

      expect((await exportText(format)).includes('Medicare')).toBe(
        billingEnabled,
      );
    },
  );
});

test('the CSV adds kilometers when they are the unit', async () => {
  await device.dispatch(updateSettings({ units: 'km' }));
  await saveTrips({ miles: 100 });

  expect(await exportRows()).toMatchObject([
    { Miles: '100.00', Kilometers: '160.93' },
  ]);
});

test('the CSV says why a trip needs review', async () => {
  await saveTrips({ reviewReasons: ['gap'] });

  expect(await exportRows()).toMatchObject([
    { 'How measured': 'Needs review: Gap in GPS signal' },
  ]);
});
