import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsCompact } from '@/hooks/use-is-compact';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const BANNER_ICONS = {
  accent: 'info',
  success: 'check',
  warning: 'warning',
  danger: 'warning',
} as const;

interface BannerProps {
  tone?: keyof typeof BANNER_ICONS;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone = 'accent', title, message, action }: BannerProps) {
  const isCompact = useIsCompact();
  const isAnnounced = tone !== 'accent';
  useAnnouncement(isAnnounced ? [title, message].join(' ') : undefined);
  return (
    <Card
      tone={tone}
      role={isAnnounced ? 'alert' : undefined}
      aria-live={isAnnounced ? 'polite' : undefined}
      style={action && styles.withAction}
    >
      <Stack direction="row" style={styles.content}>
        {!isCompact && <Icon name={BANNER_ICONS[tone]} size={20} tone={tone} />}
        <Stack gap="xs" isFlexible>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="explanation">{message}</Text>
        </Stack>
      </Stack>
      {action && <Button variant="plain" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  withAction: { gap: 0, paddingBottom: SPACING.xs },
});
