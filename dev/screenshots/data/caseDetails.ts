import { DAY_MS, HOUR_MS } from '@kapsel/domain/common';
import {
  addFlagToCase,
  type FlagForm,
  type FlaggedContent,
} from '@kapsel/domain/flags';
import type { Account, CaseDetails } from '@kapsel/domain/moderation';

// Responses of `getCase`, for the case types that the scenario data does not queue.

const FLAGGED_AT = Date.now() - HOUR_MS;

function buildAccount(id: string, displayName: string): Account {
  return {
    id,
    displayName,
    accountType: 'private',
    isModerator: false,
    status: 'active',
    givenCount: 3,
    collectedCount: 12,
    createdAt: FLAGGED_AT - 90 * DAY_MS,
  };
}

function buildCaseDetails(
  content: FlaggedContent,
  form: FlagForm,
): CaseDetails {
  const author = buildAccount('author', 'Bartek');
  const caseFlag = { content, authorId: author.id, reason: form.reason };
  return {
    flagCase: addFlagToCase(undefined, caseFlag, FLAGGED_AT),
    author,
    packageStatus: content.type === 'pickup' ? 'picked_up' : null,
    isOwnContent: false,
    flags: [
      {
        ...form,
        id: 'flag',
        resolved: false,
        flagger: buildAccount('flagger', 'Kasia'),
        createdAt: FLAGGED_AT,
      },
    ],
    notes: [],
  };
}

export const MACHINE_REPORT_CASE = buildCaseDetails(
  {
    type: 'machine_report',
    id: 'report',
    machineId: 'machine',
    machineName: 'Supersam Nowy Targ',
    machineAddress: 'Nowy Targ 28, Wrocław',
    status: 'out_of_order',
    createdAt: FLAGGED_AT - HOUR_MS,
  },
  {
    reason: 'wrong_status',
    comment: 'Automat działa, właśnie stamtąd wracam.',
  },
);

export const PICKUP_CASE = buildCaseDetails(
  {
    type: 'pickup',
    id: 'package',
    areaLabel: 'Stare Miasto, Wrocław',
    counts: { plastic050: 20, can050: 4, glass100: 0 },
    estValue: 12,
    createdAt: FLAGGED_AT - DAY_MS,
  },
  { reason: 'still_present', comment: 'Worek nadal stoi pod drzwiami.' },
);
