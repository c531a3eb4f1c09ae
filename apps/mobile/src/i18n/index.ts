export { NOTHING, type Format } from './format';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
export * from './LocalizationProvider';
