import { flagFormSchema } from './flag';
import {
  addFlagToCase,
  applyDecision,
  getAvailableDecisions,
} from './flagCase';

function buildCase(type, flagCount) {
  const flag = {
    content: { type, id: 'target' },
    authorId: 'ola',
    reason: 'other',
  };
  return Array.from({ length: flagCount }).reduce(
    (flagCase, _, index) => addFlagToCase(flagCase, flag, 1000 + index),
    undefined,
  );
}

test.each([
  ['package', 2, null],
  ['package', 3, 1002],
  ['package', 4, 1002],
  ['machine_report', 3, null],
])('a %s with %i flags has hiddenAt %s', (type, flagCount, hiddenAt) => {
  expect(buildCase(type, flagCount).hiddenAt).toBe(hiddenAt);
});

test('a later flag keeps the position of the case in the queue', () => {
  expect(buildCase('package', 2).queuedAt).toBe(1000);
});

test.each([
  ['queued', buildCase('package', 1), ['approve', 'hide']],
  ['queued and hidden', buildCase('package', 3), ['restore', 'hide']],
  ['hidden', applyDecision(buildCase('package', 1), 'hide', 0), ['restore']],
  ['approved', applyDecision(buildCase('package', 1), 'approve', 0), ['hide']],
  ['pickup', buildCase('pickup', 1), ['approve']],
])('the decisions of a %s case', (_state, flagCase, decisions) => {
  expect(getAvailableDecisions(flagCase)).toEqual(decisions);
});

test('the reason "other" requires a comment', () => {
  const { error } = flagFormSchema.safeParse({ reason: 'other', comment: ' ' });

  expect(error.issues).toMatchObject([
    { path: ['comment'], message: 'required' },
  ]);
});
