import { act, render } from '@testing-library/react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { BarcodeCamera } from './BarcodeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

async function renderCamera(device) {
  getDefaultCameraDevice.mockResolvedValue(device);
  const callbacks = { onBarcodesRead: jest.fn(), onUnavailable: jest.fn() };
  render(<BarcodeCamera isActive isTorchOn {...callbacks} />);
  await act(async () => undefined);
  return callbacks;
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

test('reports a phone without a back camera', async () => {
  const { onUnavailable } = await renderCamera(undefined);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('reports a camera that fails to start', async () => {
  const { onUnavailable } = await renderCamera({ hasTorch: true });

  getCameraProps().onError(new Error('Camera is in use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('keeps scanning after an error in a started camera', async () => {
  const { onUnavailable } = await renderCamera({ hasTorch: true });

  act(() => getCameraProps().onStarted());
  getCameraProps().onError(new Error('Torch request cancelled'));

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports only decoded retail barcodes', async () => {
  const { onBarcodesRead } = await renderCamera({ hasTorch: true });
  const [{ onBarcodeScanned }] = getCameraProps().outputs;

  onBarcodeScanned([]);
  onBarcodeScanned([
    { format: 'ean-13', rawValue: '5900552012345' },
    { format: 'ean-8', rawValue: undefined },
    { format: 'unknown', rawValue: '1' },
  ]);

  expect(onBarcodesRead.mock.calls).toEqual([
    [[{ format: 'ean-13', value: '5900552012345' }]],
  ]);
});

test('sets the torch only once the camera runs', async () => {
  await renderCamera({ hasTorch: true });
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

test('does not set the torch on a camera without one', async () => {
  await renderCamera({ hasTorch: false });

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBeUndefined();
});
