import type { ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that can't be undone. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text>{body}</Text>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
    </Dialog>
  );
}
