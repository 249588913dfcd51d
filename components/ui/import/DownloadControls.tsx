import { Banner, Row } from '@/components/design';
import { useConsumptionDownload } from '@/hooks/use-consumption-download';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { selectLatestApiImport } from '@/lib/store/selectors/import-selectors';

import { ProgressCard } from '../cards/ProgressCard';
import { ErrorBanner } from '../ErrorBanner';
import { MeterChoice } from './MeterChoice';

export function DownloadControls() {
  const { t, formatDayRange, formatKWh } = useLocalizer();
  const canUpdate = useAppSelector(selectLatestApiImport) !== undefined;
  const {
    isDownloading,
    progress,
    outcome,
    errorCode,
    startDownload,
    retryDownload,
    cancelDownload,
  } = useConsumptionDownload();

  if (isDownloading) {
    return (
      <ProgressCard
        title={t('download.inProgress')}
        subtitle={t('download.keepOpen')}
        fraction={progress}
        onCancel={cancelDownload}
      />
    );
  }
  if (outcome?.kind === 'meter-choice') {
    return (
      <MeterChoice
        meters={outcome.meters}
        onSelect={(meterEic) => startDownload({ mode: 'full', meterEic })}
      />
    );
  }
  return (
    <>
      <ErrorBanner
        errorCode={errorCode}
        onRetry={errorCode === 'key-rejected' ? undefined : retryDownload}
      />
      {outcome?.kind === 'stored' && (
        <Banner
          tone="success"
          title={t('download.done')}
          message={`${formatDayRange(outcome.preview)} · ${formatKWh(outcome.preview.kWh)}`}
        />
      )}
      {canUpdate && (
        <Row
          icon="refresh"
          title={t('download.update')}
          subtitle={t('download.updateHint')}
          onPress={() => startDownload({ mode: 'update' })}
        />
      )}
      <Row
        icon="download"
        title={t('download.full')}
        subtitle={t('download.fullHint')}
        onPress={() => startDownload({ mode: 'full' })}
      />
    </>
  );
}
