import { BARCODES } from '../data/scenarioIds';
import type { Action, Scenario } from '../scenario.types';
import {
  captureScreen,
  closeSheet,
  failCallable,
  fillField,
  goBack,
  goOffline,
  pressControl,
  scanBarcode,
  selectTab,
  stallFirestore,
  updateSettings,
  waitForText,
} from '../steps';

const openScanner = selectTab('navigation.tabs.Scanner.title');
const scanNext = pressControl('scanner.result.scanNext');

/** Reverts the grant with which the preview answers a permission prompt. */
const denyCameraPrompts: Action = ({ page }) =>
  page.evaluate(() => {
    window.phone?.subscribe(({ settings }) => {
      if (settings.camera === 'granted') {
        window.phone?.updateSettings({ camera: 'requestable' });
      }
    });
  });

export const SCANNER_SCENARIOS: Record<string, Scenario> = {
  scanning: {
    account: 'newcomer',
    steps: [
      openScanner,
      captureScreen('scanner'),
      scanBarcode(BARCODES.deposit),
      captureScreen('scanResult'),
      pressControl('scanner.result.addToPackage'),
      pressControl('scanner.counter.open'),
      captureScreen('scanCounter', 'empty'),
      scanBarcode(BARCODES.deposit),
      waitForText('scanner.counter.counted'),
      captureScreen('scanCounter'),
      scanBarcode(BARCODES.unknown),
      waitForText('scanner.result.unknown'),
      captureScreen('scanCounter', 'unknown'),
      closeSheet,
      pressControl('common.actions.discard'),
      closeSheet,
      pressControl('common.actions.discard'),
      scanBarcode(BARCODES.unknown),
      captureScreen('scanResult', 'empty'),
      pressControl('scanner.result.suggest'),
      captureScreen('suggestProduct'),
      pressControl('scanner.suggest.submit'),
      captureScreen('suggestProduct', 'invalid'),
      fillField('scanner.form.name', 'Lemoniada Pigwa'),
      fillField('scanner.form.volume', '330'),
      pressControl('scanner.materials.can', 'radio'),
      failCallable('suggestProduct'),
      pressControl('scanner.suggest.submit'),
      captureScreen('suggestProduct', 'error'),
      goBack,
      pressControl('common.actions.discard'),
      pressControl('scanner.manual.open'),
      captureScreen('barcodeEntry'),
      pressControl('scanner.manual.submit'),
      captureScreen('barcodeEntry', 'invalid'),
      fillField('scanner.manual.label', '5901234123450'),
      pressControl('scanner.manual.submit'),
      captureScreen('scanResult', 'error'),
      scanBarcode(BARCODES.noDeposit),
      captureScreen('scanResult', 'noDeposit'),
      scanBarcode(BARCODES.community),
      captureScreen('scanResult', 'community'),
      scanBarcode(BARCODES.longText),
      captureScreen('scanResult', 'longText'),
      scanNext,
      captureScreen('scanner', 'recent'),
      stallFirestore,
      scanBarcode('2000000000008'),
      captureScreen('scanResult', 'loading'),
      goOffline,
      captureScreen('scanResult', 'offline'),
      scanNext,
      captureScreen('scanner', 'offline'),
    ],
  },
  scanningWithBlockedCamera: {
    account: 'newcomer',
    settings: { camera: 'blocked' },
    steps: [
      openScanner,
      waitForText('scanner.camera.blocked.title'),
      captureScreen('scanner', 'permissionDenied'),
      fillField('scanner.manual.label', BARCODES.deposit),
      pressControl('scanner.manual.submit'),
      captureScreen('scanResult', 'permissionDenied'),
      pressControl('scanner.result.addToPackage'),
      pressControl('scanner.counter.open'),
      captureScreen('scanCounter', 'permissionDenied'),
    ],
  },
  scanningBeforePermission: {
    account: 'newcomer',
    settings: { camera: 'requestable' },
    steps: [
      openScanner,
      waitForText('scanner.camera.notAsked.title'),
      captureScreen('scanner', 'permissionRequest'),
      denyCameraPrompts,
      pressControl('scanner.camera.notAsked.action'),
      waitForText('scanner.camera.denied.title'),
      captureScreen('scanner', 'promptDenied'),
    ],
  },
  scanningWithFailedCamera: {
    account: 'newcomer',
    steps: [
      openScanner,
      ({ page }) => page.locator('.camera').waitFor(),
      updateSettings({ camera: 'unavailable' }),
      waitForText('scanner.camera.failed.message'),
      captureScreen('scanner', 'cameraFailed'),
    ],
  },
  scanningWithNoCamera: {
    account: 'newcomer',
    settings: { camera: 'unavailable' },
    steps: [
      openScanner,
      waitForText('scanner.camera.missing.title'),
      captureScreen('scanner', 'noCamera'),
    ],
  },
};
