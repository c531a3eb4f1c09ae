/** What Node has, and neither Hermes nor React Native's set-up provides. */
export const MISSING_GLOBALS = [
  'Buffer',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'TextDecoder',
  'TransformStream',
  'WebAssembly',
  'crypto',
  'structuredClone',
];

export const MISSING_FROM_INTL = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
