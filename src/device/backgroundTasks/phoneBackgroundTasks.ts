import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTasks } from './backgroundTasks.types';

const FETCH_CONFIG = {
  // The shortest interval that either system accepts, in minutes.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

function finishTask(taskId: string): void {
  BackgroundFetch.finish(taskId);
}

export const phoneBackgroundTasks: BackgroundTasks = {
  async register(task) {
    // The system throttles an app that leaves a task unfinished.
    const runTask = (taskId: string) =>
      task().finally(() => finishTask(taskId));

    // Android looks up the headless task as soon as the bundle is evaluated,
    // so this call precedes the first `await`.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );

    // `configure` rejects when the user has disabled Background App Refresh.
    if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
      await BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask);
    }
  },
};
