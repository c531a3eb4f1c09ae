import { Button, Panel, Section, Text } from '@warmread/design';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { useEntitlement } from '../billing';
import {
  EditPersonButton,
  ExportRow,
  LockedScoreGraph,
  ownerName,
  ReadingRow,
  RowList,
  ScoreGraph,
  useOwner,
} from '../history';
import { useWording } from '../i18n';
import { useChooseFile } from '../importing';
import { useRuntime } from '../services';
import { DeleteButton, MissingPage, Page } from '../shell';
import type { Analysis, OwnerId, Reading } from '../storage';

/** A string is a caption. */
type Item = string | Reading | Analysis;

const captioned = (caption: string, rows: readonly Item[]): Item[] =>
  rows.length > 0 ? [caption, ...rows] : [];

interface PersonScreenProps {
  ownerId: OwnerId;
  onOpenAnalysis: (analysisId: string) => void;
  onOpenReading: (reading: Reading) => void;
  onImport: () => void;
  onUpgrade: () => void;
  onBack: () => void;
}

export function PersonScreen({
  ownerId,
  onOpenAnalysis,
  onOpenReading,
  onImport,
  onUpgrade,
  onBack,
}: PersonScreenProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { history } = useRuntime();
  const { isPremium } = useEntitlement();
  const chooseFile = useChooseFile(onImport);
  const owner = useOwner(ownerId);
  if (!owner.data) return <MissingPage query={owner} onBack={onBack} />;

  const { person, analyses, readings } = owner.data;
  const name = ownerName(ownerId, person, wording);
  const hasReadings = readings.length > 0;
  const items = [
    ...captioned(t('person.readings'), readings),
    ...captioned(t('person.exports'), analyses),
  ];
  const graph = isPremium ? (
    <ScoreGraph owner={owner.data} />
  ) : (
    <LockedScoreGraph onUnlock={onUpgrade} />
  );
  const noReadings = (
    <Panel caption={t('person.graph')} headline={t('history.noReading')}>
      <Text>{t('person.noReadingsBody')}</Text>
    </Panel>
  );

  const renderRow = (item: Item): ReactElement => {
    if (typeof item === 'string') return <Section caption={item} />;
    return 'score' in item ? (
      <ReadingRow key={item.id} reading={item} onPress={() => onOpenReading(item)} />
    ) : (
      <ExportRow analysis={item} onPress={() => onOpenAnalysis(item.id)} />
    );
  };

  return (
    <Page
      list
      title={name}
      actions={
        <>
          {person && <EditPersonButton person={person} />}
          <DeleteButton
            label={t('delete.person', { name })}
            question={t('delete.personQuestion', { name })}
            consequence={t('delete.personGoes', {
              chats: t('delete.chats', { count: analyses.length }),
              readings: t('delete.readings', { count: readings.length }),
            })}
            onDelete={() => history.deleteOwner(ownerId)}
            onDeleted={onBack}
          />
        </>
      }
      footer={
        person && (
          <Button
            variant="secondary"
            icon={FileUp}
            label={t('person.addExport')}
            onPress={chooseFile}
          />
        )
      }
      onBack={onBack}
    >
      <RowList
        header={hasReadings ? graph : noReadings}
        data={items}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        renderRow={renderRow}
      />
    </Page>
  );
}
