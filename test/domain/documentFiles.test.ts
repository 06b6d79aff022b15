import {
  buildStoredName,
  formatFileSize,
  joinFileName,
} from '../../src/domain/documentFiles';

test.each([
  ['Orders.PDF', 'id.pdf'],
  ['../../病歴 "1".pdf', 'id.pdf'],
  ['notes./../x', 'id'],
  ['README', 'id'],
])('%s is stored as %s', (fileName, expected) => {
  expect(buildStoredName('id', fileName)).toBe(expected);
});

test('a long name is shortened and keeps its extension', () => {
  expect(joinFileName('😀'.repeat(20), '.pdf', 7)).toBe('😀😀😀.pdf');
});

test('one byte over 25 MB is not shown as 25 MB', () => {
  expect(formatFileSize(25 * 1024 * 1024 + 1)).toBe('25.1 MB');
});
