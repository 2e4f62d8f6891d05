import { SCAN_REARM_MS } from '@kapsel/domain/products';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildBarcode,
  buildProduct,
} from '../../../test/factories/buildProduct';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getProductCache } from '../../services/products/productCache';
import { ScanCounterModal } from './ScanCounterModal';

jest.mock('../../services/products.service', () => ({
  subscribeToProduct: () => () => undefined,
}));

const glass = buildProduct();
const can = buildProduct({ name: 'Kola', material: 'can', deposit: 0.5 });
const kefir = buildProduct({ name: 'Kefir', material: 'plastic', deposit: 0 });
const unknownBarcode = buildBarcode();

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Offline, with the three products in the device's registry. */
async function renderCounter(options = {}) {
  const onDone = jest.fn();
  const onClose = jest.fn();
  const { device } = renderWithProviders(
    <ScanCounterModal isOpen onDone={onDone} onClose={onClose} />,
    { isOnline: false, ...options },
  );
  await getProductCache(device.storage).applyChanges(
    [glass, can, kefir].map(product => ({ barcode: product.barcode, product })),
  );
  await advanceTime(0);

  async function scanContainers(...barcodes: string[]) {
    for (const barcode of barcodes) {
      device.camera.scan(barcode);
      await advanceTime(SCAN_REARM_MS);
    }
  }
  function submitCounts() {
    pressButton('Add');
    return onDone.mock.lastCall[0];
  }
  return { device, onClose, scanContainers, submitCounts };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts container after container with a running value', async () => {
  const { scanContainers, submitCounts } = await renderCounter();

  await scanContainers(glass.barcode, glass.barcode, can.barcode);

  expect(screen.getByText('2.50 PLN')).toBeOnTheScreen();
  expect(submitCounts()).toEqual({ plastic050: 0, can050: 1, glass100: 2 });
});

test('counts a code that stays in view once', async () => {
  const { device, submitCounts } = await renderCounter();

  device.camera.scan(glass.barcode, 'ean-13', 30);
  await advanceTime(0);

  expect(submitCounts().glass100).toBe(1);
});

test('does not count a product without a deposit', async () => {
  const { scanContainers } = await renderCounter();

  await scanContainers(kefir.barcode);

  expect(screen.getByText('No deposit, not counted: Kefir')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('undoes the last counted container', async () => {
  const { scanContainers, submitCounts } = await renderCounter();
  await scanContainers(glass.barcode, can.barcode, kefir.barcode);

  pressButton('Undo');

  expect(submitCounts()).toEqual({ plastic050: 0, can050: 0, glass100: 1 });
});

test('asks for the class of an unknown code only once', async () => {
  const { scanContainers, submitCounts } = await renderCounter();
  await scanContainers(unknownBarcode);

  pressButton('Count as: Plastic bottles');
  await scanContainers(unknownBarcode);

  expect(submitCounts().plastic050).toBe(2);
});

test('asks again after a wrong class is undone', async () => {
  const { scanContainers, submitCounts } = await renderCounter();
  await scanContainers(unknownBarcode);
  pressButton('Count as: Plastic bottles');
  pressButton('Undo');

  await scanContainers(unknownBarcode);
  pressButton('Count as: Cans');

  expect(submitCounts()).toEqual({ plastic050: 0, can050: 1, glass100: 0 });
});

test('keeps a scan made while an unknown code awaits its class', async () => {
  const { scanContainers, submitCounts } = await renderCounter();
  await scanContainers(unknownBarcode, glass.barcode);

  pressButton('Skip');
  await advanceTime(0);

  expect(submitCounts()).toEqual({ plastic050: 0, can050: 0, glass100: 1 });
});

test('cannot be submitted while an unknown code awaits its class', async () => {
  const { scanContainers } = await renderCounter();

  await scanContainers(can.barcode, unknownBarcode, glass.barcode);

  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('asks before discarding scanned containers', async () => {
  const { scanContainers, onClose } = await renderCounter();
  await scanContainers(glass.barcode);

  pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();
  pressButton('Discard');

  expect(onClose).toHaveBeenCalled();
});

test('counts typed codes without camera permission', async () => {
  const { submitCounts } = await renderCounter({
    permissions: { camera: 'blocked' },
  });

  fireEvent.changeText(screen.getByLabelText('Barcode number'), can.barcode);
  pressButton('Check');
  await advanceTime(0);

  expect(submitCounts().can050).toBe(1);
});
