import { Text } from '@/components/design';
import { getLocalizer } from '@/lib/i18n/localizer';
import type { MemoryNotification } from '@/test/fakes/memory-notifier';

import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

interface NotificationListProps {
  title: string;
  notifications: readonly MemoryNotification[];
  onTap(id: string): void;
}

export function NotificationList({ title, notifications, onTap }: NotificationListProps) {
  const { formatDateTime } = getLocalizer('en');
  return (
    <PanelSection title={title}>
      {notifications.length === 0 && <Text variant="caption">None</Text>}
      {notifications.map(({ id, fireAt, title: heading, body }) => (
        <PanelButton
          key={`${id}-${fireAt}`}
          label={`${formatDateTime(fireAt)}\n${heading}\n${body}`}
          onPress={() => onTap(id)}
        />
      ))}
    </PanelSection>
  );
}
