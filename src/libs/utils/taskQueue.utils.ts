/** Returns a function that runs each task after the previous one has settled. */
export function createTaskQueue() {
  let lastTask: Promise<void> = Promise.resolve();
  return function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
