import { Choice, Section } from '@warmread/design';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { LANGUAGE_NAMES, LANGUAGES, useWording } from '../i18n';
import { useRuntime } from '../services';

export function LanguageChooser(): ReactElement {
  const { t } = useWording();
  const { prefs } = useRuntime();
  const chosen = useStore(prefs, state => state.language);
  return (
    <Section role="radiogroup" caption={t('settings.language')}>
      {[null, ...LANGUAGES].map(language => (
        <Choice
          key={language}
          title={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
          selected={language === chosen}
          onSelect={() => prefs.setState({ language })}
        />
      ))}
    </Section>
  );
}
