import fc from 'fast-check';
import { MINUTE_MS } from '../common';
import { REPORT_STATUSES } from './machine';
import { MAJORITY_WINDOW_MS } from './machineStatus';
import { resolveReports, UNVERIFIED_STATUS } from './resolveReports';

/** Parses votes written as `user:status:minute`. */
function parseVotes(text) {
  return text.split(' ').map(vote => {
    const [userId, status, minute] = vote.split(':');
    return { userId, status, createdAt: Number(minute) * MINUTE_MS };
  });
}

test('no votes leave a machine unverified', () => {
  expect(resolveReports([])).toEqual(UNVERIFIED_STATUS);
});

test.each([
  ['a single report', 'a:full:0', 'full'],
  ['a tie', 'a:working:0 b:full:5', 'full'],
  ['a three-way tie', 'a:working:0 b:full:5 c:out_of_order:9', 'out_of_order'],
  ['a majority', 'a:working:0 b:working:5 c:full:9', 'working'],
  [
    'a majority at the window edge',
    'a:working:0 b:working:5 c:full:30',
    'working',
  ],
  [
    'a majority outside the window',
    'a:working:0 b:working:5 c:full:31',
    'full',
  ],
  ['repeated votes of one user', 'a:working:0 a:working:10 b:full:15', 'full'],
  ['a changed vote', 'a:working:0 b:working:1 a:full:12', 'full'],
])('%s (%s) resolves to %s', (_case, votes, status) => {
  expect(resolveReports(parseVotes(votes)).status).toBe(status);
});

test.each([
  ['a:working:0 b:working:60 c:working:120', 3],
  ['a:working:0 b:full:60 c:working:120', 1],
  ['a:working:0 b:working:400', 1],
  ['a:working:0 a:working:20', 1],
  ['a:working:0 b:working:5 c:full:9', 2],
])('%s has %d confirmations', (votes, confirmationCount) => {
  expect(resolveReports(parseVotes(votes)).confirmationCount).toBe(
    confirmationCount,
  );
});

describe('for any votes', () => {
  const SETTINGS = { seed: 20270110, numRuns: 500 };
  const votesArbitrary = fc.uniqueArray(
    fc.record({
      userId: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
      status: fc.constantFrom(...REPORT_STATUSES),
      createdAt: fc.nat(90).map(minute => minute * MINUTE_MS),
    }),
    { minLength: 1, maxLength: 15, selector: vote => vote.createdAt },
  );

  function getWindowStatuses(votes) {
    const oldestFirst = votes.toSorted((a, b) => a.createdAt - b.createdAt);
    const windowStart = oldestFirst.at(-1).createdAt - MAJORITY_WINDOW_MS;
    const entries = oldestFirst
      .filter(vote => vote.createdAt >= windowStart)
      .map(vote => [vote.userId, vote.status]);
    return [...new Map(entries).values()];
  }

  test('the order of the input does not matter', () => {
    fc.assert(
      fc.property(votesArbitrary, votes => {
        expect(resolveReports(votes.toReversed())).toEqual(
          resolveReports(votes),
        );
      }),
      SETTINGS,
    );
  });

  test('no status has more voters in the window than the resolved one', () => {
    fc.assert(
      fc.property(votesArbitrary, votes => {
        const statuses = getWindowStatuses(votes);
        const countVoters = status =>
          statuses.filter(item => item === status).length;

        expect(countVoters(resolveReports(votes).status)).toBe(
          Math.max(...REPORT_STATUSES.map(countVoters)),
        );
      }),
      SETTINGS,
    );
  });
});
