import { fireEvent, screen } from '@testing-library/react-native';
import { createDevice } from '../support/device';
import { renderApp } from '../support/renderApp';

test('a tab opens its screen', async () => {
  renderApp(await createDevice());

  fireEvent.press(await screen.findByRole('tab', { name: 'Patients' }));

  expect(
    await screen.findByRole('heading', { name: 'Patients' }),
  ).toBeVisible();
});
