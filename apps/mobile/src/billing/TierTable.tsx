import { READING_LIMITS } from '@warmread/contracts';
import { Icon, Panel, Table, Text, type TableCell } from '@warmread/design';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';

export function TierTable(): ReactElement {
  const { t, format } = useWording();
  const { free, premium } = READING_LIMITS;
  const yes: TableCell = {
    picture: <Icon glyph={Check} color="success" />,
    spoken: t('paywall.included'),
  };
  const no: TableCell = {
    picture: <Icon glyph={Minus} color="muted" />,
    spoken: t('paywall.notIncluded'),
  };
  return (
    <Panel>
      <Table
        columns={[
          { title: t('tier.free'), color: 'body' },
          { title: t('tier.premium'), color: 'accent' },
        ]}
        rows={[
          { label: t('paywall.statistics'), cells: [yes, yes] },
          { label: t('paywall.readingsADay'), cells: [free.day, premium.day].map(format.number) },
          { label: t('paywall.reasons'), cells: [1, 3].map(format.number) },
          { label: t('reading.nextMessage'), cells: [no, yes] },
          { label: t('reading.keepInMind'), cells: [no, yes] },
          { label: t('person.graph'), cells: [no, yes] },
        ]}
      />
      <Text variant="small">
        {t('reading.unlocksNewOnes')} {t('paywall.limits', { count: premium.month })}
      </Text>
    </Panel>
  );
}
