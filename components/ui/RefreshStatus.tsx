import { EmptyState } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { ErrorCode } from '@/lib/core/errors';
import type { Instant } from '@/types/time';

import { ProgressCard } from './cards/ProgressCard';
import { ErrorBanner } from './ErrorBanner';
import { Freshness } from './Freshness';

interface RefreshStatusProps {
  /** Undefined when there is nothing to show. */
  fetchedAt: Instant | undefined;
  isRefreshing: boolean;
  errorCode: ErrorCode | null;
  onRefresh(): void;
}

/** The age of remote data that is on show, or the loading and empty states when there is none. */
export function RefreshStatus({
  fetchedAt,
  isRefreshing,
  errorCode,
  onRefresh,
}: RefreshStatusProps) {
  const { t } = useLocalizer();
  if (fetchedAt !== undefined) {
    return (
      <>
        <Freshness
          fetchedAt={fetchedAt}
          isRefreshing={isRefreshing}
          hasFailed={errorCode !== null}
        />
        <ErrorBanner errorCode={errorCode} onRetry={onRefresh} />
      </>
    );
  }
  if (isRefreshing) return <ProgressCard title={t('progress.loading')} />;
  return (
    <EmptyState
      icon="offline"
      title={t('common.noData')}
      message={t(`errors.${errorCode ?? 'service-error'}`)}
      action={{ label: t('common.retry'), onPress: onRefresh }}
    />
  );
}
