import type { Refusal } from '@warmread/chat';
import { Button, EmptyState, ProgressBar, Screen, Text } from '@warmread/design';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import { useChooseFile } from '../importing';

interface ImportScreenProps {
  percent: number;
  refusal?: Refusal;
  onBack: () => void;
}

export function ImportScreen({ percent, refusal, onBack }: ImportScreenProps): ReactElement {
  const { t, format } = useWording();
  const chooseFile = useChooseFile();

  return (
    <Screen
      title={t('import.title')}
      footer={
        <>
          {refusal && <Button icon={FileUp} label={t('home.chooseFile')} onPress={chooseFile} />}
          <Button
            variant="secondary"
            label={t(refusal ? 'common.back' : 'common.cancel')}
            onPress={onBack}
          />
        </>
      }
    >
      {refusal ? (
        <EmptyState
          icon={FileX}
          color="danger"
          title={t(`import.refusal.${refusal.code}.title`)}
          body={t(`import.refusal.${refusal.code}.body`, { senders: refusal.senders.join(', ') })}
        />
      ) : (
        <EmptyState icon={FileSearch} title={t('import.reading')} body={t('import.staysHere')}>
          <ProgressBar label={t('import.reading')} percent={percent} />
          <Text variant="label" color="muted" centered>
            {format.percent(percent, 0)}
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}
