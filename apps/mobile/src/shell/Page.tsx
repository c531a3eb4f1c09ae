import { IconButton, Screen, type ScreenProps } from '@warmread/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';

interface PageProps extends Omit<ScreenProps, 'leading'> {
  onBack: () => void;
}

/** A screen with a way back. */
export function Page({ onBack, ...screen }: PageProps): ReactElement {
  const { t } = useWording();
  return (
    <Screen
      leading={<IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      {...screen}
    />
  );
}
