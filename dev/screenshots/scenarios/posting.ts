import { PHOTO_FILE } from '../../seed/packages.seed';
import { LONG_TEXT } from '../data/packages';
import { CENTER } from '../data/scenarioIds';
import type { Action, Scenario } from '../scenario.types';
import {
  attachFile,
  captureScreen,
  closeSheet,
  failCallable,
  fillField,
  goBack,
  goOffline,
  pressControl,
  waitForText,
} from '../steps';

const NON_IMAGE_FILE = __filename;

const openForm = pressControl('navigation.post');
const openPickerWithoutChoosing: Action = phone =>
  Promise.all([
    phone.page.waitForEvent('filechooser'),
    pressControl('post.photo.choose')(phone),
  ]);

export const POSTING_SCENARIOS: Record<string, Scenario> = {
  posting: {
    account: 'newcomer',
    steps: [
      openForm,
      waitForText('common.actions.change'),
      pressControl('post.submit'),
      captureScreen('postPackage', 'invalid'),
      closeSheet,
      openForm,
      waitForText('common.actions.change'),
      fillField('common.containers.plastic050.name', '10'),
      fillField('common.containers.glass100.name', '4'),
      fillField('post.note.label', 'Dwie torby przy furtce'),
      captureScreen('postPackage'),
      pressControl('common.bagCount_one'),
      captureScreen('bags'),
      closeSheet,
      pressControl('post.availability.hours'),
      captureScreen('availability'),
      pressControl('post.availability.custom', 'radio'),
      captureScreen('datePicker', 'open'),
      pressControl('common.actions.cancel'),
      closeSheet,
      pressControl('post.terms.left_outside.shortLabel'),
      pressControl('post.terms.hours', 'switch'),
      captureScreen('pickupTerms'),
      closeSheet,
      pressControl('post.photo.title'),
      captureScreen('photoSource'),
      attachFile(PHOTO_FILE, pressControl('post.photo.choose')),
      pressControl('location.field.changeLabel'),
      captureScreen('locationPicker'),
      pressControl('location.picker.search'),
      fillField('location.search.addressLabel', 'Wrocław'),
      waitForText(/dolnośląskie/),
      captureScreen('addressSearch'),
      fillField('location.search.addressLabel', 'Qxzqx'),
      waitForText('location.search.emptyTitle'),
      captureScreen('addressSearch', 'empty'),
      goBack,
      closeSheet,
      closeSheet,
      captureScreen('discardChanges'),
      pressControl('common.actions.keepEditing'),
      fillField('post.note.label', LONG_TEXT),
      failCallable('postPackage'),
      pressControl('post.submit'),
      captureScreen('postPackage', 'error'),
      goOffline,
      captureScreen('postPackage', 'offline'),
    ],
  },
  postingWithoutPermissions: {
    account: 'newcomer',
    settings: { location: 'blocked', camera: 'blocked' },
    steps: [
      openForm,
      captureScreen('postPackage', 'permissionDenied'),
      pressControl('post.photo.title'),
      pressControl('post.photo.take'),
      captureScreen('photoSource', 'permissionDenied'),
      closeSheet,
      pressControl('location.field.chooseLabel'),
      captureScreen('locationPicker', 'empty'),
      pressControl('location.picker.myLocation'),
      captureScreen('locationPicker', 'permissionDenied'),
    ],
  },
  postingWithPoorGps: {
    account: 'newcomer',
    settings: { position: `${CENTER.lat},${CENTER.lng},900` },
    steps: [
      openForm,
      waitForText('location.field.imprecise'),
      captureScreen('postPackage', 'imprecise'),
    ],
  },
  postingAbroad: {
    account: 'newcomer',
    settings: { position: '52.52,13.405' },
    steps: [
      openForm,
      waitForText('location.field.outsidePoland'),
      captureScreen('postPackage', 'outsidePoland'),
      pressControl('location.field.chooseLabel'),
      pressControl('location.picker.myLocation'),
      waitForText('location.picker.outsidePoland'),
      captureScreen('locationPicker', 'outsidePoland'),
    ],
  },
  addingPhoto: {
    account: 'newcomer',
    steps: [
      openForm,
      pressControl('post.photo.title'),
      attachFile(NON_IMAGE_FILE, pressControl('post.photo.choose')),
      waitForText('post.photo.failed'),
      captureScreen('photoSource', 'error'),
      openPickerWithoutChoosing,
      waitForText('post.photo.adding'),
      captureScreen('photoSource', 'loading'),
    ],
  },
  postingWithoutAddress: {
    account: 'newcomer',
    steps: [
      failCallable('reverseGeocode'),
      openForm,
      waitForText('location.field.noAddress'),
      captureScreen('postPackage', 'noAddress'),
      pressControl('location.field.changeLabel'),
      waitForText('location.picker.errorHint'),
      captureScreen('locationPicker', 'error'),
      goOffline,
      captureScreen('locationPicker', 'offline'),
    ],
  },
};
