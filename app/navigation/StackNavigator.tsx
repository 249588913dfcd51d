import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParamList } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';
import { CustomPeriodScreen } from '../compare/CustomPeriodScreen';
import { MarketScreen } from '../compare/MarketScreen';
import { ResultDetailScreen } from '../compare/ResultDetailScreen';
import { RiskScreen } from '../compare/RiskScreen';
import { UsageScreen } from '../compare/UsageScreen';
import { ApiKeyScreen } from '../import/ApiKeyScreen';
import { ImportPreviewScreen } from '../import/ImportPreviewScreen';
import { ImportScreen } from '../import/ImportScreen';
import { CatalogueScreen } from '../package/CatalogueScreen';
import { PackageFormScreen } from '../package/PackageFormScreen';
import { PriceListScreen } from '../prices/PriceListScreen';
import { PaywallScreen } from '../pro/PaywallScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { AlertThresholdScreen } from '../settings/AlertThresholdScreen';
import { DayNightScreen } from '../settings/DayNightScreen';
import { LanguageScreen } from '../settings/LanguageScreen';
import { VatScreen } from '../settings/VatScreen';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackParamList>();

export function StackNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Navigator screenOptions={{ headerShown: false, animation }}>
      <Screen name="Tabs" component={TabNavigator} />
      <Screen name="PriceList" component={PriceListScreen} />
      <Screen name="ResultDetail" component={ResultDetailScreen} />
      <Screen name="Market" component={MarketScreen} />
      <Screen name="Risk" component={RiskScreen} />
      <Screen name="Usage" component={UsageScreen} />
      <Screen name="Import" component={ImportScreen} />
      <Screen name="Language" component={LanguageScreen} />
      <Screen name="About" component={AboutScreen} />
      <Group screenOptions={{ presentation: 'modal' }}>
        <Screen name="PackageForm" component={PackageFormScreen} />
        <Screen name="Catalogue" component={CatalogueScreen} />
        <Screen name="CustomPeriod" component={CustomPeriodScreen} />
        <Screen name="ImportPreview" component={ImportPreviewScreen} />
        <Screen name="ApiKey" component={ApiKeyScreen} />
        <Screen name="Vat" component={VatScreen} />
        <Screen name="DayNight" component={DayNightScreen} />
        <Screen name="AlertThreshold" component={AlertThresholdScreen} />
        <Screen name="Paywall" component={PaywallScreen} />
      </Group>
    </Navigator>
  );
}
