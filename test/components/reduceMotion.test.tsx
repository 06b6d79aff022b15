import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { createDevice } from '../support/device';
import { buildUser } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { startTestVisit } from '../support/travel';

beforeEach(() => {
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
});

test('the phase fill fades in at the next phase instead of sliding', async () => {
  const device = await createDevice();
  device.fakes.environment.isAirplaneMode.set(true);
  await startTestVisit(device, { phase: 'on_site' });
  renderApp(device);
  fireEvent.press(await screen.findByLabelText(/^Open the visit/));
  const nextPhaseButton = await screen.findByLabelText(
    /^Switch to Documenting/,
  );
  const timing = jest.spyOn(Animated, 'timing');

  fireEvent.press(nextPhaseButton);

  await screen.findByLabelText(/^Switch to Done/);
  expect(screen.getByTestId('phase-fill')).toHaveStyle({
    left: '48%',
    opacity: 0,
  });
  expect(timing.mock.calls.map(([, { duration }]) => duration)).toContain(120);
  screen.unmount();
});

test('an onboarding step fades in 120 ms instead of sliding', async () => {
  renderApp(await createDevice({ user: buildUser({ isOnboarded: false }) }));
  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  await screen.findByText('2 of 2');

  const stackScreens = screen.UNSAFE_getAllByType('RNSScreen');
  expect(stackScreens.at(-1).props).toMatchObject({
    stackAnimation: 'fade',
    transitionDuration: 120,
  });
});
