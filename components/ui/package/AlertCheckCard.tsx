import { Card, FigureGrid, Footnote, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { AlertState } from '@/types/notifications';

export function AlertCheckCard({
  alert: { lastCheck, lastCheckedAt, firedAt },
}: {
  alert: AlertState;
}) {
  const { t, formatCents, formatDateTime } = useLocalizer();
  return (
    <Card>
      {lastCheck.outcome === 'skipped' ? (
        <Text variant="explanation">{t(`alert.skipped.${lastCheck.reason}`)}</Text>
      ) : (
        <>
          <Text variant="label">{t(`alert.outcome.${lastCheck.outcome}`)}</Text>
          <FigureGrid
            columnCount={2}
            figures={[
              { label: t('alert.yourPrice'), value: formatCents(lastCheck.userCents) },
              { label: t('alert.marketPrice'), value: formatCents(lastCheck.marketCents) },
            ]}
          />
        </>
      )}
      <Footnote>{t('alert.lastCheck', { time: formatDateTime(lastCheckedAt) })}</Footnote>
      {firedAt !== null && (
        <Footnote>{t('alert.fired', { time: formatDateTime(firedAt) })}</Footnote>
      )}
    </Card>
  );
}
