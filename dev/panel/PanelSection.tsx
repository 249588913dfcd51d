import { Stack, Text } from '@/components/design';
import type { ReactNode } from 'react';

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack role="group" aria-label={title} gap="xs">
      <Text variant="badge">{title}</Text>
      <Stack direction="wrap" gap="xs">
        {children}
      </Stack>
    </Stack>
  );
}
