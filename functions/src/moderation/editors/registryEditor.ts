import { DomainError } from '@kapsel/domain/common';
import {
  deleteProductContract,
  saveProductContract,
  searchProductsContract,
} from '@kapsel/domain/moderation';
import { getSearchName, newBarcodeSchema } from '@kapsel/domain/products';
import { getProductsRef } from '../../products/productCollections';
import { removeProduct } from '../../products/removeProduct';
import { saveVerifiedProducts } from '../../products/saveVerifiedProducts';
import { defineCallable } from '../../runtime/defineCallable';
import { logAction } from '../actionLog';
import { findDecidableSuggestion, getProductLabel } from '../queue/suggestions';
import { readPage } from '../readPage';

// Shorter numbers are more likely the start of a name, such as "1664".
const BARCODE_PREFIX_PATTERN = /^\d{5,}$/;
const LAST_CODE_POINT = '\u{10FFFF}';

function parseSearchText(text: string) {
  const digits = text.replace(/[\s-]/g, '');
  if (BARCODE_PREFIX_PATTERN.test(digits)) {
    const registryKey = newBarcodeSchema.safeParse(digits).data;
    return { field: 'barcode', prefix: registryKey ?? digits } as const;
  }
  return { field: 'searchName', prefix: getSearchName(text) } as const;
}

export const searchProductsCallable = defineCallable(
  searchProductsContract,
  { access: 'moderator' },
  ({ text, cursor }, { firestore }) => {
    const { field, prefix } = parseSearchText(text);
    const query = getProductsRef(firestore)
      .where(field, '>=', prefix)
      .where(field, '<', prefix + LAST_CODE_POINT);
    return readPage(query, field, 'asc', cursor);
  },
);

export const saveProductCallable = defineCallable(
  saveProductContract,
  { access: 'moderator' },
  async ({ product, isNew }, context) => {
    const { firestore } = context;
    const { barcode } = product;
    await firestore.runTransaction(async transaction => {
      const suggestion = await findDecidableSuggestion(
        context,
        transaction,
        barcode,
      );
      const [outcome] = await saveVerifiedProducts(transaction, context, [
        product,
      ]);
      // Throwing discards the writes above.
      if (!isNew && outcome === 'created') {
        throw new DomainError('not_found', `Product ${barcode} was removed.`);
      }
      if (isNew && outcome === 'updated' && !suggestion) {
        throw new DomainError(
          'product_already_verified',
          `Product ${barcode} exists with other values.`,
        );
      }
      if (outcome === 'unchanged') {
        return;
      }
      const editKind = isNew ? 'product_added' : 'product_edited';
      logAction(context, transaction, {
        kind: suggestion ? 'suggestion_approved' : editKind,
        targetId: barcode,
        subjectId: suggestion?.suggestedBy ?? null,
        label: getProductLabel(product),
      });
    });
    return {};
  },
);

export const deleteProductCallable = defineCallable(
  deleteProductContract,
  { access: 'moderator' },
  async ({ barcode }, context) => {
    await context.firestore.runTransaction(async transaction => {
      const suggestion = await findDecidableSuggestion(
        context,
        transaction,
        barcode,
      );
      const product = await removeProduct(transaction, context, barcode);
      if (product) {
        logAction(context, transaction, {
          kind: suggestion ? 'suggestion_rejected' : 'product_removed',
          targetId: barcode,
          subjectId: suggestion?.suggestedBy ?? null,
          label: getProductLabel(product),
        });
      }
    });
    return {};
  },
);
