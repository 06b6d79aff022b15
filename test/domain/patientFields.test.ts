import { copyPatientFields } from '../../src/domain/patientFields';

const target = { address: '724 S Ann St', lat: 1, pinPrecision: 'zip' };

test('an address brings its location', () => {
  const source = { address: '9 Elm St', lat: 2, pinPrecision: 'house' };

  expect(copyPatientFields(source, target, ['address'])).toEqual(source);
});

test('a manual pin for the same address is kept', () => {
  const source = { ...target, lat: 2, pinPrecision: 'manual' };

  expect(copyPatientFields(source, target, ['phone']).lat).toBe(2);
});

test('a manual pin for an address that is not copied is left out', () => {
  const source = { address: '9 Elm St', lat: 2, pinPrecision: 'manual' };

  expect(copyPatientFields(source, target, ['phone'])).toEqual(target);
});
