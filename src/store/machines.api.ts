import {
  addMachineContract,
  reportMachineStatusContract,
} from '@kapsel/domain/machines';
import { api, defineCallableEndpoint } from './api';

const machinesApi = api.injectEndpoints({
  endpoints: build => ({
    addMachine: build.mutation(defineCallableEndpoint(addMachineContract)),
    reportMachineStatus: build.mutation(
      defineCallableEndpoint(reportMachineStatusContract),
    ),
  }),
});

export const { useAddMachineMutation, useReportMachineStatusMutation } =
  machinesApi;
