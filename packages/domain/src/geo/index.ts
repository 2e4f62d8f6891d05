export * from './coordinates';
export * from './geohashCells';
