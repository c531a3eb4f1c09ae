export const LANGUAGES = ['en', 'ko', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
};

export interface Locale {
  /** The language of the app's words. */
  language: Language;
  /** The BCP-47 tag that dates and numbers follow. */
  formatTag: string;
}

const languageOf = (tag: string): Language | undefined =>
  LANGUAGES.find(language => language === tag.split('-')[0]);

/** Follows the device unless the user chose a language, which then names the months too. */
export function resolveLocale(chosen: Language | null, deviceTags: readonly string[]): Locale {
  if (chosen)
    return {
      language: chosen,
      formatTag: deviceTags.find(tag => languageOf(tag) === chosen) ?? chosen,
    };
  const language = deviceTags.map(languageOf).find(Boolean) ?? 'en';
  return { language, formatTag: deviceTags[0] ?? language };
}
