import { Button, IconButton, Panel, Screen, Section, Skeleton, Text } from '@warmread/design';
import FileUp from 'lucide-react-native/icons/file-up';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { RecentRow, RowList, useRecent } from '../history';
import { useWording } from '../i18n';
import { ExportSteps, useChooseFile } from '../importing';
import { StorageError, Wordmark } from '../shell';

interface HomeScreenProps {
  onImport: () => void;
  onSample: () => void;
  onOpenAnalysis: (analysisId: string) => void;
  onHistory: () => void;
  onSettings: () => void;
}

export function HomeScreen({
  onImport,
  onSample,
  onOpenAnalysis,
  onHistory,
  onSettings,
}: HomeScreenProps): ReactElement {
  const { t } = useWording();
  const recent = useRecent();
  const chooseFile = useChooseFile(onImport);

  const header = (
    <>
      <Text variant="title" role="heading">
        {t('home.title')}
      </Text>
      <Text>{t('home.intro')}</Text>
      <Button icon={FileUp} label={t('home.chooseFile')} onPress={chooseFile} />
      <Button variant="secondary" label={t('home.sample')} onPress={onSample} />
      <Section caption={t('home.recent')}>
        {recent.isPending && <Skeleton />}
        {recent.isError && <StorageError onRetry={() => void recent.refetch()} />}
        {recent.data?.length === 0 && (
          <Panel>
            <Text variant="strong">{t('home.emptyTitle')}</Text>
            <Text variant="small">{t('home.emptyBody')}</Text>
          </Panel>
        )}
      </Section>
    </>
  );

  return (
    <Screen
      list
      leading={<Wordmark />}
      actions={
        <>
          <IconButton icon={RotateCcwClock} label={t('history.title')} onPress={onHistory} />
          <IconButton icon={Settings} label={t('settings.title')} onPress={onSettings} />
        </>
      }
    >
      <RowList
        header={header}
        data={recent.data ?? []}
        keyExtractor={({ analysis }) => analysis.id}
        renderRow={item => <RecentRow {...item} onPress={() => onOpenAnalysis(item.analysis.id)} />}
        footer={<ExportSteps />}
      />
    </Screen>
  );
}
