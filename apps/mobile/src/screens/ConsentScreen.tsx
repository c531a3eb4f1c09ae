import { Text } from '@warmread/design';
import type { ReactElement } from 'react';

import type { AnalysisView } from '../history';
import { useWording } from '../i18n';
import { DraftActions, ModeChooser, useDraft, WhereItGoes } from '../reading';
import { Page } from '../shell';

interface ConsentScreenProps {
  view: AnalysisView;
  onSent: (readingId: string) => void;
  onImport: () => void;
  onBack: () => void;
}

export function ConsentScreen({
  view,
  onSent,
  onImport,
  onBack,
}: ConsentScreenProps): ReactElement {
  const { t } = useWording();
  const draft = useDraft(view, onSent);
  return (
    <Page
      title={t('consent.title')}
      footer={<DraftActions draft={draft} sendLabel={t('consent.agree')} onImport={onImport} />}
      onBack={onBack}
    >
      <Text variant="heading" role="heading">
        {t('consent.choose')}
      </Text>
      <ModeChooser draft={draft} />
      <WhereItGoes />
      <Text variant="small">{t('reading.disclaimer')}</Text>
    </Page>
  );
}
