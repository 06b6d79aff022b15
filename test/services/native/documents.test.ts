import { DeviceEventEmitter, NativeModules } from 'react-native';

const files = new Map();
const DIRECTORY = Symbol('directory');
const listPaths = prefix =>
  [...files.keys()].filter(path => `${path}/`.startsWith(`${prefix}/`));

function readEntry(path) {
  if (!files.has(path)) {
    throw new Error('ENOENT');
  }
  return files.get(path);
}

const fileSystem = {
  RNFSCachesDirectoryPath: '/Caches',
  RNFSDocumentDirectoryPath: '/My Documents',
  addListener() {},
  removeListeners() {},
  exists: async path => files.has(path),
  mkdir: jest.fn(async path => files.set(path, DIRECTORY)),
  stat: async path => ({ size: readEntry(path).length }),
  async unlink(path) {
    readEntry(path);
    listPaths(path).forEach(each => files.delete(each));
  },
  async moveFile(source, destination) {
    if (files.has(destination)) {
      throw new Error('EEXIST');
    }
    files.set(destination, readEntry(source));
    files.delete(source);
  },
  readFile: async path =>
    Buffer.from(readEntry(path), 'latin1').toString('base64'),
  async write(path, base64, position) {
    const bytes = Buffer.from(readEntry(path), 'latin1');
    bytes.write(base64, position, 'base64');
    files.set(path, bytes.toString('latin1'));
  },
  readDir: async path =>
    listPaths(path)
      .filter(each => each !== path)
      .map(each => ({ name: each.slice(path.length + 1) })),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
};
const imagePicker = { launchCamera: jest.fn() };
const resizer = { createResizedImage: jest.fn() };
const picker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
const viewer = { viewDocument: jest.fn() };

Object.assign(NativeModules, {
  RNFSManager: fileSystem,
  ImagePicker: imagePicker,
  ImageResizer: resizer,
  RNDocumentPicker: picker,
  RNDocumentViewer: viewer,
});

// The libraries read their native modules when they are loaded.
const documents =
  require('../../../src/services/native/documents').createNativeDocumentService();

const acceptFile = () => {};
const listContents = () =>
  [...files.values()].filter(content => content !== DIRECTORY);

function scriptCamera(response) {
  imagePicker.launchCamera.mockImplementation((_options, callback) =>
    callback(response),
  );
}

function takePhoto() {
  files.set('/tmp/A 1.jpg', 'photo with GPS tags');
  scriptCamera({ assets: [{ uri: 'file:///tmp/A%201.jpg' }] });
  return documents.pickFile('camera', acceptFile);
}

function scriptPickedFile(details) {
  picker.pick.mockResolvedValue([
    { uri: 'content://7', name: null, size: null, type: null, ...details },
  ]);
  picker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    files.set('/Caches/copy', DIRECTORY).set(`/Caches/copy/${fileName}`, 'pdf');
    return [{ status: 'success', localUri: `file:///Caches/copy/${fileName}` }];
  });
}

function startDownload(signal = new AbortController().signal) {
  const url = 'https://api.curbnote.example/documents/1/file';
  return documents.downloadFile({ url, headers: {}, signal, onProgress() {} });
}

beforeEach(() => {
  files.clear();
  jest.clearAllMocks();
});

test('erasing a range leaves the other bytes as they were', async () => {
  files.set('/Caches/fax.tif', 'II\xffGPS\x80');
  const file = { uri: 'file:///Caches/fax.tif' };

  await documents.eraseRange(file, { offset: 3, length: 3 });

  expect(await documents.readContent(file)).toBe('II\xff\0\0\0\x80');
});

test('cancelling the camera gives no file', async () => {
  scriptCamera({ didCancel: true });

  expect(await documents.pickFile('camera', acceptFile)).toBeNull();
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'unreadable'],
])('the camera error %s is reported as %s', async (errorCode, code) => {
  scriptCamera({ errorCode });

  await expect(documents.pickFile('camera', acceptFile)).rejects.toMatchObject({
    code,
  });
});

