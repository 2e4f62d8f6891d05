import { MINUTE_MS } from '@kapsel/domain/common';
import { buildMachine } from '../../../test/factories/buildMachine';
import { seedMachine } from '../../seed/machines.seed';
import { removeMachine } from '../data/machines';
import { SAME_SPOT_POINT } from '../data/packages';
import { createDenseMachines, DENSE_POINT } from '../data/remoteAreas';
import { getId, getPoint } from '../data/scenarioIds';
import type { Action, Scenario } from '../scenario.types';
import {
  answerCallable,
  captureScreen,
  closeSheet,
  failCallable,
  fillField,
  goBack,
  goOffline,
  pressControl,
  selectTab,
  stallCallable,
  stallFirestore,
  updateSettings,
  waitForText,
} from '../steps';

const showMachines = selectTab('map.machines.layer');
const openList = pressControl('map.list.open');

/** The neighbor's report precedes this process by 12 minutes, and its cooldown lasts 10. */
const rewindClockIntoCooldown: Action = ({ page }) =>
  page.clock.setSystemTime(performance.timeOrigin - 5 * MINUTE_MS);

/** The languages run at the same time, so each adds a machine of its own. */
const selectAndRemoveMachine: Action = async phone => {
  const id = getId(`removed-${phone.language}`);
  const name = `Kiosk ${phone.language}`;
  const at = getPoint(-150, phone.language === 'pl' ? 0 : 200);
  await seedMachine(
    { id, name, at, kind: 'manual', reports: [] },
    getId('giver'),
    Date.now(),
  );
  try {
    await pressControl(new RegExp(`^${name}`))(phone);
  } finally {
    await removeMachine(id, Date.now());
  }
};

