import { buildDirectionsUrl } from '../../src/domain/directions';
import { formatShortAddress } from '../../src/domain/pins';
import { buildPatient, buildUser } from '../support/factories';

const buildPinnedPatient = overrides => buildPatient(buildUser(), overrides);

test.each([
  ['apple', 'https://maps.apple.com/?daddr=39.282900,-76.591500&dirflg=d'],
  [
    'google',
    'https://www.google.com/maps/dir/?api=1&destination=39.282900,-76.591500&travelmode=driving&dir_action=navigate',
  ],
  ['waze', 'https://waze.com/ul?ll=39.282900,-76.591500&navigate=yes'],
])('the %s link to an exact pin holds only coordinates', (app, expected) => {
  expect(buildDirectionsUrl(buildPinnedPatient(), app)).toBe(expected);
});

test.each(['zip', 'city', 'street'])(
  'the link to a %s pin holds the encoded address',
  pinPrecision => {
    const patient = buildPinnedPatient({
      pinPrecision,
      address: '5 A&B St #3',
    });

    expect(buildDirectionsUrl(patient, 'waze')).toBe(
      'https://waze.com/ul?q=5%20A%26B%20St%20%233&navigate=yes',
    );
  },
);

test('a patient with neither pin nor address has no link', () => {
  const patient = buildPinnedPatient({ address: ' ', lat: null, lng: null });

  expect(buildDirectionsUrl(patient, 'apple')).toBeNull();
});

test.each([
  ['10 E Baltimore St, Baltimore, MD 21202', '10 E Baltimore St, Baltimore'],
  ['724 s ann st baltimore md', '724 s ann st baltimore md'],
])('the short form of "%s"', (address, expected) => {
  expect(formatShortAddress({ address, city: 'Baltimore' })).toBe(expected);
});
