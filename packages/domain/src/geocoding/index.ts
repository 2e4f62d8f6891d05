export * from './addressLabel';
export * from './geocoding.contracts';
export * from './largestCities';
export * from './searchText';
