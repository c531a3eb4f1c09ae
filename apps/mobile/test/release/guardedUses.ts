/**
 * The mentions in the bundles of things that Hermes lacks, and why each is harmless. Before adding
 * one, read the library's code around it.
 */
export const GUARDED_USES = [
  // Used only after a check that it exists.
  '@exodus/bytes: Buffer',
  '@exodus/bytes: SharedArrayBuffer',
  '@exodus/bytes: TextDecoder',
  '@exodus/bytes: TransformStream',
  '@shopify/react-native-skia: Buffer',
  'axios: ReadableStream',
  'axios: crypto',
  'i18next: Intl.Locale',
  'i18next: Intl.PluralRules',
  'jszip: Buffer',
  'jszip: MessageChannel',
  'luxon: Intl.Locale',
  'luxon: Intl.RelativeTimeFormat',
  'scheduler: MessageChannel',

  // The first provides what the second uses.
  'react-native-get-random-values: crypto',
  'uuid: crypto',

  // In features that the app doesn't call: the list and relativetime formats, and `toHuman`.
  'i18next: Intl.ListFormat',
  'i18next: Intl.RelativeTimeFormat',
  'luxon: Intl.ListFormat',
];
