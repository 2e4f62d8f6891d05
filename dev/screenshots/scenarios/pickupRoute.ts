import { DAY_MS } from '@kapsel/domain/common';
import { REMOTE_POINT } from '../data/remoteAreas';
import { getPoint } from '../data/scenarioIds';
import type { Action, Scenario } from '../scenario.types';
import {
  captureScreen,
  goOffline,
  pressControl,
  scrollToText,
  selectTab,
  stallFirestore,
  waitForText,
} from '../steps';

const openMyPackages = selectTab('navigation.tabs.MyPackages.title');

/** Ends every reservation, and completes every pickup, on this phone alone. */
const advanceClockFourDays: Action = ({ page }) =>
  page.clock.setSystemTime(Date.now() + 4 * DAY_MS);

export const PICKUP_ROUTE_SCENARIOS: Record<string, Scenario> = {
  distantRoute: {
    account: 'collector',
    settings: { position: getPoint(-8000, -7000).join() },
    steps: [
      openMyPackages,
      pressControl('route.card.withMachine'),
      waitForText('route.late'),
      captureScreen('pickupRoute', 'late'),
      advanceClockFourDays,
      waitForText('route.emptyTitle'),
      captureScreen('pickupRoute', 'empty'),
    ],
  },
  remoteRoute: {
    account: 'remoteCollector',
    settings: { position: `${REMOTE_POINT.lat},${REMOTE_POINT.lng}` },
    steps: [
      openMyPackages,
      pressControl('route.card.packagesOnly'),
      waitForText('route.noMachine'),
      captureScreen(
        'pickupRoute',
        'outsideHours',
        scrollToText('route.outsideHours'),
      ),
      captureScreen(
        'pickupRoute',
        'noMachine',
        scrollToText('route.browseMachines'),
      ),
    ],
  },
  routeWithoutMachines: {
    account: 'collector',
    steps: [
      waitForText(/^15\s(zł|PLN)/),
      stallFirestore,
      openMyPackages,
      pressControl('route.card.packagesOnly'),
      captureScreen('pickupRoute', 'loading'),
      waitForText('route.machinesFailed'),
      captureScreen('pickupRoute', 'error'),
      goOffline,
      captureScreen('pickupRoute', 'offlineWithoutMachine'),
    ],
  },
};
