import type { Machine, ReportStatus } from './machine';
import { MAJORITY_WINDOW_MS, STATUS_FRESH_MS } from './machineStatus';

export interface Vote {
  userId: string;
  status: ReportStatus;
  createdAt: number;
}

export type ResolvedStatus = Pick<
  Machine,
  'status' | 'statusUpdatedAt' | 'confirmationCount'
>;

export const UNVERIFIED_STATUS: ResolvedStatus = {
  status: 'unverified',
  statusUpdatedAt: null,
  confirmationCount: 0,
};

/** Each user's latest vote, newest first. */
function getLatestVotes(votes: readonly Vote[]): Vote[] {
  return [...votes]
    .sort((first, second) => second.createdAt - first.createdAt)
    .filter(
      (vote, index, sorted) =>
        index === sorted.findIndex(other => other.userId === vote.userId),
    );
}

function countVotes(votes: readonly Vote[], status: ReportStatus): number {
  return votes.filter(vote => vote.status === status).length;
}

/**
 * The latest report decides, unless another status has more votes in the 30
 * minutes up to it. A tie goes to the status that was reported last.
 */
export function resolveReports(votes: readonly Vote[]): ResolvedStatus {
  const latestVotes = getLatestVotes(votes);
  const [newestVote] = latestVotes;
  if (!newestVote) {
    return UNVERIFIED_STATUS;
  }
  const getVotesWithin = (durationMs: number) =>
    latestVotes.filter(
      vote => newestVote.createdAt - vote.createdAt <= durationMs,
    );

  const windowVotes = getVotesWithin(MAJORITY_WINDOW_MS);
  const { status } = windowVotes.reduce((leader, vote) =>
    countVotes(windowVotes, vote.status) >
    countVotes(windowVotes, leader.status)
      ? vote
      : leader,
  );

  // A vote that precedes a change of status does not confirm the current one.
  const freshVotes = getVotesWithin(STATUS_FRESH_MS);
  const changeIndex = freshVotes.findIndex(
    (vote, index) => index >= windowVotes.length && vote.status !== status,
  );
  const currentVotes =
    changeIndex === -1 ? freshVotes : freshVotes.slice(0, changeIndex);
  return {
    status,
    statusUpdatedAt: newestVote.createdAt,
    confirmationCount: countVotes(currentVotes, status),
  };
}
