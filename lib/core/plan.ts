import type { Period } from './comparison/period';
import { AppError } from './errors';

export const FREE_PERIOD = { kind: 'recent', months: 3 } satisfies Period;
const FREE_ALTERNATIVE_COUNT = 1;

export type PlanRequest =
  | { feature: 'period'; period: Period }
  | { feature: 'alternatives'; count: number }
  | { feature: 'custom-period' | 'alerts' | 'market' | 'risk' };

/** The single rule for what the Free and Pro plans may do. */
export function isAllowedByPlan(request: PlanRequest, isPro: boolean): boolean {
  if (isPro) return true;
  switch (request.feature) {
    case 'period':
      return request.period.kind === 'recent' && request.period.months === FREE_PERIOD.months;
    case 'alternatives':
      return request.count <= FREE_ALTERNATIVE_COUNT;
    default:
      return false;
  }
}

export function assertAllowedByPlan(request: PlanRequest, isPro: boolean): void {
  if (!isAllowedByPlan(request, isPro)) {
    throw new AppError('pro-required', `feature "${request.feature}" exceeds the Free plan`);
  }
}
