import {
  exportBusinessReportContract,
  getBusinessReportContract,
} from '@kapsel/domain/reports';
import { api, defineCallableEndpoint } from './api';

export const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    getBusinessReport: build.query(
      defineCallableEndpoint(getBusinessReportContract),
    ),
    exportBusinessReport: build.mutation(
      defineCallableEndpoint(exportBusinessReportContract),
    ),
  }),
});

export const { useExportBusinessReportMutation, useGetBusinessReportQuery } =
  reportsApi;
