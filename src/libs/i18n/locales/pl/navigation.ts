export const navigation = {
  tabs: {
    Map: { label: 'Mapa', title: 'Mapa' },
    MyPackages: { label: 'Paczki', title: 'Moje paczki' },
    Scanner: { label: 'Skaner', title: 'Skaner' },
    Profile: { label: 'Profil', title: 'Profil' },
  },
  directions: 'Prowadź',
  noBrowser: 'W telefonie nie ma przeglądarki, która otworzy {{url}}.',
  noMapsApp: 'Na tym telefonie nie ma aplikacji z mapami.',
  post: 'Wystaw paczkę',
  postUnavailable: 'Wystaw paczkę, niedostępne bez internetu',
  postOffline: 'Brak internetu. Połącz się z siecią, aby wystawić paczkę.',
};
