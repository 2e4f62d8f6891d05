import { toCloudFunction } from '../runtime/toCloudFunction';
import { addMachineCallable } from './addMachine';
import { reportMachineStatusCallable } from './reportMachineStatus';

export const addMachine = toCloudFunction(addMachineCallable, {
  memory: '512MiB',
});
export const reportMachineStatus = toCloudFunction(reportMachineStatusCallable);
