export const navigation = {
  tabs: {
    Map: { label: 'Map', title: 'Map' },
    MyPackages: { label: 'Packages', title: 'My packages' },
    Scanner: { label: 'Scanner', title: 'Scanner' },
    Profile: { label: 'Profile', title: 'Profile' },
  },
  directions: 'Directions',
  noBrowser: 'This phone has no browser to open {{url}}.',
  noMapsApp: 'This phone has no maps app to show the way.',
  post: 'Post',
  postUnavailable: 'Post, unavailable offline',
  postOffline: "You're offline. Connect to the internet to post a package.",
};
