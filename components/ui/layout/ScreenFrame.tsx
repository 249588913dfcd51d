import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';
import type { ErrorCode } from '@/lib/core/errors';

import { ErrorBanner } from '../ErrorBanner';

interface ScreenFrameProps {
  header?: ReactNode;
  /** A failed action's error. It stays under the header, so it is seen wherever the user has scrolled. */
  errorCode?: ErrorCode | null;
  isModal?: boolean;
  children: ReactNode;
}

export function ScreenFrame({ header, errorCode = null, isModal, children }: ScreenFrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  // An iOS sheet already starts below the status bar.
  const paddingTop = isModal && Platform.OS === 'ios' ? SPACING.sm : top;
  const frameStyle = {
    backgroundColor: useTheme().page,
    paddingTop,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    // An edge-to-edge Android window does not resize for the keyboard. On iOS the scroll view adjusts.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.frame, frameStyle]}
    >
      <View style={styles.header}>
        {header}
        <ErrorBanner errorCode={errorCode} />
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { ...CONTENT_COLUMN, paddingVertical: SPACING.sm },
});
