import { randomUUID } from 'node:crypto';
import { logReturnContract } from '@kapsel/domain/returns';
import { createUser } from '../support/admin';
import { pressButton, pressTab } from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';

async function openHistoryOfTwoReturns() {
  const user = await createUser({ language: 'en' });
  for (const counts of [
    { plastic050: 10, can050: 0, glass100: 4 },
    { plastic050: 1, can050: 6, glass100: 0 },
  ]) {
    await callAs(user, logReturnContract, {
      returnLogId: randomUUID(),
      machineId: null,
      packageIds: [],
      counts,
    });
  }
  const phone = await renderApp({ user });
  await pressTab(phone, 'Profile');
  await pressButton(phone, /^Return history/);
  await phone.findByText('Deposit returned in total');
  return phone;
}

test('the history has a row for each return, newest first', async () => {
  const phone = await openHistoryOfTwoReturns();

  const subtitles = phone.getAllByText(/\d+.containers$/);
  const values = phone.getAllByText(/^\d\.\d\d.PLN$/);

  expect(subtitles).toHaveLength(2);
  expect(subtitles[0]).toHaveTextContent(/ 7.containers$/);
  expect(subtitles[1]).toHaveTextContent(/ 14.containers$/);
  expect(values[0]).toHaveTextContent('3.50 PLN');
  expect(values[1]).toHaveTextContent('9.00 PLN');
});

test('the history totals the value and the containers', async () => {
  const phone = await openHistoryOfTwoReturns();

  expect(phone.getByText('12.50 PLN')).toBeOnTheScreen();
  expect(phone.getByText(/^21.containers.*about/)).toBeOnTheScreen();
});
