import type { ReturnLog } from '@kapsel/domain/returns';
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

export const MACHINES_SCENARIOS: Record<string, Scenario> = {
  machines: {
    account: 'collector',
    settings: { mailApp: 'missing' },
    steps: [
      showMachines,
      pressControl('map.machines.add'),
      waitForText('common.actions.change'),
      captureScreen('addMachine'),
      pressControl('machines.add.submit'),
      captureScreen('addMachine', 'invalid'),
      fillField('machines.form.name', 'Market'),
      pressControl('machines.add.submit'),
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
};
