import { TEXT } from '../../src/constant/text';
import { findInviteCode } from '../../src/domain/invites';

const link = 'https://api.curbnote.example/invite#K7QM4XRD';

test.each([
  'curbnote://invite/K7QM4XRD',
  'curbnote://invite/k7qm4xrd/',
  link,
  ' k7qm 4xrd\n',
  'K7QM-4XRD',
  'and enter the code K7QM4XRD',
  TEXT.organization.invites.formatShareText('Cedar Valley', {
    link,
    email: 'grace@curbnote.example',
    code: 'K7QM4XRD',
  }),
])('findInviteCode reads the code in %j', text => {
  expect(findInviteCode(text)).toBe('K7QM4XRD');
});

test.each([
  '',
  'K7QM4XR',
  'curbnote://invite/K7QM4XRD9',
  'curbnote://patients/K7QM4XRD',
  'the code from your invite',
])('findInviteCode finds no code in %j', text => {
  expect(findInviteCode(text)).toBeNull();
});
