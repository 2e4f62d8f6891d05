import { toCloudFunction } from '../runtime/toCloudFunction';
import { exportBusinessReportCallable } from './exportBusinessReport';
import { getBusinessReportCallable } from './getBusinessReport';

export const getBusinessReport = toCloudFunction(getBusinessReportCallable, {
  memory: '512MiB',
});
export const exportBusinessReport = toCloudFunction(
  exportBusinessReportCallable,
  { memory: '512MiB' },
);
