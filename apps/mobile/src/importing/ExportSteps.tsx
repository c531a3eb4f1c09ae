import { Panel, Step, Tabs, Text } from '@warmread/design';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { MESSENGER_APPS, type MessengerApp } from './messengerApps';

const USUAL_APP: Record<string, MessengerApp> = { ko: 'kakao', ja: 'line' };

export function ExportSteps(): ReactElement {
  const { t, language } = useWording();
  const { platform } = useRuntime().services.appInfo;
  const [app, setApp] = useState(USUAL_APP[language] ?? 'whatsapp');
  const steps = [
    t(`export.${app}.open.${platform}`),
    t(`export.${app}.choose`),
    t(`export.finish.${platform}`),
  ];

  return (
    <Panel caption={t('export.title')}>
      <Tabs
        options={MESSENGER_APPS}
        selected={app}
        labelOf={option => t(`messenger.${option}`)}
        onSelect={setApp}
      />
      {steps.map((step, index) => (
        <Step key={step} number={index + 1}>
          <Text>{step}</Text>
        </Step>
      ))}
      <Text variant="small">{t(`export.${app}.tip`)}</Text>
      <Text variant="small">{t('export.formats')}</Text>
    </Panel>
  );
}
