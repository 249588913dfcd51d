import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ImportPreview } from '@/lib/core/imports';
import type { PlanRequest } from '@/lib/core/plan';
import type { PriceResolution } from '@/lib/core/prices/day-prices';

import type { CatalogueEntry } from './package';

/** An action that may need Pro. The paywall carries it out after a purchase. */
export type GatedAction =
  | Exclude<PlanRequest, { feature: 'alternatives' }>
  | { feature: 'alternatives'; count: number; source: 'catalogue' | 'manual' };

export type ResultSource = 'saved' | 'market';

export type TabParamList = {
  Prices: undefined;
  Compare: undefined;
  MyPackage: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PriceList: { resolution: PriceResolution };
  PackageForm: { isCurrent?: boolean; packageId?: string; pickedEntry?: CatalogueEntry };
  Catalogue: { purpose: 'prefill-form' | 'add-alternative' };
  CustomPeriod: undefined;
  ResultDetail: { offerId: string; source: ResultSource };
  Market: undefined;
  Risk: undefined;
  Usage: undefined;
  Import: undefined;
  ImportPreview: { preview: ImportPreview };
  ApiKey: undefined;
  Language: undefined;
  Vat: undefined;
  DayNight: undefined;
  AlertThreshold: undefined;
  About: undefined;
  Paywall: { action?: GatedAction };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
