import { BUSINESS_SCENARIOS } from './business';
import { MACHINES_SCENARIOS } from './machines';
import { MAP_SCENARIOS } from './map';
import { MODERATION_SCENARIOS } from './moderation';
import { PACKAGES_SCENARIOS } from './packages';
import { POSTING_SCENARIOS } from './posting';
import { PROFILE_SCENARIOS } from './profile';
import { SCANNER_SCENARIOS } from './scanner';
import { SIGN_IN_SCENARIOS } from './signIn';

export const SCENARIOS = {
  ...SIGN_IN_SCENARIOS,
  ...MAP_SCENARIOS,
  ...POSTING_SCENARIOS,
  ...PACKAGES_SCENARIOS,
  ...MACHINES_SCENARIOS,
  ...SCANNER_SCENARIOS,
  ...PROFILE_SCENARIOS,
  ...BUSINESS_SCENARIOS,
  ...MODERATION_SCENARIOS,
};
