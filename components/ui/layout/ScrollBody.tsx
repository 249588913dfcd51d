import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useContentStyle } from '@/hooks/use-content-style';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  pullToRefresh?: { refreshing: boolean; onRefresh(): void };
  isCentered?: boolean;
  children: ReactNode;
}

export function ScrollBody({ ref, pullToRefresh, isCentered, children }: ScrollBodyProps) {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[contentStyle, isCentered && styles.centered]}
      refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
