import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Stack, Text } from '@/components/design';
import { MIN_TOUCH_TARGET } from '@/constants/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocalizer } from '@/hooks/use-localizer';
import type { ErrorCode } from '@/lib/core/errors';

import { ScreenFrame } from './ScreenFrame';

interface StackScreenProps {
  title: string;
  isModal?: boolean;
  action?: ReactNode;
  errorCode?: ErrorCode | null;
  children: ReactNode;
}

/** A sub-page with a back arrow, or a modal with a round cross. */
export function StackScreen({ title, isModal, action, ...frame }: StackScreenProps) {
  const navigation = useAppNavigation();
  const { t } = useLocalizer();
  const goBack = () => navigation.goBack();
  const header = (
    <Stack direction="row" gap="sm">
      {isModal ? (
        <IconButton icon="close" tone="danger" label={t('common.close')} onPress={goBack} />
      ) : (
        <IconButton icon="back" label={t('common.back')} onPress={goBack} />
      )}
      <Text role="heading" aria-level={1} variant="headerTitle" isCentered style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Stack>
  );
  return <ScreenFrame header={header} isModal={isModal} {...frame} />;
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { width: MIN_TOUCH_TARGET },
});
