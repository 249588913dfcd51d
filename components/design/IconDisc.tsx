import type { ReactNode } from 'react';

import { RADIUS, type Tone } from '@/constants/design';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Stack } from './Stack';

interface IconDiscProps {
  icon?: IconName;
  tone?: Tone;
  size?: number;
  /** Shown in place of an icon, such as a language code or a step number. */
  children?: ReactNode;
}

export function IconDisc({ icon, tone = 'accent', size = 40, children }: IconDiscProps) {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <Stack
      aria-hidden
      isCentered
      style={{ width: size, height: size, borderRadius: RADIUS.round, backgroundColor }}
    >
      {icon ? <Icon name={icon} size={size / 2} tone={tone} /> : children}
    </Stack>
  );
}
