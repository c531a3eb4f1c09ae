import { Avatar, Icon, Row, Skeleton } from '@warmread/design';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { useWording, type Wording } from '../i18n';
import { appOf } from '../importing';
import { useRuntime } from '../services';
import { DeleteButton } from '../shell';
import { SAMPLE_OWNER, type Analysis, type OwnerId, type Person, type Reading } from '../storage';
import { useOwner } from './queries';
import type { NamedAnalysis } from './views';

interface RowProps {
  onPress: () => void;
}

const joined = (...parts: string[]): string => parts.join(' · ');

function describe({ isSample, messenger, stats }: Analysis, { t }: Wording): string {
  return joined(
    isSample ? t('common.sample') : t(`messenger.${appOf(messenger)}`),
    t('common.messages', { count: stats.countSelf + stats.countOther })
  );
}

export function ownerName(
  ownerId: OwnerId,
  person: Person | null | undefined,
  { t }: Wording
): string {
  return person?.nickname ?? t(ownerId === SAMPLE_OWNER ? 'common.sample' : 'history.unreadable');
}

export function RecentRow({ analysis, name, onPress }: NamedAnalysis & RowProps): ReactElement {
  const wording = useWording();
  const detail = joined(describe(analysis, wording), wording.format.day(analysis.createdAt));
  return <Row title={name} detail={detail} leading={<Avatar name={name} />} onPress={onPress} />;
}

export function ExportRow({ analysis, onPress }: { analysis: Analysis } & RowProps): ReactElement {
  const wording = useWording();
  return (
    <Row
      title={wording.format.range(analysis.firstMessageAt, analysis.lastMessageAt)}
      detail={describe(analysis, wording)}
      leading={<Icon glyph={FileText} color="accent" />}
      onPress={onPress}
    />
  );
}

export function ReadingRow({ reading, onPress }: { reading: Reading } & RowProps): ReactElement {
  const { t, format } = useWording();
  const { history } = useRuntime();
  const date = format.day(reading.createdAt);
  return (
    <Row
      title={joined(t(`reading.level.${reading.level}`), t(`reading.type.${reading.type}`))}
      detail={joined(date, t(`reading.mode.${reading.mode}`))}
      leading={<Avatar score={reading.score} />}
      action={
        <DeleteButton
          label={t('delete.reading')}
          question={t('delete.readingQuestion')}
          consequence={t('delete.readingGoes', { date, score: reading.score })}
          onDelete={() => history.deleteReading(reading.id)}
        />
      }
      onPress={onPress}
    />
  );
}

/** Reads its own records, so that a long history loads only the rows in view. */
export function OwnerRow({ ownerId, onPress }: { ownerId: OwnerId } & RowProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { data, isPending } = useOwner(ownerId, 1);
  if (isPending) return <Skeleton />;

  const name = ownerName(ownerId, data?.person, wording);
  const reading = data?.readings[0];
  const latest = reading ?? data?.analyses[0];
  const status = reading ? t(`reading.level.${reading.level}`) : t('history.noReading');
  return (
    <Row
      title={name}
      detail={latest && joined(status, format.day(latest.createdAt))}
      leading={reading ? <Avatar score={reading.score} /> : <Avatar name={name} />}
      onPress={onPress}
    />
  );
}
