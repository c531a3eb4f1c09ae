import { Icon, IconButton, Row, Section, Text } from '@warmread/design';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { DeleteAnalysisButton, ReadingRow, type AnalysisView } from '../history';
import { useWording } from '../i18n';
import { appOf, SkippedNote } from '../importing';
import { ReadingButton, type ReadingRoutes } from '../reading';
import { Page } from '../shell';
import { StatCards } from '../stats';

/** The rest are in History. */
const READINGS_SHOWN = 3;

interface StatsScreenProps extends ReadingRoutes {
  view: AnalysisView;
  onPatterns: () => void;
  onShare: () => void;
  onBack: () => void;
}

export function StatsScreen({
  view,
  onPatterns,
  onShare,
  onBack,
  ...routes
}: StatsScreenProps): ReactElement {
  const { t, format } = useWording();
  const { analysis, name, readings, previous } = view;
  const source = analysis.isSample
    ? t('common.sample')
    : t(`messenger.${appOf(analysis.messenger)}`);

  return (
    <Page
      title={name}
      actions={
        <>
          <IconButton icon={Share} color="muted" label={t('share.title')} onPress={onShare} />
          <DeleteAnalysisButton view={view} onDeleted={onBack} />
        </>
      }
      footer={<ReadingButton view={view} label={t('reading.get')} {...routes} />}
      onBack={onBack}
    >
      <Text variant="small" centered>
        {source} · {format.range(analysis.firstMessageAt, analysis.lastMessageAt)}
      </Text>
      <SkippedNote count={analysis.skipped} />
      <StatCards analysis={analysis} name={name} previous={previous} />
      <Row
        title={t('patterns.title')}
        detail={t('patterns.teaser')}
        leading={<Icon glyph={ChartColumn} color="accent" />}
        onPress={onPatterns}
      />
      {readings.length > 0 && (
        <Section caption={t('stats.latestReadings')}>
          {readings.slice(0, READINGS_SHOWN).map(reading => (
            <ReadingRow
              key={reading.id}
              reading={reading}
              onPress={() => routes.onOpenReading(reading.id)}
            />
          ))}
        </Section>
      )}
    </Page>
  );
}
