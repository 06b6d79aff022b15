import { act, render, screen } from '@testing-library/react-native';
import QueryView from '../../src/components/QueryView';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderLoadingQuery() {
  render(<QueryView query={{ status: 'loading' }}>{() => null}</QueryView>);
}

test('a query that has just started shows no skeleton', () => {
  renderLoadingQuery();

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a query that is still loading after 150 ms shows its skeleton', () => {
  renderLoadingQuery();

  act(() => jest.advanceTimersByTime(150));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
