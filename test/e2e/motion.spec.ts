import { expect, findText, openTab, tapButton, test } from './support/fixtures';

test('a rejected form gives one error haptic', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone(account);
  await openTab(page, 'Patients');
  await tapButton(page, 'Add patient');

  await tapButton(page, 'Save patient');

  await findText(page, 'Enter a first name.').waitFor();
  expect(
    await page.evaluate(() => window.fakes.haptics.triggeredKinds),
  ).toEqual(['notificationError']);
});

test('the Settings title collapses on scroll', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone(account);
  await openTab(page, 'Settings');
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('font-size', '30px');

  await findText(page, 'Delete account').scrollIntoViewIfNeeded();

  await expect(title).toHaveCSS('font-size', '17px');
});
