import { Button, Panel, Text } from '@warmread/design';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import type { AnalysisView } from '../history';
import { useWording } from '../i18n';
import { useChooseFile, useOpenChat } from '../importing';
import { LivePatterns, PatternCards } from '../patterns';
import { Page } from '../shell';

interface PatternsScreenProps {
  view: AnalysisView;
  onImport: () => void;
  onBack: () => void;
}

export function PatternsScreen({
  view: { analysis, name },
  onImport,
  onBack,
}: PatternsScreenProps): ReactElement {
  const { t } = useWording();
  const openChat = useOpenChat(analysis);
  const chooseFile = useChooseFile(onImport);

  return (
    <Page title={t('patterns.title')} onBack={onBack}>
      {openChat ? (
        <LivePatterns analysis={analysis} openChat={openChat} name={name} />
      ) : (
        <>
          <PatternCards patterns={analysis.patterns} name={name} />
          <Panel caption={t('patterns.word.title')}>
            <Text>{t('patterns.needsFile')}</Text>
            <Button
              variant="secondary"
              icon={FileUp}
              label={t('consent.chooseAgain')}
              onPress={chooseFile}
            />
          </Panel>
        </>
      )}
    </Page>
  );
}
