import { scriptNativeModule } from '../../support/nativeModules';

const nativeFiles = scriptNativeModule('RNFSManager', {
  RNFSCachesDirectoryPath: '/cache',
});
const nativeShare = scriptNativeModule('RNShare');
const nativePdf = scriptNativeModule('HtmlToPdf');
const share =
  require('../../../src/services/native/share').createNativeShareService();

beforeEach(() => {
  jest.clearAllMocks();
  nativeShare.open.mockResolvedValue({ success: true });
  nativePdf.convert.mockResolvedValue({ filePath: '/tmp/converted.pdf' });
});

test('a file is shared from the cache directory, whatever its name', async () => {
  await share.shareFile({
    fileName: '../trips 2027.csv',
    mime: 'text/csv',
    content: 'a',
  });

  expect(nativeShare.open.mock.calls[0][0].urls[0]).toMatch(
    /^file:\/\/\/cache\/shared\/[\w-]+\/\.\.-trips-2027\.csv$/,
  );
});

test('text is written as UTF-8', async () => {
  await share.shareFile({
    fileName: 'trips.csv',
    mime: 'text/csv',
    content: 'Muñoz',
  });

  expect(
    Buffer.from(nativeFiles.writeFile.mock.calls[0][1], 'base64').toString(),
  ).toBe('Muñoz');
});

test('cancelling the share sheet is not an error', async () => {
  nativeShare.open.mockResolvedValue({ success: false });

  await expect(share.shareText('invite')).resolves.toBeUndefined();
});

test('the PDF converter gets no file name to log', async () => {
  await share.sharePdf({ fileName: 'Okafor.pdf', html: '<p>Note</p>' });

  expect(JSON.stringify(nativePdf.convert.mock.calls)).not.toContain('Okafor');
});

test('a failed conversion shares nothing', async () => {
  nativePdf.convert.mockRejectedValue(new Error('timeout'));

  await expect(
    share.sharePdf({ fileName: 'note.pdf', html: '' }),
  ).rejects.toThrow('timeout');
  expect(nativeShare.open).not.toHaveBeenCalled();
});

test('removeSharedFiles deletes the directory of exports', async () => {
  nativeFiles.exists.mockResolvedValue(true);

  await share.removeSharedFiles();

  expect(nativeFiles.unlink).toHaveBeenCalledWith('/cache/shared');
});
