import {
  buildCallUrl,
  formatPhone,
  isPossiblePhone,
} from '../../src/domain/phone';

test.each([
  ['4105550142', '(410) 555-0142'],
  ['1-410-555-0142', '(410) 555-0142'],
  ['+1 410.555.0142', '(410) 555-0142'],
  ['410 555 0142 x12', '(410) 555-0142 ext. 12'],
  ['+44 20 7946 0958', '+44 20 7946 0958'],
  ['ask the daughter', 'ask the daughter'],
])('%s is shown as %s', (text, expected) => {
  expect(formatPhone(text)).toBe(expected);
});

test.each(['555-0142', '410555014', '41055501429'])('%s is refused', text => {
  expect(isPossiblePhone(text)).toBe(false);
});

test('the call URL pauses before an extension', () => {
  expect(buildCallUrl('(410) 555-0142 ext. 12')).toBe('tel:+14105550142,12');
});
