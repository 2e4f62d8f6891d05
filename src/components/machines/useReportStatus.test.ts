import { act, renderHook } from '@testing-library/react-native';
import { createProviders } from '../../../test/support/renderWithProviders';
import { callFunction } from '../../services/callable.service';
import { subscribeToCooldown } from '../../services/machines.service';
import { useReportStatus } from './useReportStatus';

jest.mock('../../services/callable.service');
jest.mock('../../services/machines.service');

async function reportWithLostReply() {
  jest.mocked(callFunction).mockReset().mockRejectedValue({ code: 'timeout' });
  const { wrapper } = createProviders();
  const { result } = renderHook(() => useReportStatus('machine'), { wrapper });
  const reportFull = () => act(() => result.current.reportStatus('full'));
  await reportFull();
  return reportFull;
}

function getDistinctReportIdCount() {
  const { calls } = jest.mocked(callFunction).mock;
  return new Set(calls.map(([, , request]) => request.reportId)).size;
}

test('a retry repeats the report id', async () => {
  const reportFull = await reportWithLostReply();

  await reportFull();

  expect(getDistinctReportIdCount()).toBe(1);
});

test('a report after the cooldown has a new id', async () => {
  const reportFull = await reportWithLostReply();
  const observer = jest.mocked(subscribeToCooldown).mock.lastCall.at(-1);
  act(() => observer.onData({ nextReportAt: Date.now() - 1 }));

  await reportFull();

  expect(getDistinctReportIdCount()).toBe(2);
});
