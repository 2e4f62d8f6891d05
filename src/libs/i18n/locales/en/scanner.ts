export const scanner = {
  header: 'Scanner',
  intro: {
    title: 'Is there a deposit?',
    message: 'Point the camera at the barcode on a bottle or can.',
    offline: 'Checking against the registry saved on this phone.',
  },
  torch: 'Torch',
  camera: {
    notAsked: {
      title: 'Scan to check the deposit',
      message:
        'Kapsel needs the camera to read barcodes. It takes no photos and records nothing.',
      action: 'Allow camera',
    },
    denied: {
      title: 'No camera access',
      message:
        'Kapsel needs the camera to read barcodes. Allow it, or type the code below.',
      action: 'Allow camera',
    },
    blocked: {
      title: 'Camera access is off',
      message:
        'Kapsel needs the camera to read barcodes. Turn it on in Settings, or type the code below.',
      action: 'Open Settings',
    },
    missing: {
      title: 'Camera unavailable',
      message:
        'This phone has no camera that Kapsel can use. Type the code below.',
    },
    failed: {
      title: 'Camera unavailable',
      message:
        "The camera didn't start. Another app may be using it. You can type the code below.",
      action: 'Try again',
    },
  },
  manual: {
    open: 'Type the code',
    label: 'Barcode number',
    placeholder: '8 to 14 digits',
    submit: 'Check',
  },
  materials: {
    plastic: 'Plastic bottle',
    can: 'Can',
    glass_reusable: 'Reusable glass',
    glass_single_use: 'Single-use glass',
    other: 'Other packaging',
  },
  result: {
    checking: 'Checking the code',
    inSystem: 'In deposit system – {{amount}}',
    outsideSystem: 'Not in the deposit system',
    outsideHint: "Machines won't take it. Put it in the right recycling bin.",
    community: 'Community',
    communityHint:
      'Added by a user and not verified yet. Look for the KAUCJA mark on the label.',
    unknown: 'Not in our registry',
    markHint:
      'Look for this mark on the label. If it is there, you get the deposit back.',
    unavailable: "Can't check now",
    unavailableHint: "No connection, and this code isn't on your phone.",
    mistyped: 'Check the code',
    correct: 'Correct the code',
    suggest: 'Suggest an entry',
    scanNext: 'Scan next',
    checkAnother: 'Check another',
    addToPackage: 'To package',
  },
  recent: {
    title: 'Recent scans',
    clear: 'Clear',
    unidentified: 'Not identified',
  },
  form: {
    barcode: 'Barcode {{barcode}}',
    name: 'Product name',
    namePlaceholder: 'e.g. Still water',
    material: 'Container',
    volume: 'Volume (ml)',
    volumePlaceholder: 'e.g. 500',
    hasMark: 'It has the KAUCJA mark',
    markHint: 'Look near the barcode.',
    deposit: 'Deposit: {{amount}}',
    noDeposit: 'No deposit',
    excludedMaterial:
      "The deposit system doesn't cover this kind of container.",
  },
  suggest: {
    header: 'Suggest an entry',
    intro:
      'It shows as a community entry, without your name, until a moderator checks it.',
    submit: 'Send suggestion',
    sent: 'Thank you! A moderator will check it.',
  },
  counter: {
    open: 'Scan to count',
    header: 'Count by scanning',
    hint: 'Scan one after another.',
    counted: 'Added: {{name}}',
    excluded: 'No deposit, not counted: {{name}}',
    question: 'If it has the KAUCJA mark, tap its type.',
    countAs: 'Count as: {{name}}',
    skip: 'Skip',
    undo: 'Undo',
    submit: 'Add',
    discardTitle: 'Discard the count?',
    discardMessage: "The scanned containers won't be added.",
    keepScanning: 'Keep scanning',
  },
};
