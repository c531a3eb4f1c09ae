import { READING_LIMITS } from '@warmread/contracts';
import { Button, Panel, Text } from '@warmread/design';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { useOpenUrl } from '../shell';
import { useEntitlement, useQuota } from './useSubscription';

export function SubscriptionPanel({ onUpgrade }: { onUpgrade: () => void }): ReactElement {
  const { t, format } = useWording();
  const { billing, now } = useRuntime().services;
  const { isPremium, plan, expiresAt } = useEntitlement();
  const quota = useQuota();
  const openUrl = useOpenUrl();
  const tier = isPremium ? 'premium' : 'free';

  return (
    <Panel
      caption={t('settings.subscription')}
      headline={[t(`tier.${tier}`), plan && t(`plan.${plan}`)].filter(Boolean).join(' · ')}
    >
      <Text>{t(`settings.includes.${tier}`, { count: READING_LIMITS[tier].day })}</Text>
      {expiresAt !== null && new Date(expiresAt) > now() && (
        <Text>{t('settings.paidUntil', { date: format.date(expiresAt) })}</Text>
      )}
      {quota && quota.monthLimit !== null && (
        <Text variant="small">
          {t('reading.quota.month', { used: quota.monthUsed, limit: quota.monthLimit })}
        </Text>
      )}
      {!isPremium && <Button icon={Sparkles} label={t('paywall.open')} onPress={onUpgrade} />}
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('settings.manage')}
        onPress={() => openUrl(billing.manageUrl)}
      />
    </Panel>
  );
}
