import {
  chooseOption,
  DAY_MS,
  expectTabs,
  findHeading,
  HOUR_MS,
  openSettingsRow,
  seedSignedNote,
  setFakeValue,
} from './support/account';
import {
  advanceClock,
  expect,
  findText,
  openTab,
  tapButton,
  test,
} from './support/fixtures';

function tapNewVisit(page) {
  return page.getByRole('button', { name: 'New visit' }).first().click();
}

async function openExpiredPaywall(openPhone, account) {
  const page = await openPhone(account);
  await expectTabs(page);
  await advanceClock(page, 8 * DAY_MS);
  await tapNewVisit(page);
  await expect(findText(page, 'Your free trial has ended.')).toBeVisible();
  return page;
}

async function expectNewVisitForm(page) {
  await tapNewVisit(page);
  await expect(findHeading(page, 'New visit')).toBeVisible();
}

test('acceptance check 12: after the trial, New visit opens the Paywall and notes stay readable', async ({
  openPhone,
  account,
}) => {
  await seedSignedNote(account, 'Continue twice a week.');
  const page = await openExpiredPaywall(openPhone, account);

  await tapButton(page, 'Close');
  await openTab(page, 'Patients');
  await page.getByRole('button', { name: /^Walter Okafor/ }).click();
  await page.getByRole('button', { name: /Signed/ }).click();

  await expect(findText(page, 'Flexion 98°.')).toBeVisible();
});

test('acceptance check 12: a purchase allows new visits again, also after a relaunch', async ({
  openPhone,
  account,
}) => {
  const page = await openExpiredPaywall(openPhone, account);

  await chooseOption(page, 'Monthly');
  await tapButton(page, 'Subscribe for $14.99 a month');
  await expectNewVisitForm(page);
  await page.reload();
  await openSettingsRow(page, 'Subscription');

  await expect(findHeading(page, 'Monthly plan')).toBeVisible();
});

test('acceptance check 12: Restore finds an earlier purchase', async ({
  openPhone,
  account,
}) => {
  const page = await openExpiredPaywall(openPhone, account);
  await tapButton(page, 'Restore');
  await expect(findText(page, 'We found no active subscription')).toBeVisible();

  await page.evaluate(() =>
    window.fakes.billing.addRestorablePurchase('annual'),
  );
  await tapButton(page, 'Restore');

  await expectNewVisitForm(page);
});

test('acceptance check 12: an unreachable status check is honored for 72 hours', async ({
  openPhone,
  account,
}) => {
  const page = await openExpiredPaywall(openPhone, account);
  await tapButton(page, 'Subscribe for $119.99 a year');
  await expectTabs(page);
  await setFakeValue(page, 'billing', 'isUnreachable', true);

  await advanceClock(page, 71 * HOUR_MS);
  await page.reload();
  await expectNewVisitForm(page);
  await tapButton(page, 'Close');

  await advanceClock(page, 2 * HOUR_MS);
  await tapNewVisit(page);
  await expect(
    findText(page, 'We can’t confirm your subscription'),
  ).toBeVisible();

  await setFakeValue(page, 'billing', 'isUnreachable', false);
  await expectNewVisitForm(page);
});
