import { createContext, use } from 'react';

import type { Services } from '@/lib/services/interfaces';

/** Components reach data only through the store, so they see no other service. */
type UiServices = Pick<Services, 'clock' | 'notifier' | 'systemUi'>;

export const ServicesContext = createContext<UiServices | null>(null);

export function useServices(): UiServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
