import { parseCptCode, parseIcdCode } from '../../src/domain/billingCodes';

test.each([
  ['97110', '97110'],
  [' 97110 gp ', '97110-GP'],
  ['97140-59-GP', '97140-59-GP'],
  ['g0151', 'G0151'],
  ['1101f', '1101F'],
  ['9711', null],
  ['971100', null],
  ['9711059', null],
  ['97110 97116', null],
])('the CPT code "%s" is read as %s', (text, expected) => {
  expect(parseCptCode(text)).toBe(expected);
});

test.each([
  ['z471', 'Z47.1'],
  ['I10', 'I10'],
  ['S72.001A', 'S72.001A'],
  ['knee', null],
  ['97110', null],
])('the ICD-10-CM code "%s" is read as %s', (text, expected) => {
  expect(parseIcdCode(text)).toBe(expected);
});
