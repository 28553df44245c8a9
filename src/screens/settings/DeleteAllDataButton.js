import { useState } from 'react';
import { Button } from '../../components/Button';
import { DeletionDialog } from '../../components/DeletionDialog';
import { useHistory } from '../../modules/history/useHistory';
import { useLocalization } from '../../modules/localization/useLocalization';
import { useSettings } from '../../modules/settings/useSettings';
import { deleteAllData } from '../../modules/storage/deleteAllData';

/** Deleting resets `safetyAcknowledgedAt`, and RootNavigator then returns to the safety notice. */
export function DeleteAllDataButton() {
  const { t } = useLocalization();
  const { clearHistory } = useHistory();
  const { deleteSettings } = useSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={t('settings.deleteAll.open')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeletionDialog
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          failureMessage={t('settings.deleteAll.failed')}
          onDelete={() => deleteAllData({ clearHistory, deleteSettings })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
