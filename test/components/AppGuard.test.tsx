import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { getApplication } from '../../src/application';
import AppGuard from '../../src/components/security/AppGuard';
import { RuntimeContext } from '../../src/hooks/useServices';
import { createDevice } from '../support/device';

test('a render error is reported, and Try again recovers from it', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { fakes, store } = await createDevice();
  const error = new Error('render failed');
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw error;
    }
    return <Text>Recovered</Text>;
  }
  render(
    <Provider store={store}>
      <RuntimeContext.Provider value={getApplication(fakes).runtime}>
        <AppGuard>
          <Content />
        </AppGuard>
      </RuntimeContext.Provider>
    </Provider>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  shouldThrow = false;
  fireEvent.press(retryButton);

  expect(fakes.crashReporter.errors).toEqual([error]);
  expect(screen.getByText('Recovered')).toBeVisible();
});
