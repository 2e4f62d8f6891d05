import type { Firestore } from 'firebase-admin/firestore';
import {
  getMachineAuthorsRef,
  getMachineVotesRef,
} from '../machines/machineCollections';
import { getProductSuggestionsRef } from '../products/productCollections';
import { getReturnLogsRef } from '../returns/returnLogsRef';

/** The user's documents in the collections that both export and deletion query directly. */
export function getContributionQueries(firestore: Firestore, userId: string) {
  return {
    returnLogs: getReturnLogsRef(firestore).where('userId', '==', userId),
    machineVotes: getMachineVotesRef(firestore).where('userId', '==', userId),
    machineAuthors: getMachineAuthorsRef(firestore).where(
      'addedBy',
      '==',
      userId,
    ),
    productSuggestions: getProductSuggestionsRef(firestore).where(
      'suggestedBy',
      '==',
      userId,
    ),
  };
}
