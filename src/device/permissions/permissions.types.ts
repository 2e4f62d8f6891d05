export type PermissionKind = 'location' | 'camera' | 'notifications';

/** `requestable` can show the system prompt; `blocked` changes only in Settings. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
