import type { ReadingRequest } from '@warmread/contracts';
import { Section, Table, Text } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import { appOf } from '../importing';
import { timeOfDayHeadline } from '../stats';

const COLUMNS = [
  { title: 'A', color: 'self' },
  { title: 'B', color: 'other' },
] as const;

/** All of a request but its messages, in words. */
export function RequestStats({ request }: { request: ReadingRequest }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { stats } = request;
  const rows = [
    {
      label: t('stats.messages.title'),
      cells: [stats.countSelf, stats.countOther].map(format.number),
    },
    {
      label: t('stats.reply.title'),
      cells: [stats.medianReplySelfSec, stats.medianReplyOtherSec].map(format.duration),
    },
    {
      label: t('stats.starts.label'),
      cells: [stats.starterSelf, stats.starterOther].map(format.number),
    },
    {
      label: t('stats.style.questions'),
      cells: [format.percent(stats.questionPctSelf), format.percent(stats.questionPctOther)],
    },
    {
      label: t('stats.style.emoji'),
      cells: [format.percent(stats.emojiPctSelf), format.percent(stats.emojiPctOther)],
    },
    ...stats.weekly.map(({ weekStart, self, other }) => ({
      label: t('stats.weekly.weekOf', { date: format.day(weekStart) }),
      cells: [self, other].map(format.number),
    })),
  ];

  return (
    <>
      <Table columns={COLUMNS} rows={rows} />
      <Section caption={t('stats.hours.title')}>
        <Text>{timeOfDayHeadline(stats, wording)}</Text>
        <Text variant="small">
          {t('preview.byHour', { counts: stats.hourHistogram.join(', ') })}
        </Text>
      </Section>
      <Section caption={t('preview.about')}>
        <Text>{t(`messenger.${appOf(request.messenger)}`)}</Text>
        <Text>{format.range(request.firstMessageAt, request.lastMessageAt)}</Text>
        <Text>{t('preview.language', { tag: request.language })}</Text>
        <Text>{t('preview.installId', { id: request.installId })}</Text>
        {request.subscriberId ? (
          <Text>{t('preview.subscriberId', { id: request.subscriberId })}</Text>
        ) : null}
      </Section>
    </>
  );
}
