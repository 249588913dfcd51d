import type { Localizer } from '@/lib/i18n/localizer';
import { selectLocalizer } from '@/lib/store/selectors/app-selectors';

import { useAppSelector } from './use-store';

export function useLocalizer(): Localizer {
  return useAppSelector(selectLocalizer);
}
