import type { Fields } from '../shared/sourceRow';

/** `unclassified`: no OpenStreetMap tag says what the feature is. */
export type FeatureClass =
  'machine' | 'supermarket' | 'smallShop' | 'other' | 'unclassified';

const CLOSED_KEYS = [
  'disusedshop',
  'disusedamenity',
  'abandonedshop',
  'abandonedamenity',
  'wasshop',
  'wasamenity',
];
const FEATURE_KEYS = [
  'amenity',
  'shop',
  'vending',
  'recyclingtype',
  'craft',
  'highway',
  'leisure',
  'office',
  'tourism',
  ...CLOSED_KEYS,
];
const SMALL_SHOP_VALUES = [
  'convenience',
  'beverages',
  'alcohol',
  'general',
  'kiosk',
];

export function classifyFeature(fields: Fields): FeatureClass {
  const hasTag = (key: string, value: string) =>
    (fields.get(key) ?? '').toLowerCase().split(/ ?; ?/).includes(value);
  const hasAnyKey = (keys: string[]) => keys.some(key => fields.get(key));

  const isClosed =
    hasTag('disused', 'yes') ||
    (hasAnyKey(CLOSED_KEYS) && !hasAnyKey(['amenity', 'shop']));
  if (isClosed) {
    return 'other';
  }
  if (
    hasTag('vending', 'bottle_return') ||
    hasTag('recyclingtype', 'reverse_vending_machine')
  ) {
    return 'machine';
  }
  if (hasTag('shop', 'supermarket')) {
    return 'supermarket';
  }
  if (SMALL_SHOP_VALUES.some(value => hasTag('shop', value))) {
    return 'smallShop';
  }
  return hasAnyKey(FEATURE_KEYS) ? 'other' : 'unclassified';
}
