export const post = {
  title: 'Post a package',
  editTitle: 'Edit package',
  submit: 'Post',
  posted: 'Your package is on the map',
  saved: 'Changes saved',
  invalidForm: 'Please check: {{fields}}',
  invalidFields: {
    location: 'location',
    counts: 'counts',
    note: 'note',
    pickupHours: 'pickup hours',
  },
  offline: 'You can send this once you are back online.',
  locationRequired: 'Choose where the package is.',
  depositHint: 'Containers must be empty, uncrushed and carry the KAUCJA mark.',
  privacyHint:
    'Only the person who reserves it sees the address, note and photo.',
  countsTitle: 'What are you giving?',
  note: {
    label: 'Where are you leaving it?',
    placeholder: 'e.g. two bags by the gate',
    tooShort: 'Say where to find it, in at least {{minLength}} characters.',
  },
  bags: { title: 'How many bags?', label: 'Bags' },
  availability: {
    title: 'How long is it available?',
    hours: 'For {{hourCount}} h',
    days: 'For {{dayCount}} days',
    custom: 'Choose a date and time',
    customHint: 'Up to 7 days from now',
  },
  terms: {
    title: 'Pickup terms',
    left_outside: {
      shortLabel: 'Left outside',
      description: 'Collectors take it without meeting you.',
    },
    in_person: {
      shortLabel: 'In person',
      description: 'Agree on a time in messages.',
    },
    hours: 'Only at certain hours',
    from: 'From',
    to: 'To',
    sameHours: 'Pickup hours need a different start and end.',
  },
  photo: {
    title: 'Photo',
    take: 'Take a photo',
    choose: 'Choose from library',
    adding: 'Adding the photo…',
    attached: 'Photo added',
    remove: 'Remove the photo',
    cameraDenied:
      'Allow camera access in Settings, or choose a photo from your library.',
    failed: "Couldn't add the photo. Try again or choose another one.",
  },
};
