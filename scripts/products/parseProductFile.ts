import {
  DEPOSIT_TERMS,
  getMaterialDeposit,
  MAX_VOLUME_ML,
  PRODUCT_NAME_MAX_LENGTH,
  type ProductInput,
  productInputSchema,
} from '@kapsel/domain/products';
import { readTable } from '../shared/readTable';
import type { ParsedFile } from '../shared/runImport';
import {
  type Fields,
  getRequiredField,
  parseRows,
  RowError,
} from '../shared/sourceRow';
import { parseBarcode } from './parseBarcode';
import {
  getDepositAmount,
  parseDeposit,
  parseMaterial,
  parseVolumeMl,
} from './parseProductValues';
import { removeDuplicateRows } from './removeDuplicateRows';

const COLUMNS = {
  barcode: ['barcode', 'ean', 'ean13', 'gtin', 'kodkreskowy', 'kodean'],
  name: ['name', 'productname', 'nazwa', 'nazwaproduktu', 'produkt'],
  material: ['material', 'opakowanie'],
  volumeMl: [
    'volumeml',
    'volume',
    'pojemnoscml',
    'pojemnosc',
    'objetoscml',
    'objetosc',
  ],
  deposit: [
    'deposit',
    'depositpln',
    'depositstatus',
    'kaucja',
    'kaucjazl',
    'kaucjapln',
  ],
};

export interface ProductFileOptions {
  allowsInvalidCheckDigit: boolean;
}

/** `issue` is a message of `productInputSchema`. */
function describeIssue(issue: string, product: ProductInput): string {
  const { material, volumeMl, deposit } = product;
  switch (issue) {
    case 'invalid_volume':
      return `volumeMl ${volumeMl} is above ${MAX_VOLUME_ML}.`;
    case 'volume_above_deposit_limit':
      return `volumeMl ${volumeMl} is above the ${DEPOSIT_TERMS[material]?.maxVolumeMl} ml limit for a deposit on ${material}.`;
    case 'invalid_deposit': {
      const amounts = new Set([0, getMaterialDeposit(material)]);
      return `deposit must be ${[...amounts].join(' or ')} for ${material}, not ${deposit}.`;
    }
    default:
      return `name must have 2 to ${PRODUCT_NAME_MAX_LENGTH} printable characters.`;
  }
}

function parseProduct(
  fields: Fields,
  options: ProductFileOptions,
): ProductInput {
  const getText = (column: keyof typeof COLUMNS) =>
    getRequiredField(fields, COLUMNS[column], column);
  const barcode = parseBarcode(
    getText('barcode'),
    options.allowsInvalidCheckDigit,
  );
  const deposit = parseDeposit(getText('deposit'));
  const material = parseMaterial(getText('material'), deposit);
  const product = {
    barcode,
    name: getText('name'),
    material,
    volumeMl: parseVolumeMl(getText('volumeMl')),
    deposit: getDepositAmount(deposit, material),
  };
  const result = productInputSchema.safeParse(product);
  if (!result.success) {
    const causes = result.error.issues.map(({ message }) =>
      describeIssue(message, product),
    );
    throw new RowError(causes.join(' '));
  }
  return result.data;
}

export function parseProductFile(
  text: string,
  options: ProductFileOptions,
): ParsedFile<ProductInput> {
  const { parsedRows, rejections } = parseRows(
    readTable(text, COLUMNS),
    fields => parseProduct(fields, options),
  );
  const distinct = removeDuplicateRows(parsedRows);
  return {
    items: distinct.products,
    rejections: [...rejections, ...distinct.rejections],
    skippedCounts: { 'repeats an earlier row': distinct.repeatCount },
  };
}