export const MAP_SCENARIOS: Record<string, Scenario> = {
  map: {
    account: 'collector',
    steps: [
      waitForText(/^9\s(zł|PLN)/),
      captureScreen('map'),
      pressControl(/^(Paczka|Package), 9[,.]00/),
      captureScreen('packageSheet'),
      pressControl('map.filters.title'),
      captureScreen('packageFilters'),
      closeSheet,
      openList,
      captureScreen('packageList'),
      goBack,
      pressControl('map.location.locate'),
      showMachines,
      pressControl(/^Market Oławska/),
      captureScreen('machineSheet'),
      pressControl('map.machines.report'),
      captureScreen('reportStatus'),
      failCallable('reportMachineStatus'),
      pressControl('machines.report.buttonLabel'),
      captureScreen('reportStatus', 'error'),
      answerCallable('reportMachineStatus', {
        machine: buildMachine({ status: 'working' }),
      }),
      pressControl('machines.report.buttonLabel'),
      waitForText('machines.report.outvoted'),
      captureScreen('reportStatus', 'outvoted'),
      closeSheet,
      pressControl('map.filters.title'),
      captureScreen('machineFilters'),
      closeSheet,
      openList,
      captureScreen('machineList'),
      goOffline,
      captureScreen('machineList', 'offline'),
      goBack,
      captureScreen('machineSheet', 'offline'),
      pressControl('map.location.locate'),
      captureScreen('map', 'offline'),
      pressControl(/^Spółdzielnia/),
      captureScreen('machineSheet', 'longText'),
    ],
  },
  emptyMap: {
    account: 'newcomer',
    settings: { position: '53.7784,20.4801' },
    steps: [
      waitForText('map.packages.emptyTitle'),
      captureScreen('map', 'empty'),
      openList,
      captureScreen('packageList', 'empty'),
      goBack,
      stallFirestore,
      showMachines,
      captureScreen('map', 'loading'),
      openList,
      captureScreen('machineList', 'loading'),
      waitForText('common.loadFailed'),
      captureScreen('machineList', 'error'),
      goBack,
      captureScreen('map', 'loadFailed', waitForText('map.loadFailed')),
      goOffline,
      captureScreen('map', 'offlineEmpty'),
    ],
  },
  noMachines: {
    account: 'newcomer',
    settings: { position: '53.7784,20.4801' },
    steps: [
      showMachines,
      waitForText('map.machines.emptyTitle'),
      captureScreen('map', 'noMachines'),
      openList,
      captureScreen('machineList', 'empty'),
      goBack,
      pressControl('map.showTowns'),
      captureScreen('map', 'towns'),
    ],
  },
  denseMap: {
    account: 'newcomer',
    settings: { position: `${DENSE_POINT.lat},${DENSE_POINT.lng}` },
    steps: [
      createDenseMachines,
      showMachines,
      captureScreen('map', 'truncated', waitForText('map.truncated')),
    ],
  },
  sameSpot: {
    account: 'newcomer',
    settings: { position: SAME_SPOT_POINT.join() },
    steps: [
      pressControl(/^\d+\s(paczk|paczek|packages)/),
      captureScreen('sameSpotSheet'),
      closeSheet,
      pressControl('map.filters.title'),
      pressControl(/: 500\sm$/, 'checkbox'),
      pressControl(/: 50\s(zł|PLN)$/, 'checkbox'),
      closeSheet,
      captureScreen('map', 'noMatch'),
      openList,
      captureScreen('packageList', 'noMatch'),
    ],
  },
  packageSheets: {
    account: 'collector',
    steps: [
      pressControl(/^(Twoja rezerwacja|Your reservation), 15[,.]00/),
      captureScreen('packageSheet', 'reserved'),
      pressControl('map.location.locate'),
      pressControl(/^(Paczka|Package), 9[,.]00/),
      goOffline,
      captureScreen('packageSheet', 'offline'),
      openList,
      captureScreen('packageList', 'offline'),
    ],
  },
  ownPackageSheet: {
    account: 'giver',
    steps: [
      pressControl(/^(Twoja paczka|Your package), 9[,.]00/),
      captureScreen('packageSheet', 'own'),
    ],
  },
  removedPin: {
    account: 'newcomer',
    steps: [
      showMachines,
      selectAndRemoveMachine,
      waitForText('map.machines.removed'),
      captureScreen('machineSheet', 'removed'),
    ],
  },
  reportCooldown: {
    account: 'neighbor',
    steps: [
      rewindClockIntoCooldown,
      showMachines,
      pressControl(/^Market Oławska/),
      pressControl('map.machines.report'),
      waitForText('machines.report.cooldown'),
      captureScreen('reportStatus', 'cooldown'),
    ],
  },
  mapBeforePermission: {
    account: 'newcomer',
    settings: { location: 'requestable' },
    steps: [
      waitForText('map.location.title'),
      captureScreen('map', 'permissionRequest'),
    ],
  },
  mapWithoutLocation: {
    account: 'newcomer',
    settings: { location: 'blocked' },
    steps: [
      waitForText('map.location.title'),
      captureScreen('map', 'permissionDenied'),
      pressControl('map.location.chooseCity'),
      captureScreen('cityPicker'),
      fillField('location.search.cityLabel', 'Qqqq'),
      waitForText('location.search.emptyTitle'),
      captureScreen('cityPicker', 'empty'),
      failCallable('searchPlaces'),
      fillField('location.search.cityLabel', 'Zzzz'),
      waitForText('common.loadFailed'),
      captureScreen('cityPicker', 'error'),
      stallCallable('searchPlaces'),
      fillField('location.search.cityLabel', 'Xxxx'),
      captureScreen('cityPicker', 'loading'),
      fillField('location.search.cityLabel', ''),
      goOffline,
      captureScreen('cityPicker', 'offline'),
    ],
  },
  tileInstallation: {
    account: 'newcomer',
    settings: { tiles: 'installing' },
    steps: [
      waitForText('baseMap.installing'),
      captureScreen('map', 'installing'),
      updateSettings({ tiles: 'failing' }),
      captureScreen('map', 'error'),
      pressControl('navigation.post'),
      captureScreen('postPackage', 'mapError'),
    ],
  },
};
