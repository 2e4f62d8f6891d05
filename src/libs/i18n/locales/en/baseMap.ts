export const baseMap = {
  attribution: '© OpenStreetMap contributors, GUGiK',
  installing: 'Preparing the map',
  installFailed:
    'The map could not be prepared. Check that your phone has free space.',
};
