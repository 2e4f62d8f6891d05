export * from './createI18n';
export * from './useErrorMessage';
export * from './useFormat';
export * from './useLanguage';
export * from './useValidationMessage';
