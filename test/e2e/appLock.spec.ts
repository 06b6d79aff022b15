import {
  expectTabs,
  openSettingsRow,
  setAppStatus,
  setFakeValue,
} from './support/account';
import {
  advanceClock,
  expect,
  fillField,
  findText,
  tapButton,
  test,
} from './support/fixtures';

const MINUTE_MS = 60_000;

const findLock = page => findText(page, 'Curbnote is locked');

/** A phone with a passcode, in the hands of someone it does not recognize. */
async function openGuardedPhone(openPhone, account) {
  const page = await openPhone(account);
  await expectTabs(page);
  await setFakeValue(page, 'biometrics', 'isPasscodeSet', true);
  await setFakeValue(page, 'biometrics', 'isOwnerRecognized', false);
  return page;
}

async function leaveApp(page, durationMs) {
  await setAppStatus(page, 'background');
  await advanceClock(page, durationMs);
  await setAppStatus(page, 'active');
}

async function expectLocked(page) {
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  await expect(page.getByRole('button')).toHaveCount(1);
}

test('the lock hides the app and keeps what was typed', async ({
  openPhone,
  account,
}) => {
  const page = await openGuardedPhone(openPhone, account);
  await openSettingsRow(page, 'Dana Whitfield');
  await fillField(page, 'Credentials', 'DPT');

  await leaveApp(page, 5 * MINUTE_MS);
  await expectLocked(page);
  await setFakeValue(page, 'biometrics', 'isOwnerRecognized', true);
  await tapButton(page, 'Unlock');

  await expect(page.getByRole('textbox', { name: 'Credentials' })).toHaveValue(
    'DPT',
  );
});

test('a short absence does not lock', async ({ openPhone, account }) => {
  const page = await openGuardedPhone(openPhone, account);

  await leaveApp(page, 4 * MINUTE_MS);

  await expectTabs(page);
});

test('the app locks while it is open and untouched', async ({
  openPhone,
  account,
}) => {
  const page = await openGuardedPhone(openPhone, account);

  await advanceClock(page, 5 * MINUTE_MS);

  await expect(findLock(page)).toBeVisible({ timeout: 15_000 });
});

test('a relaunch locks', async ({ openPhone, account }) => {
  const page = await openGuardedPhone(openPhone, account);

  await page.reload();

  await expectLocked(page);
});

test('removing the passcode does not lock the owner out', async ({
  openPhone,
  account,
}) => {
  const page = await openGuardedPhone(openPhone, account);
  await leaveApp(page, 5 * MINUTE_MS);
  await expectLocked(page);

  await setFakeValue(page, 'biometrics', 'isPasscodeSet', false);
  await tapButton(page, 'Unlock');

  await expectTabs(page);
});

test('the app switcher sees only the cover', async ({ openPhone, account }) => {
  const page = await openGuardedPhone(openPhone, account);

  await setAppStatus(page, 'inactive');

  await expect(
    findText(page, 'Finish the note before you drive off.'),
  ).toBeVisible();
});
