export const location = {
  field: {
    locating: 'Finding your location…',
    chooseTitle: 'Choose a location',
    choose: 'Choose',
    chooseLabel: 'Choose a location on the map',
    changeLabel: 'Change location: {{address}}',
    noPermission:
      'Location access is off. Pick a spot on the map or search for an address.',
    noFix:
      "We couldn't find your location. Pick a spot on the map or search for an address.",
    outsidePoland:
      "You're outside Poland. Pick a spot on the map or search for an address.",
    imprecise: 'This location may be up to {{distance}} off. Check the pin.',
    noAddress: "We couldn't find the address. Tap Change to type it.",
  },
  picker: {
    title: 'Choose a location',
    search: 'Search for an address or town',
    myLocation: 'My location',
    address: 'Address',
    addressLoading: 'Finding the address…',
    addressPlaceholder: 'Street and number',
    hint: 'Drag the map under the pin. You can edit the address.',
    readOnlyHint: 'Drag the map under the pin.',
    noPinHint: 'Search for the address, or drag the map under the pin.',
    offlineHint: "You're offline. Type the address or keep the coordinates.",
    errorHint: "We couldn't find the address. Type it or try again.",
    outsidePoland: 'Kapsel works only in Poland. Move the map.',
    confirm: 'Confirm location',
    noFix: "We couldn't find your location. Search for the address.",
    blockedTitle: 'Turn on location access',
    blockedMessage:
      "Allow access in Settings and we'll put the pin where you are. You can also search for the address.",
  },
  search: {
    addressTitle: 'Find an address',
    addressLabel: 'Address or town',
    addressPlaceholder: 'e.g. Dobra 31, Warszawa',
    cityTitle: 'Choose a town',
    cityLabel: 'Town',
    cityPlaceholder: 'Search for a town or village',
    largestCities: 'Largest cities',
    offline: 'You can choose one of the largest cities.',
    emptyTitle: 'No results',
    emptyAddressMessage:
      'Check the spelling, or search for just the town and pick the spot on the map.',
    emptyCityMessage: 'Check the spelling, or choose a larger town nearby.',
    clear: 'Clear search',
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count}} results',
  },
};
