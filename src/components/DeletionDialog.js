import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { FailureCallout } from './FailureCallout';

/**
 * Asks before deleting stored data. `onDelete` resolves to whether it succeeded; if it did not, the dialog stays open
 * with `failureMessage`.
 */
export function DeletionDialog({ failureMessage, onDelete, onClose, ...dialogProps }) {
  const [status, setStatus] = useState('asking');

  async function confirmDeletion() {
    setStatus('deleting');
    if (await onDelete()) {
      onClose();
    } else {
      setStatus('failed');
    }
  }

  return (
    <ConfirmDialog
      icon="trash"
      isBusy={status === 'deleting'}
      onConfirm={confirmDeletion}
      // Closing during the deletion would hide its failure.
      onCancel={() => status !== 'deleting' && onClose()}
      {...dialogProps}
    >
      {status === 'failed' && <FailureCallout message={failureMessage} />}
    </ConfirmDialog>
  );
}
