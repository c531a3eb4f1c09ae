import { useIsFocused } from '@react-navigation/native';
import { readingsLeft, type QuotaStatus, type ReadingMode } from '@warmread/contracts';
import { Button, Dialog, Text } from '@warmread/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';

import { failureOf } from '../api';
import { useQuota } from '../billing';
import type { AnalysisView } from '../history';
import { useWording, type Wording } from '../i18n';
import { useOpenChat } from '../importing';
import { useIsOnline, useRuntime } from '../services';
import { useLatestAttempt } from './attempts';
import { DraftActions } from './DraftActions';
import { ModeChooser } from './ModeChooser';
import { useDraft } from './useDraft';

/** Where asking for a reading can lead. */
export interface ReadingRoutes {
  onConsent: () => void;
  onImport: () => void;
  onOpenReading: (readingId: string) => void;
}

interface ReadingButtonProps extends ReadingRoutes {
  view: AnalysisView;
  label: string;
  /** Preselected in place of the remembered choice. */
  mode?: ReadingMode;
}

function CompactConfirm({
  view,
  mode,
  onImport,
  onOpenReading,
  onClose,
}: ReadingButtonProps & { onClose: () => void }): ReactElement | null {
  const { t } = useWording();
  const onSent = (readingId: string): void => {
    onClose();
    onOpenReading(readingId);
  };
  const draft = useDraft(view, onSent, mode);
  // Steps aside while the file is chosen again, and is back afterwards as it was.
  if (!useIsFocused()) return null;
  return (
    <Dialog title={t('consent.confirmTitle')} onDismiss={onClose}>
      <ModeChooser draft={draft} />
      <DraftActions draft={draft} sendLabel={t('consent.send')} onImport={onImport} />
      <Button variant="ghost" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

function describeQuota(quota: QuotaStatus | undefined, { t, format }: Wording): string {
  if (!quota) return t('reading.youChoose');
  const left = readingsLeft(quota);
  return left > 0
    ? t(`reading.left.${quota.tier}`, { left, limit: quota.dayLimit })
    : t('reading.noneLeft', { when: format.moment(quota.resetsAt) });
}

/** Leads to Consent the first time and to the compact confirm after that. */
export function ReadingButton(props: ReadingButtonProps): ReactElement {
  const { view, label, onConsent, onOpenReading } = props;
  const wording = useWording();
  const { t } = wording;
  const { consent } = useRuntime();
  const online = useIsOnline();
  const quota = useQuota();
  const attempt = useLatestAttempt(view.analysis);
  const [confirming, setConfirming] = useState(false);
  // Has the sample's messages ready by the time that they are asked for.
  useOpenChat(view.analysis);

  const underWay = attempt?.status === 'pending' ? attempt.variables : undefined;
  const press = (): void => {
    if (underWay) onOpenReading(underWay.idempotencyKey);
    else if (consent.getState().agreedAt === null) onConsent();
    else setConfirming(true);
  };

  return (
    <>
      {attempt?.error && failureOf(attempt.error).kind === 'busy' && (
        <Text role="alert" variant="label" color="warning" centered>
          {t('reading.didNotArrive')}
        </Text>
      )}
      {online ? (
        <Button icon={Sparkles} label={underWay ? t('reading.underWay') : label} onPress={press} />
      ) : (
        <Button disabled icon={WifiOff} label={t('reading.needsInternet')} onPress={press} />
      )}
      <Text variant="small" centered>
        {online ? describeQuota(quota, wording) : t('reading.statsWorkOffline')}
      </Text>
      {confirming && <CompactConfirm {...props} onClose={() => setConfirming(false)} />}
    </>
  );
}
