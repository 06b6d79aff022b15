import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDevice } from '../support/device';
import { renderApp } from '../support/renderApp';
import { startTestVisit } from '../support/travel';

const TIMER_PATTERN = /^(of )?\d+:\d\d$/;
const mockRenderedTexts = new Set();

// A component that re-renders also re-renders its AppText children.
jest.mock('../../src/components/AppText', () => {
  const { Children, createElement } = require('react');
  const original = jest.requireActual('../../src/components/AppText');
  return {
    ...original,
    __esModule: true,
    default: props => {
      Children.toArray(props.children)
        .filter(child => typeof child === 'string' && child.trim())
        .forEach(text => mockRenderedTexts.add(text.trim()));
      return createElement(original.default, props);
    },
  };
});

async function openRunningVisit() {
  const device = await createDevice();
  device.fakes.environment.isAirplaneMode.set(true);
  await startTestVisit(device, { phase: 'on_site' });
  renderApp(device);
  fireEvent.press(await screen.findByLabelText(/^Open the visit/));
  await screen.findByText('Not started');
  // Content below the viewport mounts after the first frame.
  await screen.findByText('Started by mistake');
  return device;
}

/** Returns once the timer shows the new time, by which time earlier queries have rendered too. */
async function advanceTimer({ fakes }, expectedPattern) {
  fakes.environment.advanceClock(20 * 60_000);
  await screen.findAllByText(expectedPattern);
}

function listRenderedNonTimerTexts() {
  return [...mockRenderedTexts].filter(text => !TIMER_PATTERN.test(text));
}

test('a timer tick re-renders only the timers', async () => {
  const device = await openRunningVisit();
  await advanceTimer(device, /^2\d:/);
  mockRenderedTexts.clear();

  await advanceTimer(device, /^4\d:/);

  expect(mockRenderedTexts.size).toBeGreaterThan(0);
  expect(listRenderedNonTimerTexts()).toEqual([]);
});

test('a dictated word re-renders only the transcript', async () => {
  const { fakes, session } = await openRunningVisit();
  // The first word also creates the note.
  const speakAndSave = text =>
    act(async () => {
      fakes.speech.speak(text);
      await session.records.transact(() => {});
    });
  fireEvent.press(screen.getByText('Record'));
  await screen.findByText('Recording');
  await speakAndSave('first');
  await advanceTimer({ fakes }, /^2\d:.* of /);
  mockRenderedTexts.clear();

  await speakAndSave('second');

  expect(listRenderedNonTimerTexts().sort()).toEqual(['first', 'second']);
});
