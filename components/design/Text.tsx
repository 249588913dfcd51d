import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { TYPOGRAPHY, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: Tone | 'onFill';
  isCentered?: boolean;
  /** Equal-width digits, so that figures line up and do not jitter as they change. */
  isFigure?: boolean;
}

export function Text({ variant = 'body', tone, isCentered, isFigure, style, ...props }: TextProps) {
  const theme = useTheme();
  const toneColor = tone === 'onFill' ? theme.onFill : tone && theme.tones[tone].text;
  return (
    <NativeText
      maxFontSizeMultiplier={TYPOGRAPHY[variant].maxScale}
      style={[
        variantStyles[variant],
        { color: toneColor ?? theme.text },
        isCentered && styles.centered,
        isFigure && styles.figure,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([variant, { fontFamily, fontSize, lineHeight }]) => [
      variant,
      { fontFamily, fontSize, lineHeight, flexShrink: 1, maxWidth: '100%' },
    ]),
  ),
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
});
