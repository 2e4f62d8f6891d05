export * from './barcode';
export * from './contracts';
export * from './material';
export * from './product';
export * from './productForm';
export * from './scanFilter';
