export const route = {
  header: 'Trasa odbioru',
  card: {
    withMachine: 'Trasa: {{packages}} i automat',
    packagesOnly: 'Trasa: {{packages}}',
    machineOnly: 'Trasa do punktu zwrotu',
  },
  approximately: 'ok. {{value}}',
  walk: 'ok. {{distance}} pieszo',
  load: 'ok. {{weight}} do niesienia',
  arrival: 'na miejscu ok. {{time}}',
  pickupHours: 'odbiór {{hours}}',
  stopNumber: 'Przystanek {{number}}',
  directionsTo: 'Prowadź do: {{place}}',
  late: 'Pieszo możesz nie zdążyć przed końcem rezerwacji.',
  outsideHours: 'Dotrzesz poza godzinami odbioru.',
  machineReplaced: 'Trasa kończy się teraz w kolejnym punkcie: {{name}}.',
  noMachine:
    'Nie znamy w pobliżu działającego punktu, który przyjmuje te opakowania.',
  machinesFailed: 'Nie udało się wczytać punktów zwrotu dla tej trasy.',
  machinesOffline: 'Punkt zwrotu dodamy, gdy wróci internet.',
  browseMachines: 'Zobacz wszystkie punkty',
  emptyTitle: 'Nic nie czeka na odbiór ani zwrot',
  emptyMessage:
    'Zarezerwuj do 3 paczek, a ułożymy je w najlepszej kolejności, z punktem zwrotu na końcu.',
  browsePackages: 'Przeglądaj paczki',
};
