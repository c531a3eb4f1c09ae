import type { UseQueryResult } from '@tanstack/react-query';
import { Button, EmptyState, Skeleton } from '@warmread/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import { Page } from './Page';

export function StorageError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useWording();
  return (
    <EmptyState
      icon={CircleAlert}
      color="danger"
      title={t('storage.readTitle')}
      body={t('storage.readBody')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface MissingPageProps {
  query: UseQueryResult;
  onBack: () => void;
}

/** Takes the place of a screen whose record is loading, can't be read or has been deleted. */
export function MissingPage({ query, onBack }: MissingPageProps): ReactElement {
  const { t } = useWording();
  return (
    <Page onBack={onBack}>
      {query.isPending && [0, 1, 2].map(panel => <Skeleton key={panel} height={132} />)}
      {query.isError && <StorageError onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState icon={SearchX} title={t('storage.goneTitle')} body={t('storage.goneBody')} />
      )}
    </Page>
  );
}
