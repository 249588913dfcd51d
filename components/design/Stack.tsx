import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/design';

interface StackProps extends ViewProps {
  /** `wrap` is a row that continues on the next line, and `spread` also pushes its items apart. */
  direction?: 'column' | 'row' | 'wrap' | 'spread';
  gap?: keyof typeof SPACING | 'none';
  isCentered?: boolean;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Stack({
  direction = 'column',
  gap = 'md',
  isCentered,
  isFlexible,
  style,
  ...props
}: StackProps) {
  return (
    <View
      style={[
        styles[direction],
        gap !== 'none' && { gap: SPACING[gap] },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  flexible: { flex: 1 },
});
