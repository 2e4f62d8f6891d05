import type { ReturnLog } from '@kapsel/domain/returns';
import { getId } from '../data/scenarioIds';
import type { Scenario } from '../scenario.types';
import {
  answerCallable,
  capture,
  close,
  failCallable,
  fill,
  goBack,
  goOffline,
  press,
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
const openList = press('map.list.open');

export const MACHINES_SCENARIOS: Record<string, Scenario> = {
  machines: {
    account: 'collector',
    settings: { mailApp: 'missing' },
    steps: [
      showMachines,
      press('map.machines.add'),
      waitForText('common.actions.change'),
      capture('addMachine'),
      press('machines.add.submit'),
      capture('addMachine', 'invalid'),
      fill('machines.form.name', 'Market'),
      press('machines.add.submit'),
      capture('duplicateMachine'),
      close,
      close,
      press('common.actions.discard'),
      openList,
      press(/^Market Oławska/),
      capture('machineDetail'),
      press('machines.detail.complaint'),
      capture('complaint'),
      press('inspectorates.complaint.open'),
      capture('noMailApp'),
      close,
      goBack,
      press('machines.detail.logReturn'),
      press(/^15[,.]00/, 'checkbox'),
      capture('logReturn'),
      failCallable('logReturn'),
      press('returns.log.submit'),
      capture('logReturn', 'error'),
      answerCallable('logReturn', RETURN_LOG),
      press('returns.log.submit'),
      waitForText('returns.saved.header'),
      capture('returnConfirmation'),
      close,
      goBack,
      press(/^Spółdzielnia/),
      capture('machineDetail', 'longText'),
      goBack,
      press(/^Sklep u Basi/),
      capture('machineDetail', 'empty'),
      goOffline,
      capture('machineDetail', 'offline'),
      press('machines.detail.logReturn'),
      capture('logReturn', 'offline'),
    ],
  },
};
