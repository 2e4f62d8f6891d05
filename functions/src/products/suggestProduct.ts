import { DomainError } from '@kapsel/domain/common';
import {
  hasValidCheckDigit,
  suggestProductContract,
} from '@kapsel/domain/products';
import { readActiveCaller } from '../profile/readActiveCaller';
import { defineCallable } from '../runtime/defineCallable';
import { getProductsRef, getProductSuggestionsRef } from './productCollections';
import { toStoredProduct } from './toStoredProduct';

export const suggestProductCallable = defineCallable(
  suggestProductContract,
  { access: 'member', dailyQuota: 50 },
  async ({ product: input }, context) => {
    const { firestore, caller, now } = context;
    const { barcode } = input;
    if (!hasValidCheckDigit(barcode)) {
      throw new DomainError(
        'invalid_input',
        `Barcode ${barcode} has a wrong check digit.`,
      );
    }
    const productRef = getProductsRef(firestore).doc(barcode);
    const suggestionRef = getProductSuggestionsRef(firestore).doc(barcode);

    return firestore.runTransaction(async transaction => {
      await readActiveCaller(context, transaction);
      const existingProduct = (await transaction.get(productRef)).data();
      if (existingProduct?.verified) {
        throw new DomainError(
          'product_already_verified',
          `Product ${barcode} is already verified.`,
        );
      }
      // A pending suggestion never changes, so a moderator approves what they read.
      if (existingProduct) {
        return { product: existingProduct };
      }
      const product = toStoredProduct(input, 'community', now);
      transaction.create(productRef, product);
      transaction.set(suggestionRef, {
        ...input,
        suggestedBy: caller.id,
        createdAt: now,
      });
      return { product };
    });
  },
);
