export const legal = {
  operator: 'Operator',
  terms: {
    title: 'Terms of use',
    summary:
      'Kapsel is free. You give your containers away, and whoever collects them keeps the deposit.',
    sections: {
      service: {
        heading: 'The service',
        body: '{{operatorName}} runs Kapsel. The app connects people who have deposit containers with people who will return them, shows return points and checks barcodes. It works in Poland and needs an Android phone or an iPhone, an internet connection and an e-mail address.\nKapsel is not an operator of the deposit system. It takes no payments and pays out no deposits.',
      },
      account: {
        heading: 'Your account',
        body: 'You accept these terms by creating an account. You sign in with a code sent to your e-mail address, so never share it. A business account must give its real company name and tax ID (NIP). You can end this agreement at any time by deleting your account in Profile.',
      },
      packages: {
        heading: 'Packages and reservations',
        body: "A package is a gift, so don't ask for payment. Post only containers that are yours, empty, uncrushed and bear the deposit mark, and count them honestly.\nA reservation lasts 3 hours, and you can hold 3 at a time. Cancel if you can't come: reservations that time out count as no-shows for 30 days, and givers see that number. Daily limits protect givers' addresses. Use an address only to collect that package.",
      },
      conduct: {
        heading: 'What is not allowed',
        body: "Unlawful or offensive content, fake packages, false machine reports, advertising, harassment and collecting other people's data. You let us show what you add to other users. Return points, status reports and products stay in the app without your name, even after you leave.",
      },
      moderation: {
        heading: 'Moderation',
        body: 'Anyone can flag a package or a machine report. A package flagged by three people is hidden automatically until a moderator decides. Moderators can hide content and suspend an account that breaks these terms. To appeal, write to {{operatorEmail}}.',
      },
      accuracy: {
        heading: 'What we cannot guarantee',
        body: "Users arrange handovers between themselves, and we don't check who they are. Machine statuses and some products come from users and may be wrong or out of date. Amounts, weights, distances and business reports are estimates, not accounting records. None of this limits your rights as a consumer.",
      },
      complaints: {
        heading: 'Complaints',
        body: 'Write to {{operatorEmail}} from the address of your account and describe the problem. We answer within 14 days. Polish law applies.',
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    summary:
      "Your exact address is shown only to the person who reserves your package. We show no ads and don't sell your data.",
    sections: {
      controller: {
        heading: 'Who is responsible',
        body: '{{operatorName}} is the controller of your personal data. We process it to provide the service (Article 6(1)(b) GDPR), and in our legitimate interest to prevent abuse and fix faults (Article 6(1)(f)). Giving it is voluntary, but an account needs an e-mail address and a name.',
      },
      data: {
        heading: 'What we keep',
        body: 'Your e-mail address, display name, language and notification settings. For a business, also the company name and tax ID.\nWhat you do in the app: packages with their address, note and photo, reservations and no-shows, messages, returns, alerts, blocks, flags, return points, status reports and suggested products.',
      },
      visibility: {
        heading: 'What others see',
        body: "Signed-in users see a package's contents, pickup terms, area, a point up to 150 m from the real one, and a random id of the giver's account. Only the person who reserves it sees your name, address, note and photo, until the reservation ends or the package is completed. You see that person's name, and it stays with the package in your history. Both of you see the other's number of handovers and recent no-shows.\nOther users don't see who added a status report or a return point. Moderators see flags and who sent them, except who found a package missing. They also see the note and giver of a flagged package, the author of a flagged report, a suggested product or a removed return point, the collector in a questioned pickup, and accounts' names and figures. They don't see packages' exact locations or photos. They can look an account up by its e-mail address.",
      },
      location: {
        heading: 'Location and camera',
        body: "We don't record your movements. The app uses your location only while it is open. It sends a point to our server to find an address or nearby places, and loads the map area that you view. We store the exact point of a package or return point that you add, and only an approximate one for alerts.\nBarcodes are read on your phone, and the camera image is not sent. We remove location and other metadata from photos.",
      },
      mail: {
        heading: 'E-mail',
        body: 'We e-mail you sign-in codes, and notifications about reservations and messages that stay unread for 2 minutes. You can turn those notifications off in Settings. Nearby alerts come by e-mail only if you ask. We send no marketing.',
      },
      retention: {
        heading: 'How long we keep it',
        body: "Your profile, packages and returns: until you delete your account.\nPhotos: 30 days after the package closes.\nMessages, notifications and status reports: 30 days.\nFlags and moderators' decisions: 180 days after the decision.\nSign-in codes: 10 minutes.\nHashes of e-mail and IP addresses, which limit sign-in attempts: 1 hour.\nDatabase backups, which can still hold deleted data: 7 days.\nExpired data is usually erased within a day. When you delete your account, we erase your personal data. The counts and approximate area of packages, and your contributions to the map and product registry, stay, with no link to you.",
      },
      recipients: {
        heading: 'Who processes it for us',
        body: 'Google (Firebase) runs the database, sign-in and our server, whose technical logs include IP addresses. Our e-mail provider delivers the mail.\nSentry receives crash reports: the error, the app version and details of the phone and its system, without your name, e-mail address or location. A native crash report also carries a random installation id.\nGoogle ML Kit, which reads barcodes, and the Google Maps SDK on Android send Google their own usage and performance metrics. On an iPhone, the map view is provided by Apple.\nThese companies may process data outside the European Economic Area.',
      },
      rights: {
        heading: 'Your rights',
        body: 'You can correct your profile, export your data and delete your account in the app. To get access to anything else, restrict processing or object to it, write to {{operatorEmail}}. You can also complain to the President of the Personal Data Protection Office (UODO, uodo.gov.pl).',
      },
    },
  },
  licences: {
    title: 'Licences',
    summary:
      'Kapsel is built on open data and open-source software. Thank you to everyone who makes them.',
    dataTitle: 'Map and address data',
    librariesTitle: 'Main open-source libraries',
    data: {
      openStreetMap: {
        owner: '© OpenStreetMap contributors',
        usage:
          'Streets, buildings, land cover and addresses. ODbL 1.0, which also covers our address database.',
      },
      localities: {
        owner: 'GUGiK, Państwowy Rejestr Nazw Geograficznych',
        usage: 'Locality names, converted by Polish geonames. CC BY 4.0.',
      },
      borders: {
        owner: 'Główny Urząd Geodezji i Kartografii',
        usage: 'Borders and roads (processed). Official geodetic data.',
      },
      warsaw: { owner: 'm.st. Warszawa', usage: 'Address points. CC BY.' },
      shelters: {
        owner: 'Komenda Główna Państwowej Straży Pożarnej',
        usage: 'Addresses of shelter points (processed). CC BY 4.0.',
      },
      schools: {
        owner: 'MEN, Rejestr Szkół i Placówek Oświatowych',
        usage:
          'Addresses of schools, March 2022 (processed). Public sector information.',
      },
      geoNames: {
        owner: 'GeoNames',
        usage: 'Localities and populations. CC BY 4.0.',
      },
      railways: { owner: 'PolishTrainsGTFS', usage: 'Railways. CC0 1.0.' },
      naturalEarth: {
        owner: 'Natural Earth',
        usage: 'Rivers and neighbouring countries. Public domain.',
      },
    },
  },
};
