import { useLocationTracking } from '../libs/hooks/useLocationTracking';
import { useProfileLanguageSync } from '../libs/hooks/useProfileLanguageSync';
import { useMyPackagesSync } from '../store/myPackages.sync';
import { useNotificationsSync } from '../store/notifications.sync';
import { useProductSync } from '../store/products.sync';

/** Runs the subscriptions that last for as long as a user is signed in. */
export function AccountSync() {
  useLocationTracking();
  useProfileLanguageSync();
  useMyPackagesSync();
  useNotificationsSync();
  useProductSync();
  return null;
}
