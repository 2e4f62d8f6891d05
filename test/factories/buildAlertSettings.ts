import {
  type AlertSettings,
  DEFAULT_ALERT_SETTINGS,
} from '@kapsel/domain/alerts';
import { buildPackageForm } from './buildPackage';

/** Matches the default package at any hour. */
export function buildAlertSettings(
  overrides: Partial<AlertSettings> = {},
): AlertSettings {
  return {
    ...DEFAULT_ALERT_SETTINGS,
    center: buildPackageForm().coordinates,
    quietHours: null,
    ...overrides,
  };
}
