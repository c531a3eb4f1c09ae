import { EmptyState, Spinner } from '@warmread/design';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { failureOf } from '../api';
import type { AnalysisView } from '../history';
import { useWording } from '../i18n';
import { useLatestAttempt, useSendReading } from './attempts';
import type { ReadingRoutes } from './ReadingButton';
import { ReadingFailure } from './ReadingFailure';

interface PendingReadingProps extends ReadingRoutes {
  view: AnalysisView;
  onUpgrade: () => void;
}

/** What stands in place of a reading that hasn't arrived. */
export function PendingReading(props: PendingReadingProps): ReactElement {
  const { t } = useWording();
  const attempt = useLatestAttempt(props.view.analysis);
  const send = useSendReading(props.view.analysis);
  const call = attempt?.variables;

  if (!call || attempt.status === 'success') {
    return (
      <EmptyState icon={SearchX} title={t('storage.goneTitle')} body={t('storage.goneBody')} />
    );
  }
  if (attempt.status === 'error') {
    return (
      <ReadingFailure {...props} failure={failureOf(attempt.error)} onRetry={() => send(call)} />
    );
  }
  return (
    <EmptyState icon={Sparkles} title={t('reading.loading.title')} body={t('reading.loading.body')}>
      <Spinner size="large" label={t('reading.loading.title')} />
    </EmptyState>
  );
}
