import { Footnote, SectionTitle } from '@/components/design';
import { useConfirmedDelete } from '@/hooks/use-confirmed-delete';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import type { RunTask } from '@/hooks/use-task';
import { selectImports } from '@/lib/store/selectors/import-selectors';
import { deleteImport } from '@/lib/store/thunks/import-thunks';

import { SwipeableRow } from '../SwipeableRow';

export function ImportList({ runTask }: { runTask: RunTask }) {
  const { t, formatDateTime, formatDayRange, formatNumber } = useLocalizer();
  const confirmDelete = useConfirmedDelete();
  const records = useAppSelector(selectImports);

  return (
    <>
      <SectionTitle>{t('import.list')}</SectionTitle>
      {records.map((record) => {
        const name = record.fileName ?? t('import.apiSource');
        const rows = t('units.rows', {
          count: record.rowCount,
          number: formatNumber(record.rowCount),
        });
        const deleteRequest = {
          title: t('common.deleteQuestion', { name }),
          message: t('import.deleteMessage'),
          thunk: deleteImport(record.id),
        };
        return (
          <SwipeableRow
            key={record.id}
            icon={record.source === 'csv' ? 'file' : 'download'}
            title={name}
            subtitle={`${formatDayRange(record)}\n${rows} · ${formatDateTime(record.importedAt)}`}
            onDelete={() => runTask(() => confirmDelete(deleteRequest))}
          />
        );
      })}
      <Footnote>{t(records.length > 0 ? 'import.mergeRule' : 'import.empty')}</Footnote>
    </>
  );
}
