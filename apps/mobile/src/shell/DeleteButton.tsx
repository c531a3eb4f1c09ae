import { ConfirmDialog, Icon, IconButton, Row } from '@warmread/design';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';

interface DeleteButtonProps {
  label: string;
  question: string;
  /** Says all that goes. */
  consequence: string;
  /** A row with its label, in place of a bare icon. */
  row?: boolean;
  /** Resolves to whether it went through. */
  onDelete: () => Promise<boolean>;
  onDeleted?: () => void;
}

/** Every delete in the app goes through this, and so asks first. */
export function DeleteButton({
  label,
  question,
  consequence,
  row,
  onDelete,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  const ask = (): void => setAsking(true);
  const confirm = async (): Promise<void> => {
    setAsking(false);
    if (await onDelete()) onDeleted?.();
  };

  return (
    <>
      {row ? (
        <Row
          title={label}
          titleColor="danger"
          leading={<Icon glyph={Trash} color="danger" />}
          onPress={ask}
        />
      ) : (
        <IconButton icon={Trash} color="muted" label={label} onPress={ask} />
      )}
      {asking && (
        <ConfirmDialog
          title={question}
          body={consequence}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.cancel')}
          onConfirm={() => void confirm()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
