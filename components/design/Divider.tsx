import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export function Divider() {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().divider }} />;
}
