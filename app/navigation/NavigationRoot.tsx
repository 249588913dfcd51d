import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Theme } from '@/constants/design';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { ALERT_NOTIFICATION_ID } from '@/lib/core/notifications/alert';
import type { StackParamList } from '@/types/navigation';

import { StackNavigator } from './StackNavigator';

function toNavigationTheme({ scheme, page, text, divider, tones }: Theme) {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: tones.accent.text,
      background: page,
      card: page,
      border: divider,
      text,
    },
  };
}

export function NavigationRoot({ initialState }: { initialState: InitialState | undefined }) {
  const theme = useTheme();
  const { notifier } = useServices();
  const navigation = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return notifier.addOpenListener((id) => {
      const screen = id === ALERT_NOTIFICATION_ID ? 'Compare' : 'MyPackage';
      navigation.navigate('Tabs', { screen }, { pop: true });
    });
  }, [isReady, navigation, notifier]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={toNavigationTheme(theme)}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}
