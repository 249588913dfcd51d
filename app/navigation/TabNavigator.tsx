import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { playHaptic } from '@/lib/haptics';
import type { TabParamList } from '@/types/navigation';

import { CompareScreen } from '../tabs/CompareScreen';
import { MyPackageScreen } from '../tabs/MyPackageScreen';
import { PricesScreen } from '../tabs/PricesScreen';
import { SettingsScreen } from '../tabs/SettingsScreen';

const { Navigator, Screen } = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const IS_TRANSLUCENT = Platform.OS === 'ios';

export function TabNavigator() {
  const { t } = useLocalizer();
  const { bottom } = useSafeAreaInsets();

  const getTabOptions = (
    tab: 'prices' | 'compare' | 'package' | 'settings',
  ): BottomTabNavigationOptions => ({
    tabBarAccessibilityLabel: t(`tabs.${tab}`),
    tabBarIcon: ({ focused }) => <Icon name={tab} tone={focused ? 'accent' : 'muted'} />,
    tabBarLabel: ({ focused }) => (
      <Text
        variant="micro"
        tone={focused ? 'accent' : 'muted'}
        numberOfLines={1}
        style={styles.label}
      >
        {t(`tabs.${tab}`)}
      </Text>
    ),
  });

  return (
    <Navigator
      screenListeners={{ tabPress: () => playHaptic('choose') }}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [{ height: TAB_BAR_HEIGHT + bottom }, IS_TRANSLUCENT && styles.overlay],
        tabBarBackground: IS_TRANSLUCENT
          ? () => (
              <BlurView
                tint="systemChromeMaterial"
                intensity={100}
                style={StyleSheet.absoluteFill}
              />
            )
          : undefined,
      }}
    >
      <Screen name="Prices" component={PricesScreen} options={getTabOptions('prices')} />
      <Screen name="Compare" component={CompareScreen} options={getTabOptions('compare')} />
      <Screen name="MyPackage" component={MyPackageScreen} options={getTabOptions('package')} />
      <Screen name="Settings" component={SettingsScreen} options={getTabOptions('settings')} />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  // Takes back the tab's own padding, which a long label needs on a narrow phone.
  label: { maxWidth: '115%', flexShrink: 0 },
});
