import { StyleSheet } from 'react-native';

import { IconDisc, Stack, Text } from '@/components/design';
import { SPACING, type Tone } from '@/constants/design';
import type { IconName } from '@/constants/icons';
import { useIsCompact } from '@/hooks/use-is-compact';

interface DiscHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** For use under a screen's own header. */
  isSmall?: boolean;
}

export function DiscHeading({ icon, tone, title, message, isSmall = false }: DiscHeadingProps) {
  const isCompact = useIsCompact();
  return (
    <Stack isCentered style={styles.heading}>
      <IconDisc icon={icon} tone={tone} size={isSmall || isCompact ? 96 : 160} />
      <Text role="heading" aria-level={isSmall ? 2 : 1} variant="pageTitle" isCentered>
        {title}
      </Text>
      <Text tone="muted" isCentered>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: SPACING.md } });
