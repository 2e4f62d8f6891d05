import {
  getMaterialDeposit,
  type Material,
  MATERIALS,
} from '@kapsel/domain/products';
import {
  findBySpelling,
  parseDecimal,
  RowError,
  toKey,
} from '../shared/sourceRow';

const MATERIAL_SPELLINGS: Record<Material, string[]> = {
  plastic: [
    'plastic',
    'pet',
    'plastik',
    'butelkapet',
    'butelkaplastikowa',
    'tworzywosztuczne',
  ],
  can: ['can', 'metal', 'aluminium', 'aluminum', 'puszka'],
  glass_reusable: [
    'glassreusable',
    'reusableglass',
    'szklozwrotne',
    'szklowielorazowe',
    'szklowielokrotnegouzytku',
  ],
  glass_single_use: [
    'glasssingleuse',
    'singleuseglass',
    'szklobezzwrotne',
    'szklojednorazowe',
  ],
  other: ['other', 'inny', 'inne', 'carton', 'karton'],
};
const GLASS_SPELLINGS = ['glass', 'szklo'];
const DEPOSIT_MARK_SPELLINGS = {
  yes: ['yes', 'true', 'tak', 'prawda'],
  no: ['no', 'false', 'nie', 'falsz', 'brak'],
};
const MILLILITERS_PER_UNIT: Record<string, number> = { ml: 1, cl: 10, l: 1000 };
/** A smaller number in the millilitre column is most likely litres. */
const MIN_VOLUME_ML = 20;

/** A number of złoty, or true for "yes", which stands for the material's deposit. */
export type DepositValue = number | true;

export function parseDeposit(text: string): DepositValue {
  const mark = findBySpelling(DEPOSIT_MARK_SPELLINGS, text);
  if (mark) {
    return mark === 'yes' ? true : 0;
  }
  const amount = /gr\.?$/i.test(text)
    ? parseDecimal(text.replace(/ ?gr\.?$/i, '')) / 100
    : parseDecimal(text.replace(/ ?(zł|zl|pln)\.? ?/i, ''));
  if (Number.isNaN(amount)) {
    throw new RowError(
      `deposit "${text}" is not an amount in PLN, such as 0.50.`,
    );
  }
  return amount;
}

export function getDepositAmount(
  deposit: DepositValue,
  material: Material,
): number {
  if (deposit !== true) {
    return deposit;
  }
  const amount = getMaterialDeposit(material);
  if (amount === 0) {
    throw new RowError(`deposit must be 0 for ${material}.`);
  }
  return amount;
}

export function parseMaterial(text: string, deposit: DepositValue): Material {
  if (GLASS_SPELLINGS.includes(toKey(text))) {
    // Of the two kinds of glass, only the reusable one can have a deposit.
    if (deposit !== 0) {
      return 'glass_reusable';
    }
    throw new RowError(
      `material "${text}" is ambiguous. Write glass_reusable or glass_single_use.`,
    );
  }
  const material = findBySpelling(MATERIAL_SPELLINGS, text);
  if (!material) {
    throw new RowError(
      `material "${text}" is not one of ${MATERIALS.join(', ')}.`,
    );
  }
  return material;
}

export function parseVolumeMl(text: string): number {
  const [, number = '', unit = 'ml'] =
    /^([\d.,]+)(ml|cl|l)?$/.exec(text.toLowerCase().replaceAll(' ', '')) ?? [];
  // "1,500" is 1,500 ml whether it is grouped thousands or decimal litres.
  const isGrouped = unit === 'ml' && /^\d{1,2}[.,]\d{3}$/.test(number);
  const amount = parseDecimal(isGrouped ? number.replace(/[.,]/, '') : number);
  const volumeMl = Math.round(amount * MILLILITERS_PER_UNIT[unit]!);
  if (!(volumeMl >= MIN_VOLUME_ML)) {
    throw new RowError(
      `volumeMl "${text}" is not a volume of at least ${MIN_VOLUME_ML} ml. Write 500 or "0.5 l".`,
    );
  }
  return volumeMl;
}
