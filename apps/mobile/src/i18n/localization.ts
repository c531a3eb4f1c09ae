import { createInstance, type i18n as I18n } from 'i18next';

import type { DeviceLocale } from '../native';
import { en } from './en';
import { createFormat, type Format } from './format';
import { ja } from './ja';
import { ko } from './ko';
import { resolveLocale, type Language } from './languages';

export interface Localization {
  i18n: I18n;
  format: Format;
}

export function createLocalization(
  chosen: Language | null,
  device: DeviceLocale,
  now: () => Date
): Localization {
  const { language, formatTag } = resolveLocale(chosen, device.languageTags());
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { en: { translation: en }, ko: { translation: ko }, ja: { translation: ja } },
    // React Native draws strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  const format = createFormat({
    tag: formatTag,
    uses24HourClock: device.uses24HourClock(),
    t: i18n.t,
    now,
  });
  i18n.services.formatter?.add('number', format.number);
  return { i18n, format };
}
