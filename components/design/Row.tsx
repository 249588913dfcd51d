import { useIsCompact } from '@/hooks/use-is-compact';

import { Card } from './Card';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface RowProps extends RowContentProps {
  onPress?(): void;
}

export function Row({ onPress, trailing, ...content }: RowProps) {
  const isCompact = useIsCompact();
  const chevron = onPress && !isCompact && <Icon name="chevronRight" size={20} tone="muted" />;
  return (
    <Card onPress={onPress}>
      <RowContent {...content} trailing={trailing ?? chevron} />
    </Card>
  );
}
