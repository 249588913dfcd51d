import { Footnote, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { ImportPreview } from '@/lib/core/imports';

import { SummaryCard } from '../cards/SummaryCard';
import { TitledCard } from '../cards/TitledCard';

export function PreviewSummary({ preview }: { preview: ImportPreview }) {
  const { t, formatDayRange, formatKWh, formatNumber, formatPercent } = useLocalizer();
  const { skippedRowCount, firstSkippedRows } = preview;
  return (
    <>
      <SummaryCard
        label={preview.fileName ?? t('import.apiSource')}
        figure={formatKWh(preview.kWh)}
        caption={formatDayRange(preview)}
        details={[
          { label: t('preview.rows'), value: formatNumber(preview.rowCount) },
          { label: t('preview.skipped'), value: formatNumber(skippedRowCount) },
          { label: t('results.coverage'), value: formatPercent(preview.coveragePct) },
          { label: t('preview.replacedHours'), value: formatNumber(preview.replacedHourCount) },
        ]}
      />
      {skippedRowCount > 0 && (
        <TitledCard title={t('preview.skippedRows')}>
          {firstSkippedRows.map(({ lineNumber, reason }) => (
            <Text key={lineNumber} variant="explanation">
              {t('preview.line', { line: lineNumber, reason: t(`preview.reason.${reason}`) })}
            </Text>
          ))}
          {skippedRowCount > firstSkippedRows.length && (
            <Footnote>{t('preview.firstOnly')}</Footnote>
          )}
        </TitledCard>
      )}
    </>
  );
}
