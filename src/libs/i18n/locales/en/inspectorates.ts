export const inspectorates = {
  header: 'Inspectorate contacts',
  intro:
    "Each voivodeship's environmental protection inspectorate (WIOŚ) takes complaints about deposit returns.",
  ownRegion: 'Your region',
  writeHint: 'Opens a new e-mail',
  unverified: "Address not verified. Check it on the office's site.",
  emptyTitle: 'No contact to show',
  emptyMessage:
    "We don't have the inspectorate's address yet. Look for WIOŚ on gov.pl.",
  noMailApp: {
    title: 'No mail app',
    message: 'Copy the address and write from your webmail.',
    copyAddress: 'Copy address',
    copyMessage: 'Copy message',
    copied: 'Copied',
  },
  complaint: {
    header: 'Refused return',
    intro:
      'We have written the complaint in Polish. Add your name and address in your mail app, then send it.',
    when: 'When',
    description: 'What happened? (optional)',
    descriptionPlaceholder: 'What you brought and what you were told',
    preview: 'Message',
    open: 'Open in mail app',
    noRecipientTitle: 'Choose the inspectorate',
    noRecipientMessage:
      "We can't tell which one covers this shop. Write to the one for its voivodeship.",
    showAll: 'Show inspectorates',
  },
};
