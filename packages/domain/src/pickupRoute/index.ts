export * from './planPickupRoute';
export * from './selectReturnMachines';
