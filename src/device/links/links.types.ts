import type { Coordinates } from '@kapsel/domain/geo';

export interface Links {
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Resolves to false when the phone has no maps app. */
  openDirections(destination: Coordinates): Promise<boolean>;
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(onUrl: (url: string) => void): () => void;
}
