export const profile = {
  title: 'Profile',
  accountType: { private: 'Private', business: 'Business' },
  stats: {
    given_one: 'given',
    given_other: 'given',
    collected_one: 'collected',
    collected_other: 'collected',
    returned: 'returned',
    givenLabel: 'Packages given: {{value}}',
    collectedLabel: 'Packages collected: {{value}}',
    returnedLabel: 'Deposit returned: {{value}}',
  },
  links: {
    businessReport: 'Business report',
    notifications: 'Notifications',
    unreadCount_one: '{{count}} new',
    unreadCount_other: '{{count}} new',
    nearbyAlerts: 'Nearby alerts',
    returnHistory: 'Return history',
    inspectorates: 'Inspectorate contacts',
    moderation: 'Moderation',
    howItWorks: 'How it works',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      "You can't post, reserve or report anything. You can still export your data or delete your account. To appeal, write to {{email}}.",
    action: 'Write to us',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your packages and reservations stay active, but this phone stops reminding you about them. To come back, sign in with a new code.',
    confirm: 'Yes, sign out',
  },
  edit: {
    title: 'Edit profile',
    signedInAs: 'You sign in as {{email}}.',
    saved: 'Profile saved',
  },
  settings: {
    title: 'Settings',
    sections: { app: 'App', account: 'Account', about: 'About Kapsel' },
    language: 'Language',
    languages: { system: 'Same as phone', pl: 'Polski', en: 'English' },
    theme: 'Theme',
    themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
    city: 'City',
    cityHint: 'Choose where the map opens without location',
    notifications: 'Notification settings',
    blockedUsers: 'Blocked users',
    contact: 'Contact',
  },
  export: {
    action: 'Export my data',
    hint: 'A JSON file with what we keep about you',
    fileName: 'kapsel-my-data.json',
    truncated:
      'The file has only part of your longest lists. Write to {{email}} for the rest.',
  },
  deletion: {
    title: 'Delete account',
    heading: "This can't be undone",
    subheading: 'You are deleting the account of {{email}}.',
    removedTitle: 'What goes',
    removed: {
      profile: 'Your profile, e-mail address and company details',
      packages: 'The addresses, notes and photos of your packages',
      activity: 'Your messages, notifications, alerts and blocked users',
      history: 'Your return history and reports',
      reservations:
        'Your open packages and reservations. We cancel them and tell the other person.',
    },
    keptTitle: 'What stays, with no link to you',
    kept: {
      pickups:
        "The counts and approximate area of past packages, so that other people's reports stay right",
      contributions:
        'The return points, status reports, products and flags that you added',
    },
    sendCode: 'Send confirmation code',
    codeHeading: 'Confirm that it is you',
    confirm: 'Delete my account for good',
    keepAccount: 'Keep my account',
    farewell: "We're deleting your account. Thank you for every bottle!",
  },
  howItWorks: {
    skip: 'Skip',
    finish: 'Got it',
    progress: 'Step {{number}} of {{total}}',
    basics: {
      title: 'Bottles in, deposit out',
      subtitle: 'No time for the machine? Someone nearby will gladly go.',
      post: 'Post a package: count the containers and say where they wait.',
      reserve: 'A neighbour reserves it and has 3 hours to pick it up.',
      return: 'They return the containers and keep the deposit.',
    },
    deposit: {
      title: 'Look for the KAUCJA mark',
      subtitle: 'Containers must be empty and uncrushed.',
      exclusions:
        'Dairy drinks and single-use glass have no deposit. Some breweries run their own glass scheme.',
    },
    safety: {
      title: 'Hand over safely',
      subtitle: 'Kapsel is free. Nobody should ask you for money or codes.',
      location:
        'The map shows a point up to 150 m away. Only the person who reserves sees the address.',
      meeting:
        "Leave the bags outside or meet at the entrance. Don't let strangers in or give out door codes.",
      flag: 'Something feels wrong? Cancel, flag the package or block the person.',
    },
  },
};
