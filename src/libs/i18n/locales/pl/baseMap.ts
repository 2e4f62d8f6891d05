export const baseMap = {
  attribution: '© autorzy OpenStreetMap, GUGiK',
  noStreets: 'W tej okolicy widać tylko główne drogi',
  installing: 'Przygotowujemy mapę',
  installFailed:
    'Nie udało się przygotować mapy. Sprawdź, czy w telefonie jest wolne miejsce.',
};
