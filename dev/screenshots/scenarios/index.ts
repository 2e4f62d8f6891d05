import { BUSINESS_SCENARIOS } from './business';
import { MACHINES_SCENARIOS } from './machines';
import { MAP_SCENARIOS } from './map';
import { MODERATION_SCENARIOS } from './moderation';
import { NOTIFICATIONS_SCENARIOS } from './notifications';
import { PACKAGES_SCENARIOS } from './packages';
import { PICKUP_ROUTE_SCENARIOS } from './pickupRoute';
import { POSTING_SCENARIOS } from './posting';
import { PROFILE_SCENARIOS } from './profile';
import { SCANNER_SCENARIOS } from './scanner';
import { SIGN_IN_SCENARIOS } from './signIn';

export const SCENARIOS = {
  ...SIGN_IN_SCENARIOS,
  ...MAP_SCENARIOS,
  ...POSTING_SCENARIOS,
  ...PACKAGES_SCENARIOS,
  ...NOTIFICATIONS_SCENARIOS,
  ...MACHINES_SCENARIOS,
  ...PICKUP_ROUTE_SCENARIOS,
  ...SCANNER_SCENARIOS,
  ...PROFILE_SCENARIOS,
  ...BUSINESS_SCENARIOS,
  ...MODERATION_SCENARIOS,
};
