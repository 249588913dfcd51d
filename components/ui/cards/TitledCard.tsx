import type { ReactNode } from 'react';

import { Card, Footnote, Stack, Text } from '@/components/design';

interface TitledCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function TitledCard({ title, caption, children }: TitledCardProps) {
  return (
    <Card role="region" aria-label={title}>
      <Stack direction="spread" gap="xs">
        <Text role="heading" aria-level={2} variant="cardTitle">
          {title}
        </Text>
        {caption !== undefined && <Footnote>{caption}</Footnote>}
      </Stack>
      {children}
    </Card>
  );
}
