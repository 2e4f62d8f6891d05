export const baseMap = {
  attribution: '© OpenStreetMap contributors, GUGiK',
  noStreets: 'No street map for this area',
  installing: 'Preparing the map',
  installFailed:
    'The map could not be prepared. Check that your phone has free space.',
};
