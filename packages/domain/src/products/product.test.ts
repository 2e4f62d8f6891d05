import {
  getContainerClass,
  getSearchName,
  productInputSchema,
} from './product';
import {
  getEmptyProductForm,
  productFormSchema,
  toProductForm,
} from './productForm';

const WATER = {
  barcode: '5900552012344',
  name: 'Woda',
  material: 'plastic',
  volumeMl: 500,
  deposit: 0.5,
} as const;

function getMessages(fields: object) {
  const { error } = productInputSchema.safeParse({ ...WATER, ...fields });
  return error?.issues.map(issue => issue.message) ?? [];
}

test.each([
  ['plastic', 0.5, 3000],
  ['can', 0.5, 1000],
  ['glass_reusable', 1, 1500],
])('limits %s with a deposit of %d to %d ml', (material, deposit, volumeMl) => {
  expect(getMessages({ material, deposit, volumeMl })).toEqual([]);
  expect(getMessages({ material, deposit, volumeMl: volumeMl + 1 })).toEqual([
    'volume_above_deposit_limit',
  ]);
});

test('accepts a larger container without a deposit', () => {
  expect(getMessages({ volumeMl: 5000, deposit: 0 })).toEqual([]);
});

test.each([
  ['plastic', 1],
  ['glass_reusable', 0.5],
  ['glass_single_use', 1],
  ['other', 0.5],
])('rejects %s with a deposit of %d', (material, deposit) => {
  expect(getMessages({ material, deposit })).toEqual(['invalid_deposit']);
});

test.each([0, -1, 0.5, NaN, 50_001])('rejects a volume of %d ml', volumeMl => {
  expect(getMessages({ volumeMl })).toEqual(['invalid_volume']);
});

test('gives no container class to a product without a deposit', () => {
  expect(getContainerClass({ ...WATER, verified: true })).toBe('plastic050');
  expect(
    getContainerClass({ ...WATER, verified: true, deposit: 0 }),
  ).toBeNull();
});

test('folds case, diacritics and spaces in the search name', () => {
  expect(getSearchName(' Woda  Źródełko')).toBe('woda zrodelko');
});

describe('productFormSchema', () => {
  test('derives the deposit from the material and the mark', () => {
    const form = toProductForm(WATER);

    expect(productFormSchema.parse(form)).toEqual(WATER);
    expect(
      productFormSchema.parse({ ...form, hasDepositMark: false }).deposit,
    ).toBe(0);
  });

  test('reports every empty field at once', () => {
    const { error } = productFormSchema.safeParse(
      getEmptyProductForm(WATER.barcode),
    );

    expect(error?.issues).toMatchObject([
      { path: ['name'], message: 'required' },
      { path: ['material'], message: 'choose_material' },
      { path: ['volumeMl'], message: 'invalid_volume' },
    ]);
  });
});
