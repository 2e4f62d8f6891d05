import { getOutcome } from '../functions/packages/getOutcome';
import { type GetReplacements, listMutations } from './support/mutateRequest';
import { CALLABLE_NAMES, setUpFixture } from './support/setUpFixture';
import { countWriteSteps } from './support/writeSteps';

const fixture = setUpFixture();

const OVERSIZED_TEXT = 'a'.repeat(10_000_000);
const OVERSIZED_LIST = new Array(100_000).fill(0);
const RESERVED_IDS = ['', '.', '..', '__name__', '__proto__', 'a/b', 'a/b/c'];
const UNICODE_TEXTS = [
  '👨‍👩‍👧‍👦🍾🍾',
  `Z${'\u0336\u0301'.repeat(8)}`,
  '\u202Eﷺ\u200B中文İß',
];

// An omitted photo keeps the stored one, and a cursor sorts by a text or a number.
const isOptional = key => key === 'photoBase64';
const isNumberOrText = key => key === 'sortValue';
const isId = key => /^id$|Id$/.test(key);
const isText = value => typeof value === 'string';
const isNumber = value => typeof value === 'number';

const INVALID_VALUES: Record<string, GetReplacements> = {
  missing: (_value, key) => (isOptional(key) ? [] : [undefined]),
  'wrongly typed': (value, key) =>
    ['7', 7, true, {}]
      .filter(other => value !== null && typeof other !== typeof value)
      .filter(other => !(isNumberOrText(key) && isText(other))),
  'non-finite': () => [NaN, Infinity, -Infinity],
  oversized: (value, key) => [
    OVERSIZED_TEXT,
    OVERSIZED_LIST,
    ...(isNumber(value) && !isNumberOrText(key) ? [1e300, -1e300] : []),
  ],
  unstorable: value => (isText(value) ? [`${value}\uD83D`, `${value}\0`] : []),
  'reserved id': (value, key) =>
    isText(value) && isId(key) ? RESERVED_IDS : [],
};

/** Values that a schema may accept, so that they reach the handler. */
const getUnusualValues: GetReplacements = value => {
  if (isText(value)) {
    return [...UNICODE_TEXTS, 'constructor'];
  }
  return isNumber(value) ? [-0, 0.5, Number.MAX_SAFE_INTEGER] : [];
};

test('every callable has an example', () => {
  expect(fixture.getExampleNames()).toEqual(CALLABLE_NAMES);
});

describe.each(CALLABLE_NAMES)('%s', name => {
  beforeEach(fixture.restoreFixture);

  test('refuses each invalid field without a write', async () => {
    const mutations = Object.values(INVALID_VALUES).flatMap(getReplacements =>
      listMutations(fixture.getRequest(name), getReplacements),
    );
    const unrefusedLabels = [];

    const stepCount = await countWriteSteps(fixture.server, async () => {
      for (const { label, request } of mutations) {
        const outcome = await getOutcome(fixture.callWith(name, request));
        if (outcome !== 'invalid_input') {
          unrefusedLabels.push(`${label}: ${outcome}`);
        }
      }
    });

    expect(unrefusedLabels).toEqual([]);
    expect(stepCount).toBe(0);
  });

  test('accepts an unusual value or refuses it with an error code', async () => {
    const untypedFailures = [];

    for (const { label, request } of listMutations(
      fixture.getRequest(name),
      getUnusualValues,
    )) {
      const outcome = await getOutcome(fixture.callWith(name, request)).catch(
        error => untypedFailures.push(`${label}: ${error}`),
      );
      if (outcome === 'ok') {
        await fixture.restoreFixture();
      }
    }

    expect(untypedFailures).toEqual([]);
  });

  test('stores no prototype-like or undeclared key', async () => {
    const undeclaredFields =
      '"__proto__":{"injected":1},"constructor":{"prototype":{"injected":1}},"injected":1';
    const requestText = JSON.stringify(fixture.getRequest(name)).replaceAll(
      '{"',
      `{${undeclaredFields},"`,
    );

    await fixture.callWith(name, JSON.parse(requestText));

    expect(JSON.stringify(await fixture.readChanges())).not.toContain(
      'injected',
    );
    expect({}).not.toHaveProperty('injected');
  });
});
