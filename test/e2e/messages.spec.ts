import {
  addMember,
  createAdmin,
  createThread,
  postMessages,
} from '../support/serverTeam';
import {
  test as baseTest,
  expect,
  fillField,
  findText,
  setAirplaneMode,
  tapButton,
} from './support/fixtures';
import { openThread, typeAndSend } from './support/team';

const test = baseTest.extend({
  team: async ({ server }, provide) => {
    const admin = await createAdmin(server);
    const member = await addMember(server, admin);
    const threadId = await createThread([admin, member]);
    const receiveMessages = bodies =>
      postMessages(server, member, threadId, bodies);
    await provide({ admin, member, receiveMessages });
  },
});

const getComposer = page => page.getByRole('textbox', { name: 'Message' });
const findMessage = (page, body) => findText(page, body, { exact: true });
const buildBodies = count =>
  Array.from({ length: count }, (_, index) => `Update ${index + 1}`);

async function scrollUpTo(page, body) {
  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(findMessage(page, body)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('a message written offline survives a kill and goes out on reconnect', async ({
  openPhone,
  team,
}) => {
  const page = await openPhone(team.admin);
  const memberPage = await openPhone(team.member);
  await openThread(memberPage, 'Dana Whitfield');
  await openThread(page, 'Marcus Bell');
  await setAirplaneMode(page, true);
  await typeAndSend(page, 'Running late');
  await expect(findText(page, 'Sending…')).toBeVisible();

  await page.reload();
  await openThread(page, 'Marcus Bell');
  await expect(findText(page, 'Sending…')).toBeVisible();
  await setAirplaneMode(page, false);

  await expect(findMessage(memberPage, 'Running late')).toBeVisible();
  await expect(findText(page, 'Sending…')).toBeHidden();
});

test('a message over 4,000 characters is refused and its text is kept', async ({
  openPhone,
  team,
}) => {
  const page = await openPhone(team.admin);
  await openThread(page, 'Marcus Bell');

  await typeAndSend(page, 'x'.repeat(4012));

  await expect(findText(page, '4,000 characters. Remove 12')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('x'.repeat(4012));
});

test('a blank message is refused', async ({ openPhone, team }) => {
  const page = await openPhone(team.admin);
  await openThread(page, 'Marcus Bell');

  await typeAndSend(page, '  ');

  await expect(findText(page, 'Type a message first.')).toBeVisible();
});

test('unsent text is still in the composer after leaving the thread', async ({
  openPhone,
  team,
}) => {
  const page = await openPhone(team.admin);
  await openThread(page, 'Marcus Bell');
  await fillField(page, 'Message', 'About Thursday');

  await tapButton(page, 'Back');
  await openThread(page, 'Marcus Bell');

  await expect(getComposer(page)).toHaveValue('About Thursday');
});

test('opening a thread clears its unread count', async ({
  openPhone,
  team,
}) => {
  await team.receiveMessages(buildBodies(2));
  const page = await openPhone(team.admin);
  const tab = page.getByRole('tab', { name: 'Messages' });
  await expect(tab).toHaveAccessibleName('Messages, 2 unread');

  await openThread(page, 'Marcus Bell');
  await expect(findMessage(page, 'Update 2')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(tab).toHaveAccessibleName('Messages');
});

test('a long thread opens at its end and loads older messages on scroll', async ({
  openPhone,
  team,
}) => {
  await team.receiveMessages(buildBodies(130));
  const page = await openPhone(team.admin);

  await openThread(page, 'Marcus Bell');
  await expect(findMessage(page, 'Update 130')).toBeInViewport();

  await scrollUpTo(page, 'Update 1');
});

test('a thread at its end follows a new message', async ({
  openPhone,
  team,
}) => {
  await team.receiveMessages(buildBodies(60));
  const page = await openPhone(team.admin);
  await openThread(page, 'Marcus Bell');
  await expect(findMessage(page, 'Update 60')).toBeInViewport();

  await team.receiveMessages(['One', 'Two', 'Three']);

  await expect(findMessage(page, 'Three')).toBeInViewport();
});

test('sending from far up the thread returns to its end', async ({
  openPhone,
  team,
}) => {
  await team.receiveMessages(buildBodies(60));
  const page = await openPhone(team.admin);
  await openThread(page, 'Marcus Bell');
  await scrollUpTo(page, 'Update 1');

  await typeAndSend(page, 'Caught up');

  await expect(findMessage(page, 'Caught up')).toBeInViewport();
});
