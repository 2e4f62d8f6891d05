export const baseMap = {
  attribution: '© OpenStreetMap contributors, GUGiK',
  noStreets: 'Only main roads are shown in this area',
  installing: 'Preparing the map',
  installFailed:
    'The map could not be prepared. Check that your phone has free space.',
};
