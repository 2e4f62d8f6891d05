import { DomainError } from '@kapsel/domain/common';
import {
  hasValidCheckDigit,
  suggestProductContract,
} from '@kapsel/domain/products';
import { assertActiveProfile } from '../runtime/authorizeCaller';
import { getProfileRef } from '../runtime/collections';
import { defineCallable } from '../runtime/defineCallable';
import { getProductsRef, getProductSuggestionsRef } from './productCollections';
import { toStoredProduct } from './toStoredProduct';

export const suggestProductCallable = defineCallable(
  suggestProductContract,
  { access: 'member', dailyQuota: 50 },
  async ({ product: input }, { firestore, caller, now }) => {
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
      const profileRef = getProfileRef(firestore, caller.id);
      assertActiveProfile((await transaction.get(profileRef)).data());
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
      const product = toStoredProduct(input, {
        verified: false,
        updatedAt: now,
      });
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
