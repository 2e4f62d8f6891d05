export * from './mailFallback';
export * from './notification';
export * from './pushGateway';
export * from './notificationTexts';
