import { IconButton, Text } from '@warmread/design';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useEntitlement } from '../billing';
import type { AnalysisView } from '../history';
import { useWording } from '../i18n';
import {
  PendingReading,
  ReadingButton,
  ReadingResult,
  ReportButton,
  type ReadingRoutes,
} from '../reading';
import { Page } from '../shell';

interface ReadingScreenProps extends ReadingRoutes {
  view: AnalysisView;
  readingId: string;
  onUpgrade: () => void;
  onShare: () => void;
  onBack: () => void;
}

export function ReadingScreen({
  view,
  readingId,
  onUpgrade,
  onShare,
  onBack,
  ...routes
}: ReadingScreenProps): ReactElement {
  const { t } = useWording();
  const { isPremium } = useEntitlement();
  const reading = view.readings.find(({ id }) => id === readingId);

  if (!reading) {
    return (
      <Page title={t('reading.title')} onBack={onBack}>
        <PendingReading view={view} onUpgrade={onUpgrade} {...routes} />
      </Page>
    );
  }
  return (
    <Page
      title={t('reading.title')}
      actions={
        <>
          <IconButton icon={Share} color="muted" label={t('share.title')} onPress={onShare} />
          <ReportButton />
        </>
      }
      footer={
        isPremium &&
        reading.tierAtCreation === 'free' && (
          <ReadingButton view={view} label={t('reading.getFull')} {...routes} />
        )
      }
      onBack={onBack}
    >
      <ReadingResult
        reading={reading}
        name={view.name}
        onUnlock={isPremium ? undefined : onUpgrade}
      />
      <Text variant="small" centered>
        {t('reading.disclaimer')}
      </Text>
    </Page>
  );
}
