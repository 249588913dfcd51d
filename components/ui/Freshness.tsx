import { StyleSheet, View } from 'react-native';

import { Footnote, Stack, Text } from '@/components/design';
import { RADIUS } from '@/constants/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useTheme } from '@/hooks/use-theme';
import type { Instant } from '@/types/time';

const STATUS_TONES = { refreshing: 'accent', stored: 'warning', fresh: 'success' } as const;

interface FreshnessProps {
  fetchedAt: Instant;
  isRefreshing: boolean;
  hasFailed: boolean;
}

export function Freshness({ fetchedAt, isRefreshing, hasFailed }: FreshnessProps) {
  const { t, formatDateTime } = useLocalizer();
  const { tones } = useTheme();
  const settledStatus = hasFailed ? 'stored' : 'fresh';
  const status = isRefreshing ? 'refreshing' : settledStatus;
  const tone = STATUS_TONES[status];
  return (
    <Stack direction="spread" gap="xs">
      <Stack direction="row" gap="sm">
        <View style={[styles.dot, { backgroundColor: tones[tone].graphic }]} />
        <Text variant="badge" tone={tone}>
          {t(`freshness.status.${status}`)}
        </Text>
      </Stack>
      <Footnote>{t('freshness.lastUpdated', { time: formatDateTime(fetchedAt) })}</Footnote>
    </Stack>
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: RADIUS.round } });