test('compression scales down only, drops metadata and removes the original', async () => {
  resizer.createResizedImage.mockImplementation(async () => {
    files.set('/Caches/small.jpg', 'jpeg');
    return { uri: 'file:///Caches/small.jpg' };
  });
  const photo = await takePhoto();

  await documents.compressImage(photo);

  const [onlyScaleDown, keepMetadata] = [true, false];
  expect(resizer.createResizedImage).toHaveBeenCalledWith(
    ...[photo.uri, 2560, 2560, 'JPEG', 80, 'contain'],
    ...[onlyScaleDown, 0, undefined, keepMetadata],
  );
  expect(listContents()).toEqual(['jpeg']);
});

test('an image that cannot be decoded is refused and removed', async () => {
  resizer.createResizedImage.mockRejectedValue(new Error('HEIC'));

  await expect(
    documents.compressImage(await takePhoto()),
  ).rejects.toMatchObject({ code: 'unreadable' });
  expect(listContents()).toEqual([]);
});

test('cancelling the file picker gives no file', async () => {
  picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documents.pickFile('files', acceptFile)).toBeNull();
});

test('a file with no reported size is measured on its copy', async () => {
  scriptPickedFile({});

  expect(await documents.pickFile('files', acceptFile)).toMatchObject({
    name: null,
    mime: 'application/octet-stream',
    sizeBytes: 3,
  });
});

test('a file’s name never becomes a path', async () => {
  scriptPickedFile({ name: '../Okafor "病歴".pdf' });

  const file = await documents.pickFile('files', acceptFile);

  expect(file.name).toBe('../Okafor "病歴".pdf');
  expect(file.uri).toMatch(/^file:\/\/\/Caches\/patient-files\/[\w-]+\.pdf$/);
});

test('a file refused by its reported size is not copied', async () => {
  scriptPickedFile({ size: 2 ** 31 });
  const refuseFile = () => {
    throw new Error('too large');
  };

  await expect(documents.pickFile('files', refuseFile)).rejects.toThrow();
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
});

test('a failed copy is reported as unreadable', async () => {
  scriptPickedFile({});
  picker.keepLocalCopy.mockResolvedValue([{ status: 'error' }]);

  await expect(documents.pickFile('files', acceptFile)).rejects.toMatchObject({
    code: 'unreadable',
  });
});

test('a stored file is in a directory that is excluded from backups', async () => {
  await documents.storeFile('user', 'a.jpg', await takePhoto());

  expect(fileSystem.mkdir).toHaveBeenLastCalledWith(
    '/My Documents/patient-files/user',
    { NSURLIsExcludedFromBackupKey: true },
  );
  expect(await documents.getStoredUri('user', 'a.jpg')).toBe(
    'file:///My%20Documents/patient-files/user/a.jpg',
  );
});

test('removing one user’s files keeps another’s', async () => {
  await documents.storeFile('first', 'a.jpg', await takePhoto());
  await documents.storeFile('second', 'b.jpg', await takePhoto());

  await documents.removeUserFiles('first');

  expect(await documents.listStoredNames('first')).toEqual([]);
  expect(await documents.listStoredNames('second')).toEqual(['b.jpg']);
});

test('a refused download gives its status and no file', async () => {
  fileSystem.downloadFile.mockResolvedValue({ statusCode: 404 });

  expect(await startDownload()).toEqual({ status: 404, file: null });
});

test('a download that iOS leaves resumable rejects', async () => {
  fileSystem.downloadFile.mockImplementation(({ jobId }) => {
    DeviceEventEmitter.emit('DownloadResumable', { jobId });
    return new Promise(() => {});
  });

  await expect(startDownload()).rejects.toThrow('interrupted');
});

test('an aborted download is stopped and its partial file removed', async () => {
  const controller = new AbortController();
  fileSystem.downloadFile.mockImplementation(({ toFile }) => {
    files.set(toFile, 'partial');
    setImmediate(() => controller.abort());
    return new Promise(() => {});
  });

  await expect(startDownload(controller.signal)).rejects.toThrow('aborted');
  expect(fileSystem.stopDownload).toHaveBeenCalled();
  expect(listContents()).toEqual([]);
});

test('a type that no app opens is reported', async () => {
  viewer.viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(
    documents.viewFile({ uri: 'file:///a.dcm', mime: 'a/b' }, 'Scan'),
  ).rejects.toMatchObject({ name: 'NoViewerError' });
});
