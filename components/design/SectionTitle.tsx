import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="section" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.md } });
