import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useContentStyle } from '@/hooks/use-content-style';

/** Keeps a screen's main buttons in reach, below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={useContentStyle()}>{children}</View>;
}
