import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildBarcode,
  buildProduct,
} from '../../../test/factories/buildProduct';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { useIsForeground } from '../../libs/hooks/useIsForeground';
import { subscribeToProduct } from '../../services/products.service';
import { ScannerScreen } from './ScannerScreen';

jest.mock('../../libs/hooks/useIsForeground');
jest.mock('../../services/products.service', () => ({
  subscribeToProduct: jest.fn(),
}));

async function renderScanner({ products = [], ...options } = {}) {
  jest.mocked(subscribeToProduct).mockImplementation((_, barcode, observer) => {
    observer.onData(
      products.find(product => product.barcode === barcode) ?? null,
    );
    return () => undefined;
  });
  const view = renderWithProviders(<ScannerScreen />, options);
  await flushPromises();
  return view;
}

function flushPromises() {
  return act(async () => undefined);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

async function scanBarcode(device, barcode: string) {
  device.camera.scan(barcode);
  await flushPromises();
}

async function typeBarcode(text: string) {
  await pressButton('Type the code');
  fireEvent.changeText(screen.getByLabelText('Barcode number'), text);
  await pressButton('Check');
}

beforeEach(() => jest.mocked(useIsForeground).mockReturnValue(true));

describe('camera', () => {
  test('starts once the user allows it', async () => {
    const { device } = await renderScanner({
      permissions: { camera: 'requestable' },
    });
    expect(device.permissions.request).not.toHaveBeenCalled();
    device.permissions.setPromptAnswer('camera', 'granted');

    await pressButton('Allow camera');

    expect(device.camera.isActive()).toBe(true);
  });

  test('explains a refusal and offers manual entry', async () => {
    const { device } = await renderScanner({
      permissions: { camera: 'requestable' },
    });
    device.permissions.setPromptAnswer('camera', 'requestable');

    await pressButton('Allow camera');

    expect(screen.getByText('No camera access')).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode number')).toBeOnTheScreen();
  });

  test('opens Settings when it is blocked', async () => {
    const { device } = await renderScanner({
      permissions: { camera: 'blocked' },
    });

    await pressButton('Open Settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test('is replaced by manual entry on a phone without one', async () => {
    await renderScanner({ permissions: { camera: 'unavailable' } });

    expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode number')).toBeOnTheScreen();
  });

  test('restarts after a failure', async () => {
    const { device } = await renderScanner();
    device.camera.fail();

    await pressButton('Try again');

    expect(device.camera.isActive()).toBe(true);
  });

  test('stops in the background', async () => {
    const { device, rerender } = await renderScanner();
    jest.mocked(useIsForeground).mockReturnValue(false);

    rerender(<ScannerScreen />);

    expect(device.camera.isActive()).toBe(false);
  });

  test('turns the torch on', async () => {
    const { device } = await renderScanner();

    await pressButton('Torch');

    expect(device.camera.isTorchOn()).toBe(true);
  });

  test('triggers one haptic for a scan', async () => {
    const { device } = await renderScanner();

    await scanBarcode(device, buildBarcode());

    expect(device.haptics.trigger).toHaveBeenCalledTimes(1);
  });
});

describe('result', () => {
  test('says that a product is outside the system', async () => {
    const product = buildProduct({ material: 'glass_single_use', deposit: 0 });
    const { device } = await renderScanner({ products: [product] });

    await scanBarcode(device, product.barcode);

    expect(screen.getByText('Not in the deposit system')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'To package' })).toBeNull();
  });

  test('says why it cannot start a package offline', async () => {
    const product = buildProduct();
    const { device } = await renderScanner({
      products: [product],
      isOnline: false,
    });
    await scanBarcode(device, product.barcode);

    await pressButton('To package');

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test.each(['0050000463916', '050000463916'])(
    'finds a UPC-A read as %s',
    async barcode => {
      const product = buildProduct({ barcode: '0050000463916' });
      const { device } = await renderScanner({ products: [product] });

      await scanBarcode(device, barcode);

      expect(screen.getByText(product.name)).toBeOnTheScreen();
    },
  );

  test('finds a stored code whose check digit is wrong', async () => {
    const product = buildProduct({ barcode: '5900552012345' });
    await renderScanner({ products: [product] });

    await typeBarcode(product.barcode);

    expect(screen.getByText(product.name)).toBeOnTheScreen();
  });

  test('offers to correct an unknown code whose check digit is wrong', async () => {
    await renderScanner();

    await typeBarcode('3564700010546');
    expect(screen.getByText(/The last digit doesn't match/)).toBeOnTheScreen();
    await pressButton('Correct the code');

    expect(screen.getByDisplayValue('3564700010546')).toBeOnTheScreen();
  });

  test('is not requested for too few digits', async () => {
    await renderScanner();

    await typeBarcode('590');

    expect(screen.getByText(/Enter the 8 to 14 digits/)).toBeOnTheScreen();
  });
});

describe('recent scans', () => {
  const product = buildProduct();

  async function renderWithRecentScan() {
    const view = await renderScanner({ products: [product] });
    await scanBarcode(view.device, product.barcode);
    await pressButton('Scan next');
    return view;
  }

  test('outlast a restart and open their result', async () => {
    const { device, profile, unmount } = await renderWithRecentScan();
    unmount();
    await renderScanner({ products: [product], device, profile });

    await pressButton(new RegExp(product.name));

    expect(screen.getByText('In deposit system – 1.00 PLN')).toBeOnTheScreen();
  });

  test('list a barcode once', async () => {
    await renderWithRecentScan();

    await typeBarcode(product.barcode);
    await pressButton('Scan next');

    expect(screen.getAllByText(product.name)).toHaveLength(1);
  });

  test('can be cleared', async () => {
    await renderWithRecentScan();

    await pressButton('Clear');

    expect(screen.queryByText(product.name)).toBeNull();
  });
});
