import { useMutation } from '@tanstack/react-query';
import { Button, Checkbox, Text } from '@warmread/design';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';

import type { AnalysisView } from '../history';
import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { ShareCard, STORY_SIZE } from '../sharing';
import { Page, showToast } from '../shell';

interface ShareScreenProps {
  view: AnalysisView;
  readingId?: string;
  onBack: () => void;
}

export function ShareScreen({
  view: { analysis, readings, name },
  readingId,
  onBack,
}: ShareScreenProps): ReactElement {
  const { t } = useWording();
  const { imageSharing } = useRuntime().services;
  const card = useRef<View>(null);
  const [named, setNamed] = useState(false);
  const names = named
    ? { self: analysis.selfName, other: name }
    : { self: t('share.me'), other: t('share.them') };
  const share = useMutation({
    mutationFn: (shown: View) => imageSharing.shareView(shown, STORY_SIZE),
    onError: () => showToast('error', t('share.failed')),
  });

  return (
    <Page
      title={t('share.title')}
      footer={
        <>
          <Checkbox label={t('share.showNames')} checked={named} onChange={setNamed} />
          <Button
            icon={Share}
            label={t('share.send')}
            busy={share.isPending}
            onPress={() => card.current && share.mutate(card.current)}
          />
        </>
      }
      onBack={onBack}
    >
      <ShareCard
        ref={card}
        analysis={analysis}
        reading={readings.find(({ id }) => id === readingId)}
        names={names}
      />
      <Text variant="small" centered>
        {t('share.noMessages')}
      </Text>
    </Page>
  );
}
