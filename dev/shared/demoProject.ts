import type { AppSettings } from '../../src/libs/settings';

/** Firebase keeps a `demo-` project away from every real service. */
export const DEV_PROJECT_ID = 'demo-kapsel';

export const DEMO_SETTINGS: AppSettings = {
  operatorName: 'Kapsel Demo sp. z o.o.',
  operatorAddress: 'ul. Przykładowa 1, 00-001 Warszawa',
  operatorEmail: 'kontakt@example.com',
};
