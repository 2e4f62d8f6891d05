import { type ContainerClass, DEPOSIT_PLN } from '../containers';

export const MATERIALS = [
  'plastic',
  'can',
  'glass_reusable',
  'glass_single_use',
  'other',
] as const;

export type Material = (typeof MATERIALS)[number];

interface DepositTerms {
  containerClass: ContainerClass;
  maxVolumeMl: number;
}

/** Null for a material that the deposit system excludes. */
export const DEPOSIT_TERMS: Record<Material, DepositTerms | null> = {
  plastic: { containerClass: 'plastic050', maxVolumeMl: 3000 },
  can: { containerClass: 'can050', maxVolumeMl: 1000 },
  glass_reusable: { containerClass: 'glass100', maxVolumeMl: 1500 },
  glass_single_use: null,
  other: null,
};

/** The deposit in PLN on a container of `material` that bears the deposit mark. */
export function getMaterialDeposit(material: Material): number {
  const terms = DEPOSIT_TERMS[material];
  return terms ? DEPOSIT_PLN[terms.containerClass] : 0;
}
