import type { BySide } from '@warmread/contracts';
import { Panel, Text } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import { leadOf, SideBars } from '../stats';

interface HabitCardProps {
  habit: 'followUps' | 'lastWord' | 'messageLength';
  values: BySide<number>;
  name: string;
}

/** One number for each side, and who leads in it. */
export function HabitCard({ habit, values, name }: HabitCardProps): ReactElement {
  const { t } = useWording();
  const lead = values.self + values.other === 0 ? 'none' : leadOf(values);
  return (
    <Panel
      caption={t(`patterns.${habit}.title`)}
      headline={t(`patterns.${habit}.${lead}`, { name })}
    >
      <SideBars name={name} values={values} />
      <Text variant="small">{t(`patterns.${habit}.meaning`)}</Text>
    </Panel>
  );
}
