import type {
  PermissionKind,
  PermissionStatus,
} from '../../src/device/permissions/permissions.types';

export type PermissionStatuses = Record<PermissionKind, PermissionStatus>;

export function createFakePermissions(
  initialStatuses: Partial<PermissionStatuses> = {},
) {
  const statuses: PermissionStatuses = {
    location: 'granted',
    camera: 'granted',
    notifications: 'granted',
    ...initialStatuses,
  };
  const promptAnswers: Partial<PermissionStatuses> = {};
  return {
    check: async (kind: PermissionKind) => statuses[kind],
    request: jest.fn(async (kind: PermissionKind) => {
      if (statuses[kind] === 'requestable') {
        statuses[kind] = promptAnswers[kind] ?? 'granted';
      }
      return statuses[kind];
    }),
    openSettings: jest.fn(async () => {}),
    /** Changes a permission as the system's Settings app does. */
    setStatus(kind: PermissionKind, status: PermissionStatus) {
      statuses[kind] = status;
    },
    /** Sets the result of the system prompt, which is `granted` by default. */
    setPromptAnswer(kind: PermissionKind, status: PermissionStatus) {
      promptAnswers[kind] = status;
    },
  };
}
