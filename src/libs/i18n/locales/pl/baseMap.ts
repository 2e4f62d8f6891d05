export const baseMap = {
  attribution: '© autorzy OpenStreetMap, GUGiK',
  installing: 'Przygotowujemy mapę',
  installFailed:
    'Nie udało się przygotować mapy. Sprawdź, czy w telefonie jest wolne miejsce.',
};
