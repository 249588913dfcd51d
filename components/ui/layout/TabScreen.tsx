import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, Text } from '@/components/design';
import { MIN_TOUCH_TARGET } from '@/constants/design';
import type { ErrorCode } from '@/lib/core/errors';

import { ScreenFrame } from './ScreenFrame';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  errorCode?: ErrorCode | null;
  children: ReactNode;
}

export function TabScreen({ title, action, ...frame }: TabScreenProps) {
  const header = (
    <Stack direction="row" style={styles.header}>
      <Text role="heading" aria-level={1} variant="pageTitle">
        {title}
      </Text>
      {action}
    </Stack>
  );
  return <ScreenFrame header={header} {...frame} />;
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', minHeight: MIN_TOUCH_TARGET },
});
