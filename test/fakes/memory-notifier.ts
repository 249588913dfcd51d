import type { Clock, Notifier } from '@/lib/services/interfaces';
import type { PermissionStatus } from '@/types/notifications';
import type { Instant } from '@/types/time';

export interface MemoryNotification {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
}

export interface MemoryNotifier extends Notifier {
  permission: PermissionStatus;
  /** What the user answers to the permission prompt. */
  promptResponse: PermissionStatus;
  scheduled: MemoryNotification[];
  delivered: MemoryNotification[];
  /** Moves the notifications that are due by the clock from `scheduled` to `delivered`. */
  deliverDueNotifications(): void;
  tapNotification(id: string): void;
}

export function createMemoryNotifier(clock: Clock): MemoryNotifier {
  const listeners = new Set<(id: string) => void>();
  const notifier: MemoryNotifier = {
    permission: 'undetermined',
    promptResponse: 'granted',
    scheduled: [],
    delivered: [],

    deliverDueNotifications() {
      const due = notifier.scheduled.filter(({ fireAt }) => fireAt <= clock.getTime());
      notifier.delivered = [...notifier.delivered, ...due];
      notifier.scheduled = notifier.scheduled.filter((item) => !due.includes(item));
    },
    tapNotification: (id) => listeners.forEach((listener) => listener(id)),

    async schedule(id, fireAt, title, body) {
      await notifier.cancel(id);
      notifier.scheduled = [...notifier.scheduled, { id, fireAt, title, body }];
      notifier.deliverDueNotifications();
    },
    async cancel(id) {
      notifier.scheduled = notifier.scheduled.filter((item) => item.id !== id);
    },
    async cancelAll() {
      notifier.scheduled = [];
      notifier.delivered = [];
    },
    permissionStatus: async () => notifier.permission,
    async requestPermission() {
      notifier.permission = notifier.promptResponse;
    },
    addOpenListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return notifier;
}
