import { Banner, Row } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { getCalendarDay } from '@/lib/core/time/tallinn-calendar';
import type { Meter } from '@/types/consumption';

interface MeterChoiceProps {
  meters: readonly Meter[];
  onSelect(meterEic: string): void;
}

export function MeterChoice({ meters, onSelect }: MeterChoiceProps) {
  const { t, formatDay, formatDayRange } = useLocalizer();
  const describeAccess = ({ accessFrom, accessTo }: Meter) =>
    accessTo === null
      ? t('download.meterActive', { date: formatDay(getCalendarDay(accessFrom)) })
      : formatDayRange({ from: accessFrom, to: accessTo });
  return (
    <>
      <Banner title={t('download.chooseMeter')} message={t('download.chooseMeterHint')} />
      {meters.map((meter) => (
        <Row
          key={meter.eic}
          icon="meter"
          title={meter.eic}
          subtitle={describeAccess(meter)}
          onPress={() => onSelect(meter.eic)}
        />
      ))}
    </>
  );
}
