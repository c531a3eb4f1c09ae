import { MAX_SENT_MESSAGES } from '@warmread/contracts';
import { Note, Panel } from '@warmread/design';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import ServerOff from 'lucide-react-native/icons/server-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';

export function PrivacySummary(): ReactElement {
  const { t } = useWording();
  return (
    <Panel caption={t('settings.privacy.title')}>
      <Note icon={Smartphone} text={t('settings.privacy.onPhone')} />
      <Note icon={EyeOff} text={t('settings.privacy.history')} />
      <Note icon={Send} text={t('settings.privacy.readings', { count: MAX_SENT_MESSAGES })} />
      <Note icon={ServerOff} text={t('settings.privacy.server')} />
    </Panel>
  );
}
