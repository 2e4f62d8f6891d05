export interface BackgroundTasks {
  /** Runs `task` while the app is in the background, when the system allows. */
  register(task: () => Promise<void>): Promise<void>;
}
