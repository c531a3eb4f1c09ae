import type { Plan } from '@warmread/contracts';
import { Button, Choice, Note, Section, Skeleton } from '@warmread/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { Storefront } from './useStorefront';

interface PlanChooserProps {
  offers: Storefront['offers'];
  selected: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export function PlanChooser({ offers, selected, onSelect }: PlanChooserProps): ReactElement {
  const { t } = useWording();
  if (offers.isPending) return <Skeleton height={200} />;
  if (!offers.data?.length) {
    return (
      <>
        <Note icon={CircleAlert} color="warning" text={t('paywall.noPlans')} />
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => void offers.refetch()}
        />
      </>
    );
  }
  return (
    <Section role="radiogroup" caption={t('paywall.plans')}>
      {offers.data.map(({ plan, price }) => (
        <Choice
          key={plan}
          title={t(`paywall.price.${plan}`, { price })}
          detail={t(`plan.${plan}`)}
          badge={plan === 'yearly' ? t('paywall.bestValue') : undefined}
          selected={plan === selected}
          onSelect={() => onSelect(plan)}
        />
      ))}
    </Section>
  );
}
