import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import type { DeviceLocale } from '../native';
import type { Format } from './format';
import type { Language } from './languages';
import { createLocalization } from './localization';

const FormatContext = createContext<Format | null>(null);

interface LocalizationProviderProps {
  chosen: Language | null;
  device: DeviceLocale;
  now: () => Date;
  children: ReactNode;
}

export function LocalizationProvider({
  chosen,
  device,
  now,
  children,
}: LocalizationProviderProps): ReactElement {
  const { i18n, format } = useMemo(
    () => createLocalization(chosen, device, now),
    [chosen, device, now]
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}

/** What it takes to put anything into words. */
export interface Wording {
  t: TFunction;
  format: Format;
  language: string;
}

export function useWording(): Wording {
  const { t, i18n } = useTranslation();
  const format = use(FormatContext);
  if (!format) throw new Error('useWording needs a LocalizationProvider above it');
  return { t, format, language: i18n.language };
}
