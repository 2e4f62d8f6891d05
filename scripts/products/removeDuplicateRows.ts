import { isDeepStrictEqual } from 'node:util';
import type { ProductInput } from '@kapsel/domain/products';
import { groupBy } from '../shared/groupBy';
import type { ParsedRow, Rejection } from '../shared/sourceRow';

/**
 * Keeps one of the equal rows of a barcode. Rows that share a barcode and
 * differ are all rejected, since the file does not say which is right.
 */
export function removeDuplicateRows(rows: readonly ParsedRow<ProductInput>[]) {
  const products: ProductInput[] = [];
  const rejections: Rejection[] = [];
  for (const [barcode, group] of groupBy(rows, row => row.value.barcode)) {
    const first = group[0]!;
    const different = group.find(
      row => !isDeepStrictEqual(row.value, first.value),
    );
    if (different) {
      const cause = `barcode ${barcode} has different values in ${first.location} and ${different.location}. Keep one of them.`;
      group.forEach(({ location }) => rejections.push({ location, cause }));
    } else {
      products.push(first.value);
    }
  }
  const repeatCount = rows.length - products.length - rejections.length;
  return { products, rejections, repeatCount };
}
