import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Footnote, Stack, Text } from '@/components/design';
import { SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/use-announcement';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps) {
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <Stack gap="sm" style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {errorMessage}
        </Text>
      )}
      {hint !== undefined && <Footnote>{hint}</Footnote>}
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { marginTop: SPACING.xs } });
