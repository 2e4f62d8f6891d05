import { DomainError } from '@kapsel/domain/common';
import type { FlagForm } from '@kapsel/domain/flags';
import {
  disputePickup,
  getCollectorId,
  type PackageState,
  setPackageHidden,
} from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../runtime/defineCallable';
import { addFlag } from './addFlag';

interface FlagResult {
  /** Must be saved in the same transaction. */
  state: PackageState;
  isCreated: boolean;
}

function getFlagSubject(type: 'package' | 'pickup', state: PackageState) {
  const { id, areaLabel, counts, estValue, createdAt, giverId } = state.listing;
  return {
    content: { type, id, areaLabel, counts, estValue, createdAt },
    note: state.details?.note ?? null,
    noteAuthorId: giverId,
  };
}

/** Adds the caller's flag, once, and hides the package at the threshold. */
export async function flagPackage(
  context: CallContext,
  transaction: Transaction,
  state: PackageState,
  form: FlagForm,
): Promise<FlagResult> {
  const { giverId } = state.listing;
  if (giverId === context.caller.id) {
    throw new DomainError('own_content', 'The caller is the giver.');
  }
  const flagCase = await addFlag(context, transaction, {
    ...form,
    ...getFlagSubject('package', state),
    authorId: giverId,
  });
  const isHidden = flagCase !== null && flagCase.hiddenAt !== null;
  return {
    state: isHidden ? setPackageHidden(state, true, context.now) : state,
    isCreated: flagCase !== null,
  };
}

/** The giver's flag on a pickup that only the collector has stated. */
export async function flagPickup(
  context: CallContext,
  transaction: Transaction,
  state: PackageState,
  form: FlagForm,
): Promise<FlagResult> {
  const disputedState = disputePickup(state, context.caller.id, context.now);
  const flagCase = await addFlag(context, transaction, {
    ...form,
    ...getFlagSubject('pickup', state),
    authorId: getCollectorId(state),
  });
  return { state: disputedState, isCreated: flagCase !== null };
}
