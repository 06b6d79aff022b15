import { fillField, openTab, tapButton } from './fixtures';

export async function openSettingsRow(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

export async function openThread(page, title) {
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
}

export async function typeAndSend(page, body) {
  await fillField(page, 'Message', body);
  await tapButton(page, 'Send');
}

export function openLink(page, url) {
  return page.evaluate(value => window.fakes.links.receiveUrl(value), url);
}
