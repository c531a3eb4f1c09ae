import { Panel, Text } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { CardProps } from './cardProps';
import { leadOf } from './lead';
import { SideBars } from './sides';

export function StyleCard({ analysis, name }: CardProps): ReactElement {
  const { t, format } = useWording();
  const { stats, stickersKnown } = analysis;
  const questions = { self: stats.questionPctSelf, other: stats.questionPctOther };
  const emoji = { self: stats.emojiPctSelf, other: stats.emojiPctOther };
  const lead = questions.self + questions.other === 0 ? 'none' : leadOf(questions);
  return (
    <Panel caption={t('stats.style.title')} headline={t(`stats.style.${lead}`, { name })}>
      <SideBars
        label={t('stats.style.questions')}
        name={name}
        values={questions}
        write={format.percent}
      />
      <SideBars label={t('stats.style.emoji')} name={name} values={emoji} write={format.percent} />
      {!stickersKnown && <Text variant="small">{t('stats.style.stickersUnknown')}</Text>}
    </Panel>
  );
}
