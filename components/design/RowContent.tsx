import type { ReactNode } from 'react';

import type { Tone } from '@/constants/design';
import type { IconName } from '@/constants/icons';
import { useIsCompact } from '@/hooks/use-is-compact';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface RowContentProps {
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of an icon. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function RowContent({
  icon,
  tone,
  leading,
  title,
  subtitle,
  badge,
  trailing,
}: RowContentProps) {
  const isCompact = useIsCompact();
  return (
    <Stack direction="row">
      {!isCompact && (icon ? <Icon name={icon} tone={tone} /> : leading)}
      <Stack gap="none" isFlexible>
        <Stack direction="spread" gap="xs">
          <Text tone={tone === 'danger' ? tone : undefined}>{title}</Text>
          {badge}
        </Stack>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
    </Stack>
  );
}
