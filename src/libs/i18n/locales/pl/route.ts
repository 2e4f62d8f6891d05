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
  machineReplaced: 'Trasa kończy się teraz w kolejnym punkcie: {{name}}.',
  noMachine:
    'Nie znamy w pobliżu działającego punktu, który przyjmuje te opakowania.',
  browseMachines: 'Zobacz wszystkie punkty',
  emptyTitle: 'Nie masz jeszcze trasy',
  emptyMessage:
    'Zarezerwuj do 3 paczek, a ułożymy je w najlepszej kolejności, z punktem zwrotu na końcu.',
  browsePackages: 'Przeglądaj paczki',
};
