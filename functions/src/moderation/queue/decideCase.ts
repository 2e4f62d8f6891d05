import { DomainError } from '@kapsel/domain/common';
import {
  applyDecision,
  type CaseDecision,
  type FlagTarget,
  getCaseId,
} from '@kapsel/domain/flags';
import {
  type ActionKind,
  decideCaseContract,
  MODERATION_RETENTION_MS,
} from '@kapsel/domain/moderation';
import { setPackageHidden } from '@kapsel/domain/packages';
import { getFlagCasesRef, getFlagsRef } from '../../flags/flagCollections';
import { runPackageTransaction } from '../../packages/store/packageTransaction';
import { createExpiry } from '../../runtime/collections';
import { defineCallable } from '../../runtime/defineCallable';
import { assertOwnDecision, logAction } from '../actionLog';
import { isOwnCase } from './isOwnCase';
import { setReportHidden } from './setReportHidden';

const ACTION_KINDS: Record<
  FlagTarget['type'],
  Partial<Record<CaseDecision, ActionKind>>
> = {
  package: {
    approve: 'package_approved',
    hide: 'package_hidden',
    restore: 'package_restored',
  },
  pickup: { approve: 'pickup_reviewed' },
  machine_report: {
    approve: 'report_approved',
    hide: 'report_hidden',
    restore: 'report_restored',
  },
};

/** Every moderator reads the log, including one whose flag was unfounded. */
const ANONYMOUS_KINDS: ActionKind[] = ['package_approved', 'report_approved'];

export const decideCaseCallable = defineCallable(
  decideCaseContract,
  { access: 'moderator' },
  async ({ target, revision, decision }, context) => {
    const { firestore, caller, now } = context;
    const kind = ACTION_KINDS[target.type][decision];
    if (!kind) {
      throw new DomainError(
        'invalid_input',
        `Decision ${decision} does not apply to a ${target.type}.`,
      );
    }
    const caseId = getCaseId(target);
    const caseRef = getFlagCasesRef(firestore).doc(caseId);
    const entryId = `${caseId}_${revision}`;
    const expiry = createExpiry(now + MODERATION_RETENTION_MS);

    await runPackageTransaction(context, async packages => {
      const { transaction } = packages;
      const state =
        target.type === 'machine_report'
          ? null
          : await packages.findPackage(target.id);
      const flagCase = (await transaction.get(caseRef)).data();
      if (flagCase?.revision !== revision) {
        return assertOwnDecision(context, transaction, entryId, kind);
      }
      const { docs: flagDocuments } = await transaction.get(
        getFlagsRef(firestore).where('caseId', '==', caseId),
      );
      const flags = flagDocuments.map(document => document.data());
      if (isOwnCase({ flagCase, listing: state?.listing, flags }, caller.id)) {
        throw new DomainError('own_content', `${caseId} is the caller's.`);
      }

      const { content, authorId } = flagCase;
      const hidden = decision === 'hide';
      if (content.type === 'machine_report') {
        await setReportHidden(transaction, firestore, content, hidden);
      } else if (content.type === 'package' && state) {
        packages.savePackage(setPackageHidden(state, hidden, now));
      }
      flagDocuments
        .filter(document => !document.data().resolved)
        .forEach(({ ref }) =>
          transaction.update(ref, { resolved: true, ...expiry }),
        );
      transaction.set(caseRef, {
        ...applyDecision(flagCase, decision, now),
        ...expiry,
      });
      logAction(context, transaction, {
        id: entryId,
        kind,
        targetId: target.id,
        subjectId: ANONYMOUS_KINDS.includes(kind) ? null : authorId,
        label:
          content.type === 'machine_report'
            ? content.machineName
            : content.areaLabel,
      });
    });
    return {};
  },
);
