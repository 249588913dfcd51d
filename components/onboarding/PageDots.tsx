import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Stack } from '@/components/design';
import { RADIUS } from '@/constants/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useTheme } from '@/hooks/use-theme';

const STRETCH_DURATION_MS = 200;

export function PageDots({ pageCount, pageIndex }: { pageCount: number; pageIndex: number }) {
  const { t } = useLocalizer();
  const { tones, divider } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : STRETCH_DURATION_MS;
  const label = t('onboarding.page', { number: pageIndex + 1, total: pageCount });
  return (
    <Stack accessible role="img" aria-label={label} direction="row" gap="sm" isCentered>
      {Array.from({ length: pageCount }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.dot,
            { transitionProperty: 'width', transitionDuration },
            index === pageIndex
              ? { width: 24, backgroundColor: tones.accent.graphic }
              : { width: 8, backgroundColor: divider },
          ]}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  dot: { height: 8, marginBottom: 8, borderRadius: RADIUS.round },
});
