import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';

const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;

// Only the native module is replaced: the library's own JavaScript runs.
const nativeFetch = {
  configure: jest.fn(),
  status: jest.fn(),
  finish: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundFetch = nativeFetch;
const { phoneBackgroundTasks } = require('./phoneBackgroundTasks');
const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  nativeFetch.status.mockResolvedValue(STATUS_AVAILABLE);
});

function runHeadlessTask(event) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()(event);
}

test('runs the task on a fetch event', async () => {
  const task = jest.fn().mockResolvedValue();
  await phoneBackgroundTasks.register(task);

  DeviceEventEmitter.emit('fetch', { taskId: 'fetch', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
});

test('registers the headless task synchronously', async () => {
  const registration = phoneBackgroundTasks.register(jest.fn());

  expect(registerHeadlessTask).toHaveBeenCalledTimes(1);
  await registration;
});

test('finishes a task that fails', async () => {
  await phoneBackgroundTasks.register(() => Promise.reject(new Error()));

  await runHeadlessTask({ taskId: 'fetch' }).catch(() => undefined);

  expect(nativeFetch.finish).toHaveBeenCalledWith('fetch');
});

test('does not run the task on a timeout event', async () => {
  const task = jest.fn();
  await phoneBackgroundTasks.register(task);

  await runHeadlessTask({ taskId: 'fetch', timeout: true });

  expect(task).not.toHaveBeenCalled();
});

test('configures nothing when background refresh is disabled', async () => {
  nativeFetch.status.mockResolvedValue(STATUS_DENIED);

  await phoneBackgroundTasks.register(jest.fn());

  expect(nativeFetch.configure).not.toHaveBeenCalled();
});
