import { useMutation } from '@tanstack/react-query';
import { reportReasonSchema, type ReportReason } from '@warmread/contracts';
import { Button, Choice, Dialog, IconButton, Section, Text } from '@warmread/design';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { useIsOnline, useRuntime } from '../services';
import { showToast } from '../shell';

function ReportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWording();
  const { api } = useRuntime().services;
  const online = useIsOnline();
  const [chosen, setChosen] = useState<ReportReason>();
  const report = useMutation({
    mutationFn: (reason: ReportReason) => api.report({ reason }),
    onSuccess() {
      onClose();
      showToast('success', t('report.sent'));
    },
  });

  return (
    <Dialog title={t('report.title')} onDismiss={onClose}>
      <Text>{t('report.body')}</Text>
      <Section role="radiogroup" caption={t('report.what')}>
        {reportReasonSchema.options.map(reason => (
          <Choice
            key={reason}
            title={t(`report.reason.${reason}`)}
            selected={reason === chosen}
            onSelect={() => setChosen(reason)}
          />
        ))}
      </Section>
      {report.isError && (
        <Text role="alert" color="danger">
          {t('report.failed')}
        </Text>
      )}
      <Button
        label={t(online ? 'report.send' : 'reading.needsInternet')}
        disabled={!online || !chosen}
        busy={report.isPending}
        onPress={() => chosen && report.mutate(chosen)}
      />
      <Button variant="ghost" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function ReportButton(): ReactElement {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Flag}
        color="muted"
        label={t('report.title')}
        onPress={() => setOpen(true)}
      />
      {open && <ReportDialog onClose={() => setOpen(false)} />}
    </>
  );
}
