import { useLocalizer } from '@/hooks/use-localizer';

import { ProgressCard } from './ProgressCard';

/** `progress` is that of the price download, or null when no prices are missing. */
export function CalculationProgress({ progress }: { progress: number | null }) {
  const { t } = useLocalizer();
  if (progress === null) return <ProgressCard title={t('progress.calculating')} />;
  return (
    <ProgressCard
      title={t('progress.prices')}
      subtitle={t('progress.pricesHint')}
      fraction={progress}
    />
  );
}
