import { isAllowedByPlan, type PlanRequest } from '@/lib/core/plan';
import { selectIsPro } from '@/lib/store/selectors/app-selectors';
import { changePeriod } from '@/lib/store/thunks/comparison-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';
import type { GatedAction } from '@/types/navigation';

import { useAppNavigation } from './use-app-navigation';
import { useAppDispatch, useAppSelector } from './use-store';

export function useGatedAction() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const isLocked = (request: PlanRequest) => !isAllowedByPlan(request, isPro);

  async function performAction(action: GatedAction): Promise<void> {
    switch (action.feature) {
      case 'period':
        return dispatch(changePeriod(action.period));
      case 'alerts':
        return dispatch(updateSettings({ alertsEnabled: true }));
      case 'alternatives':
        return action.source === 'catalogue'
          ? navigation.navigate('Catalogue', { purpose: 'add-alternative' })
          : navigation.navigate('PackageForm', {});
      case 'custom-period':
        return navigation.navigate('CustomPeriod');
      case 'market':
        return navigation.navigate('Market');
      case 'risk':
        return navigation.navigate('Risk');
    }
  }

  /** Performs `action`, or opens the paywall, which performs it after a purchase. */
  async function requestAction(action: GatedAction): Promise<void> {
    if (isLocked(action)) navigation.navigate('Paywall', { action });
    else await performAction(action);
  }

  return { isLocked, performAction, requestAction };
}
