import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ConfirmDialog } from '@warmread/design';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';

/** While active, leaving the screen by any route asks before typed text is lost. */
export function DiscardGuard({ active }: { active: boolean }): ReactElement | null {
  const { t } = useWording();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmDialog
        title={t('discard.title')}
        body={t('discard.body')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onCancel={() => setLeaving(null)}
      />
    )
  );
}
