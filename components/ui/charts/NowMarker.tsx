import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/design';
import { SPACING } from '@/constants/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useTheme } from '@/hooks/use-theme';

const MARKER_WIDTH = 60;

export function NowMarker({ centerX }: { centerX: number }) {
  const { t } = useLocalizer();
  const { text } = useTheme();
  return (
    <View style={[styles.marker, { left: centerX - MARKER_WIDTH / 2 }]}>
      <Text variant="micro">{t('prices.now')}</Text>
      <View style={[styles.line, { backgroundColor: text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -SPACING.lg,
    bottom: 0,
    width: MARKER_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { flex: 1, width: 1.5 },
});
