import { buildAlertSettings } from '../../factories/buildAlertSettings';
import { buildMachineForm } from '../../factories/buildMachine';
import { buildPackageForm } from '../../factories/buildPackage';
import { buildBarcode, buildProductInput } from '../../factories/buildProduct';

export const START_TIME = Date.UTC(2030, 5, 12, 10);
export const SUGGESTED_PRODUCT = buildProductInput({
  barcode: buildBarcode(1),
});
export const VERIFIED_PRODUCT = buildProductInput({ barcode: buildBarcode(2) });
export const INSPECTORATE_FORM = {
  name: 'WIOŚ Warszawa',
  email: 'office@example.com',
  website: 'https://example.com',
  emailVerified: false,
};

const NEW_PRODUCT = buildProductInput({ barcode: buildBarcode(3) });
const FORM = buildPackageForm(
  { note: 'behind the shed', pickupHours: { fromMinute: 480, toMinute: 1200 } },
  START_TIME,
);
const COUNTS = { plastic050: 7, can050: 1, glass100: 2 };
const PROFILE_FORM = {
  accountType: 'business',
  displayName: 'Kawiarnia',
  companyName: 'Kawiarnia sp. z o.o.',
  taxId: '5260250274',
};
const PERIOD = { from: '2030-06-01', to: '2030-06-30' };
const CURSOR = { sortValue: 0, id: 'previous' };
const FLAGGED = { type: 'package', id: 'flagged' };
const NEW_MACHINE_FORM = buildMachineForm({
  name: 'Sklep',
  acceptedClasses: ['can050'],
});

/** The values that the server generated for the fixture. */
export interface GeneratedValues {
  reservationId: string;
  caseRevision: number;
  suggestedAt: number;
  giverProof: { challengeId: string; code: string };
  visitorProof: { challengeId: string; code: string };
}

type Example = [callerId: string | null, request: object];

const PACKAGE_EXAMPLES: Record<string, Example> = {
  postPackage: [
    'giver',
    {
      packageId: 'new',
      form: FORM,
      photoBase64: null,
      submittedAt: START_TIME,
    },
  ],
  editPackage: ['giver', { packageId: 'open', form: FORM, photoBase64: null }],
  cancelPackage: [
    'giver',
    { packageId: 'reserved', expectedStatus: 'reserved' },
  ],
  reservePackage: ['stranger', { packageId: 'open' }],
  cancelReservation: ['collector', { packageId: 'reserved' }],
  markPickedUp: ['collector', { packageId: 'reserved' }],
  confirmHandover: ['giver', { packageId: 'reserved' }],
  correctPackageCounts: ['giver', { packageId: 'pickedUp', counts: COUNTS }],
  reportPackageMissing: ['collector', { packageId: 'reserved' }],
  confirmPackagePresent: ['giver', { packageId: 'flagged' }],
  unblockUser: ['giver', { blockId: 'suspended' }],
  logReturn: [
    'collector',
    {
      returnLogId: 'new',
      machineId: 'machine',
      packageIds: ['pickedUp'],
      counts: COUNTS,
    },
  ],
  flagContent: [
    'collector',
    {
      target: { type: 'package', id: 'open' },
      form: { reason: 'other', comment: 'Empty bags' },
    },
  ],
};

const COMMUNITY_EXAMPLES: Record<string, Example> = {
  addMachine: [
    'stranger',
    { machineId: 'new', form: NEW_MACHINE_FORM, isDistinct: true },
  ],
  reportMachineStatus: [
    'stranger',
    { reportId: 'new', machineId: 'machine', status: 'full' },
  ],
  suggestProduct: ['stranger', { product: NEW_PRODUCT }],
  reverseGeocode: ['stranger', { coordinates: FORM.coordinates }],
  searchPlaces: [
    'stranger',
    { query: 'Warszawa', near: FORM.coordinates, scope: 'all' },
  ],
  saveAlertSubscription: [
    'collector',
    buildAlertSettings({ quietHours: FORM.pickupHours }),
  ],
  deleteAlertSubscription: ['stranger', {}],
  getBusinessReport: ['giver', PERIOD],
  exportBusinessReport: ['giver', { period: PERIOD, language: 'pl' }],
  requestSignInCode: [null, { email: 'new@example.com', language: 'pl' }],
  createProfile: ['newcomer', { form: PROFILE_FORM, language: 'pl' }],
  updateProfile: ['stranger', { form: PROFILE_FORM }],
  exportAccount: ['giver', {}],
};

function listModeratorRequests({ caseRevision, suggestedAt }: GeneratedValues) {
  return {
    moderate: { operation: 'getAccount', input: { userId: 'giver' } },
    getQueueCounts: {},
    listCases: { filter: 'queued', cursor: CURSOR },
    getCase: { target: FLAGGED },
    decideCase: { target: FLAGGED, revision: caseRevision, decision: 'hide' },
    listSuggestions: { cursor: CURSOR },
    approveSuggestion: { product: SUGGESTED_PRODUCT, suggestedAt },
    rejectSuggestion: { barcode: SUGGESTED_PRODUCT.barcode, suggestedAt },
    searchProducts: { text: 'oran', cursor: null },
    saveProduct: { product: NEW_PRODUCT, isNew: true },
    deleteProduct: { barcode: VERIFIED_PRODUCT.barcode },
    saveInspectorate: {
      inspectorateId: 14,
      form: { ...INSPECTORATE_FORM, emailVerified: true },
    },
    findMachines: { coordinates: FORM.coordinates },
    saveMachine: { machineId: 'machine', form: NEW_MACHINE_FORM },
    removeMachine: { machineId: 'machine' },
    listAccounts: { email: 'giver@example.com', cursor: null },
    getAccount: { userId: 'giver' },
    suspendAccount: { userId: 'collector', reason: 'Repeated false pickups' },
    reinstateAccount: { userId: 'suspended' },
    listActions: { cursor: CURSOR },
  };
}

/** For each callable's name, one call that succeeds on the fixture. */
export function listExamples(values: GeneratedValues): Record<string, Example> {
  const moderatorExamples = Object.entries(listModeratorRequests(values)).map(
    ([name, request]) => [name, ['moderator', request]],
  );
  return {
    ...PACKAGE_EXAMPLES,
    ...COMMUNITY_EXAMPLES,
    ...Object.fromEntries(moderatorExamples),
    blockUser: [
      'giver',
      { packageId: 'reserved', reservationId: values.reservationId },
    ],
    sendMessage: [
      'collector',
      {
        messageId: 'new',
        packageId: 'reserved',
        reservationId: values.reservationId,
        content: { type: 'text', text: 'On my way' },
      },
    ],
    verifySignInCode: [null, { ...values.visitorProof, requestId: 'request' }],
    deleteAccount: ['giver', values.giverProof],
  };
}
