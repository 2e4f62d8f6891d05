export interface LocalNotification {
  /** Displaying or scheduling the same `id` again replaces the notification. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface NotificationSchedule {
  fireAt: number;
  isWeekly: boolean;
}

export interface LocalNotifications {
  /** Creates or renames the Android channel. Call it before any notification. */
  setChannelName(name: string): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  schedule(
    notification: LocalNotification,
    schedule: NotificationSchedule,
  ): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** The `url` of the notification whose tap launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToTaps(onUrl: (url: string) => void): () => void;
}
