import type { Plan } from '@warmread/contracts';
import { Button, IconButton, Screen, Text } from '@warmread/design';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { PlanChooser, TierTable, useEntitlement, useStorefront } from '../billing';
import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { LegalLinks, showToast } from '../shell';

interface PaywallScreenProps {
  onClose: () => void;
}

export function PaywallScreen({ onClose }: PaywallScreenProps): ReactElement {
  const { t } = useWording();
  const { platform } = useRuntime().services.appInfo;
  const { offers, busy, outcome, purchase, restore } = useStorefront();
  const [chosen, setChosen] = useState<Plan>();
  const offer = offers.data?.find(({ plan }) => plan === chosen) ?? offers.data?.[0];

  // However Premium arrives: bought, restored, or approved after pending.
  const { isPremium } = useEntitlement();
  const welcome = useEffectEvent(() => {
    showToast('success', t('paywall.unlocked'));
    onClose();
  });
  useEffect(() => {
    if (isPremium) welcome();
  }, [isPremium]);

  return (
    <Screen
      leading={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      actions={
        <Button variant="ghost" label={t('paywall.restore')} disabled={busy} onPress={restore} />
      }
      footer={
        <>
          {outcome && (
            <Text
              role="alert"
              variant="label"
              color={outcome === 'failed' || outcome === 'restoreFailed' ? 'danger' : 'text'}
              centered
            >
              {t(`paywall.outcome.${outcome}`)}
            </Text>
          )}
          <Button
            label={t('paywall.subscribe')}
            disabled={!offer}
            busy={busy}
            onPress={() => offer && purchase(offer.plan)}
          />
          {offer && (
            <Text variant="small" centered>
              {t('paywall.renewal', {
                price: t(`paywall.price.${offer.plan}`, { price: offer.price }),
              })}{' '}
              {t(`paywall.cancel.${platform}`)}
            </Text>
          )}
          <LegalLinks />
        </>
      }
    >
      <Text variant="title" role="heading">
        {t('paywall.title')}
      </Text>
      <TierTable />
      <PlanChooser offers={offers} selected={offer?.plan} onSelect={setChosen} />
    </Screen>
  );
}
