import { Button, Text } from '@warmread/design';
import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { useChooseFile } from '../importing';
import { useIsOnline, useRuntime } from '../services';
import { PreviewSheet } from './PreviewSheet';
import type { Draft } from './useDraft';

interface DraftActionsProps {
  draft: Draft;
  sendLabel: string;
  onImport: () => void;
}

export function DraftActions({ draft, sendLabel, onImport }: DraftActionsProps): ReactElement {
  const { t } = useWording();
  const { subscription } = useRuntime();
  const online = useIsOnline();
  const chooseFile = useChooseFile(onImport);
  const [previewing, setPreviewing] = useState(false);
  const preview = (): void => {
    draft.markPreviewed();
    setPreviewing(true);
  };

  if (!draft.request)
    return <Button icon={FileUp} label={t('consent.chooseAgain')} onPress={chooseFile} />;
  return (
    <>
      <Button variant="secondary" icon={Eye} label={t('preview.open')} onPress={preview} />
      <Button
        label={online ? sendLabel : t('reading.needsInternet')}
        disabled={!online || draft.needsPreview || draft.needsProof}
        onPress={draft.send}
      />
      {draft.needsPreview && (
        <Text variant="small" centered>
          {t('consent.previewFirst')}
        </Text>
      )}
      {online && draft.needsProof && (
        <Button
          variant="ghost"
          label={t('consent.needsProof')}
          onPress={() => void subscription.refresh()}
        />
      )}
      {previewing && (
        <PreviewSheet draft={draft} request={draft.request} onClose={() => setPreviewing(false)} />
      )}
    </>
  );
}
