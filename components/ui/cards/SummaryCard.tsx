import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, FigureGrid, Stack, Text } from '@/components/design';
import { SPACING } from '@/constants/design';

interface SummaryCardProps {
  label: string;
  /** The answer in one sentence. */
  sentence?: string;
  figure?: string;
  caption: string;
  details: ComponentProps<typeof FigureGrid>['figures'];
}

export function SummaryCard({ label, sentence, figure, caption, details }: SummaryCardProps) {
  return (
    <Card role="region" aria-label={label} style={styles.card}>
      <Stack gap="sm">
        <Text variant="badge" tone="muted" isCentered>
          {label}
        </Text>
        {sentence !== undefined && (
          <Text variant="cardTitle" isCentered>
            {sentence}
          </Text>
        )}
        {figure !== undefined && (
          <Text variant="summaryFigure" isCentered isFigure>
            {figure}
          </Text>
        )}
        <Text variant="caption" tone="muted" isCentered>
          {caption}
        </Text>
      </Stack>
      <Divider />
      <FigureGrid figures={details} columnCount={2} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xl, gap: SPACING.lg } });
