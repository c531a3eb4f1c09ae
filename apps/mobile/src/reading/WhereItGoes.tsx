import { Note, Panel } from '@warmread/design';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';

export function WhereItGoes(): ReactElement {
  const { t } = useWording();
  return (
    <Panel caption={t('consent.where')}>
      <Note icon={Globe} text={t('consent.provider')} />
      <Note icon={ServerOff} text={t('consent.notStored')} />
      <Note icon={ShieldCheck} text={t('consent.noTraining')} />
      <Note icon={Clock} text={t('consent.retention')} />
    </Panel>
  );
}
