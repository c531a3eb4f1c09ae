import { Note } from '@warmread/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';

export function SkippedNote({ count }: { count: number }): ReactElement | null {
  const { t } = useWording();
  return count > 0 ? (
    <Note icon={TriangleAlert} color="warning" text={t('import.skipped', { count })} />
  ) : null;
}
