import { fireEvent, screen } from '@testing-library/react-native';
import { createDevice } from '../support/device';
import { renderApp } from '../support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

test('a tab opens its screen', async () => {
  renderApp(await createDevice());

  fireEvent.press(await screen.findByRole('tab', { name: 'Patients' }));

  expect(
    await screen.findByRole('heading', { name: 'Patients' }),
  ).toBeVisible();
});

test('a tab is not mounted when Today first renders', async () => {
  renderApp(await createDevice());

  await screen.findByRole('tab', { name: 'Settings' });

  expect(screen.queryByText('Billing tools', INCLUDE_HIDDEN)).toBeNull();
});

test('a tab mounts in the background without a tap', async () => {
  renderApp(await createDevice());

  await screen.findByText('Billing tools', INCLUDE_HIDDEN, { timeout: 40_000 });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
