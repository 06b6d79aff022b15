import { test as baseTest, expect } from '@playwright/test';
import { appendFileSync } from 'node:fs';
import { createAccount } from '../../../dev/stack/accounts';

export { expect };

const TALL_PHONE_INSETS = { top: 47, bottom: 34 };
const SHORT_PHONE_INSETS = { top: 20, bottom: 0 };

const devToolsByPage = new WeakMap();

/** Resizes the phone, with the status bar and home bar that a phone of that height has. */
export async function setPhoneSize(page, size) {
  if (!devToolsByPage.has(page)) {
    devToolsByPage.set(page, await page.context().newCDPSession(page));
  }
  const insets = size.height > 700 ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS;
  await devToolsByPage
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}

function storeSignIn({ token, user }) {
  if (!localStorage.getItem('isSeeded')) {
    localStorage.setItem('isSeeded', 'true');
    localStorage.setItem('keychain:token', token);
    localStorage.setItem('storage:user', JSON.stringify(user));
  }
}

function appendToSqlLog(message) {
  if (process.env.CURBNOTE_SQL_LOG && message.type() === 'debug') {
    appendFileSync(process.env.CURBNOTE_SQL_LOG, `${message.text()}\n`);
  }
}

export const test = baseTest.extend({
  /** The real server: { url, mailboxDirectory, environment, previewUrl }. */
  server: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK)),

  /** A new solo user who has finished onboarding: { token, user, api }. */
  account: async ({ server }, provide) => provide(await createAccount(server)),

  /**
   * Opens the app on a new phone, signed in if given an account. `page.reload()` is an app kill,
   * and `page.evaluate(() => window.fakes...)` drives the device. A crash fails the test.
   */
  openPhone: async ({ browser, server, viewport }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      page.on(
        'console',
        message =>
          message.type() === 'error' &&
          /^\w*Error\b/.test(message.text()) &&
          errors.push(message.text()),
      );
      page.on('console', appendToSqlLog);
      await setPhoneSize(page, viewport);
      if (account) {
        await page.addInitScript(storeSignIn, {
          token: account.token,
          user: await account.api.get('/me'),
        });
      }
      await page.goto(server.previewUrl);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Visible text only: the screens under the current one stay in the page. */
export function findText(page, text, options = {}) {
  return page.getByText(text, options).filter({ visible: true });
}

export function setAirplaneMode(page, isOn) {
  return page.evaluate(
    value => window.fakes.environment.isAirplaneMode.set(value),
    isOn,
  );
}

export function advanceClock(page, durationMs) {
  return page.evaluate(
    value => window.fakes.environment.advanceClock(value),
    durationMs,
  );
}
