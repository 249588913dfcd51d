import { IconDisc, Text } from '@/components/design';

export function StepNumber({ index }: { index: number }) {
  return (
    <IconDisc size={32}>
      <Text variant="headerTitle" tone="accent">
        {index + 1}
      </Text>
    </IconDisc>
  );
}
