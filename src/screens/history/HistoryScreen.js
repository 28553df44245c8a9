import { useMemo, useState } from 'react';
import { DeletionDialog } from '../../components/DeletionDialog';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { filterAttempts } from '../../modules/history/attemptFilters';
import { useDeferredHistory } from '../../modules/history/useHistory';
import { useLocalization } from '../../modules/localization/useLocalization';
import { AttemptList } from './AttemptList';
import { EmptyFilter, EmptyHistory } from './EmptyStates';
import { FilterBar } from './FilterBar';
import { HistorySummary } from './HistorySummary';

export function HistoryScreen() {
  const { t } = useLocalization();
  const { attempts, isLoaded, hasWriteFailed, retrySave, clearHistory } = useDeferredHistory();
  const [filter, setFilter] = useState('all');
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const filteredAttempts = useMemo(() => filterAttempts(attempts, filter), [attempts, filter]);

  async function clearHistoryAndFilter() {
    const isCleared = await clearHistory();
    if (isCleared) {
      setFilter('all');
    }
    return isCleared;
  }

  return (
    <>
      {isLoaded && attempts.length === 0 && <EmptyHistory />}
      {attempts.length > 0 && <FilterBar selectedFilter={filter} onSelect={setFilter} />}
      {attempts.length > 0 && filteredAttempts.length === 0 && (
        <EmptyFilter category={filter} onShowAll={() => setFilter('all')} />
      )}
      {filteredAttempts.length > 0 && (
        <AttemptList
          key={filter}
          attempts={filteredAttempts}
          header={
            <HistorySummary attempts={filteredAttempts} onClear={() => setIsClearDialogOpen(true)}>
              {hasWriteFailed && <SaveFailureNotice message={t('history.saveFailed')} onRetry={retrySave} />}
            </HistorySummary>
          }
        />
      )}
      {isClearDialogOpen && (
        <DeletionDialog
          title={t('history.clear.title')}
          message={t('history.clear.message')}
          confirmLabel={t('history.clear.confirm')}
          failureMessage={t('history.clear.failed')}
          onDelete={clearHistoryAndFilter}
          onClose={() => setIsClearDialogOpen(false)}
        />
      )}
    </>
  );
}
