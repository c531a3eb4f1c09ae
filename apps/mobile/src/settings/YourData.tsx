import { Icon, Row, Section } from '@warmread/design';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../i18n';
import { NO_CONSENT } from '../reading';
import { useRuntime } from '../services';
import { DeleteButton, showToast } from '../shell';

export function YourData(): ReactElement {
  const { t, format } = useWording();
  const { consent, history } = useRuntime();
  const { agreedAt, defaultMode } = useStore(consent);

  const resetConsent = (): void => {
    consent.setState(NO_CONSENT);
    showToast('success', t('settings.consentWasReset'));
  };
  const afterDeleteAll = (): void => {
    consent.setState(NO_CONSENT);
    showToast('success', t('delete.allDone'));
  };

  return (
    <Section caption={t('settings.data')}>
      <Row
        title={t('settings.resetConsent')}
        detail={
          agreedAt
            ? t('settings.agreed', {
                mode: t(`consent.${defaultMode}.title`),
                date: format.day(agreedAt),
              })
            : t('settings.notAgreed')
        }
        leading={<Icon glyph={RotateCcw} color="accent" />}
        onPress={resetConsent}
      />
      <DeleteButton
        row
        label={t('delete.all')}
        question={t('delete.allQuestion')}
        consequence={t('delete.allGoes')}
        onDelete={history.deleteAll}
        onDeleted={afterDeleteAll}
      />
    </Section>
  );
}
