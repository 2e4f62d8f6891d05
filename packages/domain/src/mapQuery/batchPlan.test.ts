import {
  BATCH_CELL_COUNT,
  MAX_BATCH_COUNT,
  MAX_BATCH_IDLE_MS,
  planBatches,
} from './batchPlan';

function createCells(count: number) {
  return Array.from({ length: count }, (_, index) => `u3q${100 + index}`);
}

test('opens only the cells that have no listener', () => {
  const openBatch = { cells: ['u3qcn0'], lastRequiredAt: 0 };

  const plan = planBatches([openBatch], new Set(['u3qcn0', 'u3qcn1']), 0);

  expect(plan.cellGroupsToOpen).toEqual([['u3qcn1']]);
});

test('limits the number of cells in a batch', () => {
  const plan = planBatches([], new Set(createCells(BATCH_CELL_COUNT + 1)), 0);

  expect(plan.cellGroupsToOpen.map(cells => cells.length)).toEqual([
    BATCH_CELL_COUNT,
    1,
  ]);
});

test('keeps precisions in separate batches', () => {
  const plan = planBatches([], new Set(['u3qcn0', 'u3qcn', 'u3qcn1']), 0);

  expect(plan.cellGroupsToOpen).toEqual([['u3qcn0', 'u3qcn1'], ['u3qcn']]);
});

test('closes the least recently required batch at the listener limit', () => {
  const batches = createCells(MAX_BATCH_COUNT).map((cell, index) => ({
    cells: [cell],
    lastRequiredAt: 1000 - index,
  }));

  const plan = planBatches(batches, new Set(['u3qcn0']), 1000);

  expect(plan.batchesToClose).toEqual([batches.at(-1)]);
});

test('closes an idle batch unless it is required', () => {
  const idleBatch = { cells: ['u3qcn0'], lastRequiredAt: 0 };
  const requiredBatch = { cells: ['u3qcn1'], lastRequiredAt: 0 };

  const plan = planBatches(
    [idleBatch, requiredBatch],
    new Set(['u3qcn1']),
    MAX_BATCH_IDLE_MS + 1,
  );

  expect(plan.batchesToClose).toEqual([idleBatch]);
});
