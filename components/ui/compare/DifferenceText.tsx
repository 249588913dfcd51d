import { Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { classifyDifference } from '@/lib/core/comparison/verdict';

const DIRECTION_TONES = { cheaper: 'success', equal: 'muted', costlier: 'danger' } as const;

export function DifferenceText({ differenceEur }: { differenceEur: number }) {
  const { t, formatEur } = useLocalizer();
  const direction = classifyDifference(differenceEur);
  return (
    <Text variant="badge" tone={DIRECTION_TONES[direction]}>
      {t(`results.difference.${direction}`, { amount: formatEur(Math.abs(differenceEur)) })}
    </Text>
  );
}
