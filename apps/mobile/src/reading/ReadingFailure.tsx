import type { QuotaStatus } from '@warmread/contracts';
import { Button, EmptyState } from '@warmread/design';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { Failure } from '../api';
import { useEntitlement } from '../billing';
import type { AnalysisView } from '../history';
import { useWording, type Wording } from '../i18n';
import { useIsOnline } from '../services';
import { ReadingButton, type ReadingRoutes } from './ReadingButton';

interface ReadingFailureProps extends ReadingRoutes {
  failure: Failure;
  view: AnalysisView;
  onRetry: () => void;
  onUpgrade: () => void;
}

function describeUse(
  { dayUsed, dayLimit, monthUsed, monthLimit, resetsAt }: QuotaStatus,
  { t, format }: Wording
): string {
  const use =
    monthLimit !== null && monthUsed >= monthLimit
      ? t('reading.quota.month', { used: monthUsed, limit: monthLimit })
      : t('reading.quota.day', { used: dayUsed, limit: dayLimit });
  return `${use}\n${t('reading.quota.resets', { when: format.moment(resetsAt) })}`;
}

export function ReadingFailure({
  failure,
  view,
  onRetry,
  onUpgrade,
  ...routes
}: ReadingFailureProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { isPremium } = useEntitlement();
  const online = useIsOnline();
  const retry = (
    <Button
      label={t(online ? 'common.retry' : 'reading.needsInternet')}
      disabled={!online}
      onPress={onRetry}
    />
  );

  switch (failure.kind) {
    case 'quota': {
      const wasFree = failure.quota.tier === 'free';
      return (
        <EmptyState
          icon={Hourglass}
          color="warning"
          title={t('reading.quota.title')}
          body={describeUse(failure.quota, wording)}
        >
          {wasFree && !isPremium && <Button label={t('paywall.open')} onPress={onUpgrade} />}
          {wasFree && isPremium && (
            <ReadingButton view={view} label={t('reading.getFull')} {...routes} />
          )}
        </EmptyState>
      );
    }
    case 'declined':
      return (
        <EmptyState
          icon={MessageCircleOff}
          color="warning"
          title={t('reading.declined.title')}
          body={t('reading.declined.body')}
        >
          <ReadingButton
            view={view}
            mode="statsOnly"
            label={t('reading.declined.action')}
            {...routes}
          />
        </EmptyState>
      );
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          color="warning"
          title={t('reading.offline.title')}
          body={t('reading.offline.body')}
        >
          {retry}
        </EmptyState>
      );
    case 'busy':
      return (
        <EmptyState
          icon={CloudOff}
          color="warning"
          title={t('reading.busy.title')}
          body={
            failure.retryAt
              ? t('reading.busy.until', { when: format.moment(failure.retryAt) })
              : t('reading.busy.body')
          }
        >
          {retry}
        </EmptyState>
      );
  }
}
