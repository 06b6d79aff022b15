import { AppRegistry, DeviceEventEmitter } from 'react-native';
import nativeModule from 'react-native-background-fetch/src/NativeBackgroundFetch';
import { createNativeBackgroundFetchService } from '../../../src/services/native/backgroundFetch';

jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  addListener() {},
  removeListeners() {},
}));

const service = createNativeBackgroundFetchService();

async function emitFetch(timeout = false) {
  DeviceEventEmitter.emit('fetch', { taskId: 'task', timeout });
  await new Promise(setImmediate);
}

beforeEach(() => jest.clearAllMocks());

test('a task is finished once it resolves', async () => {
  let resolveTask;
  service.subscribe(() => new Promise(resolve => (resolveTask = resolve)));
  await emitFetch();
  expect(nativeModule.finish).not.toHaveBeenCalled();

  resolveTask();
  await new Promise(setImmediate);

  expect(nativeModule.finish).toHaveBeenCalledWith('task');
});

test('a hanging task is finished at the system’s timeout', async () => {
  service.subscribe(() => new Promise(() => {}));
  await emitFetch();

  await emitFetch(true);

  expect(nativeModule.finish).toHaveBeenCalledWith('task');
});

test('after unsubscribing, a fetch is finished without running the task', async () => {
  const task = jest.fn();
  service.subscribe(task)();

  await emitFetch();

  expect(task).not.toHaveBeenCalled();
  expect(nativeModule.finish).toHaveBeenCalledWith('task');
});

test('a task still runs if Background App Refresh is turned on after a denial', async () => {
  nativeModule.configure.mockRejectedValueOnce(new Error('denied'));
  const task = jest.fn();
  service.subscribe(task);

  await emitFetch();

  expect(task).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout=%s runs the task %d times, and finishes',
  async (timeout, runCount) => {
    const register = jest
      .spyOn(AppRegistry, 'registerHeadlessTask')
      .mockImplementation(() => {});
    const task = jest.fn();
    service.registerHeadlessTask(task);

    await register.mock.calls[0][1]()({ taskId: 'task', timeout });

    expect(task).toHaveBeenCalledTimes(runCount);
    expect(nativeModule.finish).toHaveBeenCalledWith('task');
  },
);
