import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import ToastHost, { hideToast, showToast } from '../../src/components/Toast';
import { ReduceMotionContext } from '../../src/hooks/useReduceMotion';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function finishAnimations() {
  act(() => jest.advanceTimersByTime(1000));
}

function renderVisibleToast({ isMotionReduced = false, action } = {}) {
  render(
    <ReduceMotionContext.Provider value={isMotionReduced}>
      <ToastHost />
    </ReduceMotionContext.Provider>,
  );
  act(() => showToast({ message: 'Trip deleted', action }));
  finishAnimations();
}

test('a hidden toast stays mounted until its exit animation ends', () => {
  renderVisibleToast();

  act(hideToast);

  expect(screen.getByText('Trip deleted', INCLUDE_HIDDEN)).toBeOnTheScreen();
  finishAnimations();
  expect(screen.queryByText('Trip deleted', INCLUDE_HIDDEN)).toBeNull();
});

test.each([
  [false, [{ duration: 200 }, { duration: 200 }]],
  [true, [{ duration: 0, delay: 120 }, { duration: 120 }]],
])(
  'the exit slide and fade with isMotionReduced=%s are %j',
  (isMotionReduced, expectedConfigs) => {
    renderVisibleToast({ isMotionReduced });
    const timing = jest.spyOn(Animated, 'timing');

    act(hideToast);

    expect(timing.mock.calls.map(([, config]) => config)).toMatchObject(
      expectedConfigs,
    );
  },
);

test('a second tap during the exit does not repeat the action', () => {
  const onPress = jest.fn();
  renderVisibleToast({ action: { label: 'Undo', onPress } });
  const undoButton = screen.getByText('Undo');

  fireEvent.press(undoButton);
  fireEvent.press(undoButton);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a toast shown during the exit of another stays visible', () => {
  renderVisibleToast();
  act(hideToast);

  act(() => showToast({ message: 'Trip saved' }));

  finishAnimations();
  expect(screen.getByText('Trip saved')).toBeOnTheScreen();
});
