import type { ReturnLog } from '@kapsel/domain/returns';
import { buildMachine } from '../../../test/factories/buildMachine';
import { getId } from '../data/scenarioIds';
import type { Scenario } from '../scenario.types';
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
  stallFirestore,
  waitForText,
} from '../steps';

const RETURN_LOG: ReturnLog = {
  id: 'return',
  userId: getId('collector'),
  machineId: getId('working'),
  machineName: 'Market Oławska',
  packageIds: [],
  counts: { plastic050: 6, can050: 20, glass100: 2 },
  value: 15,
  createdAt: Date.now(),
};

const showMachines = selectTab('map.machines.layer');
const openList = pressControl('map.list.open');
const fillMachineForm = [
  pressControl('map.machines.add'),
  waitForText('common.actions.change'),
  fillField('machines.form.name', 'Market'),
];
const submitMachine = pressControl('machines.add.submit');
/** The detail screen of this machine has neither a document nor the map's copy. */
const openUnstoredMachine = [
  answerCallable('addMachine', {
    outcome: 'possible_duplicate',
    nearbyMachines: [buildMachine({ name: 'Kiosk' })],
  }),
  submitMachine,
  pressControl(/^Kiosk/),
];

export const MACHINES_SCENARIOS: Record<string, Scenario> = {
  machines: {
    account: 'collector',
    settings: { mailApp: 'missing' },
    steps: [
      showMachines,
      pressControl('map.machines.add'),
      waitForText('common.actions.change'),
      captureScreen('addMachine'),
      submitMachine,
      captureScreen('addMachine', 'invalid'),
      fillField('machines.form.name', 'Market'),
      submitMachine,
      captureScreen('duplicateMachine'),
      closeSheet,
      closeSheet,
      pressControl('common.actions.discard'),
      openList,
      pressControl(/^Market Oławska/),
      captureScreen('machineDetail'),
      pressControl('machines.detail.complaint'),
      captureScreen('complaint'),
      pressControl('inspectorates.complaint.open'),
      captureScreen('noMailApp'),
      closeSheet,
      goBack,
      pressControl('machines.detail.logReturn'),
      pressControl('returns.log.submit'),
      captureScreen('logReturn', 'invalid'),
      pressControl(/^15[,.]00/, 'checkbox'),
      captureScreen('logReturn'),
      failCallable('logReturn'),
      pressControl('returns.log.submit'),
      captureScreen('logReturn', 'error'),
      answerCallable('logReturn', RETURN_LOG),
      pressControl('returns.log.submit'),
      waitForText('returns.saved.header'),
      captureScreen('returnConfirmation'),
      closeSheet,
      goBack,
      pressControl(/^Spółdzielnia/),
      captureScreen('machineDetail', 'longText'),
      goBack,
      pressControl(/^Sklep u Basi/),
      captureScreen('machineDetail', 'empty'),
      goOffline,
      captureScreen('machineDetail', 'offline'),
      pressControl('machines.detail.logReturn'),
      captureScreen('logReturn', 'offline'),
    ],
  },
  missingMachine: {
    account: 'newcomer',
    steps: [
      showMachines,
      ...fillMachineForm,
      failCallable('addMachine'),
      submitMachine,
      captureScreen('addMachine', 'error'),
      ...openUnstoredMachine,
      waitForText('machines.detail.removedTitle'),
      captureScreen('machineDetail', 'removed'),
      goBack,
      ...fillMachineForm,
      stallFirestore,
      ...openUnstoredMachine,
      captureScreen('machineDetail', 'loading'),
      goOffline,
      captureScreen('machineDetail', 'error'),
      goBack,
      pressControl('map.machines.add'),
      captureScreen('addMachine', 'offline'),
    ],
  },
  addMachineWithoutLocation: {
    account: 'newcomer',
    settings: { location: 'blocked' },
    steps: [
      showMachines,
      pressControl('map.machines.add'),
      submitMachine,
      captureScreen('addMachine', 'permissionDenied'),
    ],
  },
  offlineReturnHistory: {
    account: 'collector',
    steps: [
      selectTab('navigation.tabs.Profile.title'),
      pressControl('profile.links.returnHistory'),
      waitForText('returns.history.total'),
      goOffline,
      captureScreen('returnHistory', 'offlineContent'),
    ],
  },
};
