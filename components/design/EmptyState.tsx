import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import type { IconName } from '@/constants/icons';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <Stack gap="sm" isCentered>
        <Icon name={icon} size={48} tone="muted" />
        <Text variant="section" isCentered>
          {title}
        </Text>
        <Text variant="explanation" tone="muted" isCentered>
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xxl, gap: SPACING.xl } });
