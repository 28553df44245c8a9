import { useLocalization } from '../modules/localization/useLocalization';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Asks before an action that loses something. `children` go above the two buttons. */
export function ConfirmDialog({ confirmLabel, cancelLabel, isBusy, onConfirm, onCancel, children, ...dialogProps }) {
  const { t } = useLocalization();
  return (
    <Dialog icon="warning" tone="danger" onRequestClose={onCancel} {...dialogProps}>
      {children}
      <Button variant="danger" label={confirmLabel} isDisabled={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} isDisabled={isBusy} onPress={onCancel} />
    </Dialog>
  );
}
