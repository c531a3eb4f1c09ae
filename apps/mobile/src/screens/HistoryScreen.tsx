import { Button, EmptyState } from '@warmread/design';
import FileUp from 'lucide-react-native/icons/file-up';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { OwnerRow, RowList, useOwners } from '../history';
import { useWording } from '../i18n';
import { useChooseFile } from '../importing';
import { Page } from '../shell';
import type { OwnerId } from '../storage';

interface HistoryScreenProps {
  onOpenOwner: (ownerId: OwnerId) => void;
  onImport: () => void;
  onBack: () => void;
}

export function HistoryScreen({ onOpenOwner, onImport, onBack }: HistoryScreenProps): ReactElement {
  const { t } = useWording();
  const { data: owners } = useOwners();
  const chooseFile = useChooseFile(onImport);
  const empty = owners?.length === 0;

  return (
    <Page title={t('history.title')} list={!empty} onBack={onBack}>
      {empty ? (
        <EmptyState
          icon={RotateCcwClock}
          title={t('history.emptyTitle')}
          body={t('history.emptyBody')}
        >
          <Button icon={FileUp} label={t('home.chooseFile')} onPress={chooseFile} />
        </EmptyState>
      ) : (
        <RowList
          data={owners ?? []}
          keyExtractor={ownerId => ownerId}
          renderRow={ownerId => <OwnerRow ownerId={ownerId} onPress={() => onOpenOwner(ownerId)} />}
        />
      )}
    </Page>
  );
}
