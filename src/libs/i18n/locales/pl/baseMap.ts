export const baseMap = {
  attribution: '© autorzy OpenStreetMap, GUGiK',
  noStreets: 'Nie mamy planu ulic tej okolicy',
  installing: 'Przygotowujemy mapę',
  installFailed:
    'Nie udało się przygotować mapy. Sprawdź, czy w telefonie jest wolne miejsce.',
};
