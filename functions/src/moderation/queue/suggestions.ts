import { DomainError } from '@kapsel/domain/common';
import {
  approveSuggestionContract,
  listSuggestionsContract,
  rejectSuggestionContract,
} from '@kapsel/domain/moderation';
import type { ProductInput, ProductSuggestion } from '@kapsel/domain/products';
import type { Transaction } from 'firebase-admin/firestore';
import { getProductSuggestionsRef } from '../../products/productCollections';
import { removeProduct } from '../../products/removeProduct';
import { saveVerifiedProducts } from '../../products/saveVerifiedProducts';
import { defineCallable } from '../../runtime/defineCallable';
import {
  assertOwnDecision,
  logAction,
  type ModeratorContext,
} from '../actionLog';
import { loadAccounts } from '../loadAccounts';
import { readPage } from '../readPage';

export function getProductLabel({ name, barcode }: ProductInput): string {
  return `${name} (${barcode})`;
}

/** The pending suggestion of `barcode`, if any. Rejects when it is the caller's own. */
export async function findDecidableSuggestion(
  { firestore, caller }: ModeratorContext,
  transaction: Transaction,
  barcode: string,
): Promise<ProductSuggestion | undefined> {
  const suggestionRef = getProductSuggestionsRef(firestore).doc(barcode);
  const suggestion = (await transaction.get(suggestionRef)).data();
  if (suggestion?.suggestedBy === caller.id) {
    throw new DomainError('own_content', `The caller suggested ${barcode}.`);
  }
  return suggestion;
}

/** A null `approvedProduct` rejects the suggestion. */
async function decideSuggestion(
  context: ModeratorContext,
  barcode: string,
  suggestedAt: number,
  approvedProduct: ProductInput | null,
) {
  const kind = approvedProduct ? 'suggestion_approved' : 'suggestion_rejected';
  const entryId = `suggestion_${barcode}_${suggestedAt}`;
  await context.firestore.runTransaction(async transaction => {
    const suggestion = await findDecidableSuggestion(
      context,
      transaction,
      barcode,
    );
    if (suggestion?.createdAt !== suggestedAt) {
      return assertOwnDecision(context, transaction, entryId, kind);
    }
    if (approvedProduct) {
      await saveVerifiedProducts(transaction, context, [approvedProduct]);
    } else {
      await removeProduct(transaction, context, barcode);
    }
    logAction(context, transaction, {
      id: entryId,
      kind,
      targetId: barcode,
      subjectId: suggestion.suggestedBy,
      label: getProductLabel(approvedProduct ?? suggestion),
    });
  });
  return {};
}

export const approveSuggestionCallable = defineCallable(
  approveSuggestionContract,
  { access: 'moderator' },
  ({ product, suggestedAt }, context) =>
    decideSuggestion(context, product.barcode, suggestedAt, product),
);

export const rejectSuggestionCallable = defineCallable(
  rejectSuggestionContract,
  { access: 'moderator' },
  ({ barcode, suggestedAt }, context) =>
    decideSuggestion(context, barcode, suggestedAt, null),
);

export const listSuggestionsCallable = defineCallable(
  listSuggestionsContract,
  { access: 'moderator' },
  async ({ cursor }, { firestore }) => {
    const suggestionsRef = getProductSuggestionsRef(firestore);
    const page = await readPage(suggestionsRef, 'createdAt', 'asc', cursor);
    const getAccount = await loadAccounts(
      firestore,
      page.items.map(suggestion => suggestion.suggestedBy),
    );
    return {
      ...page,
      items: page.items.map(({ suggestedBy, createdAt, ...product }) => ({
        product,
        author: getAccount(suggestedBy),
        createdAt,
      })),
    };
  },
);
