import type { Tone } from '@/constants/design';
import { ICONS, type IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'onFill' | 'text';
}

/** Icons are decorative: the control or the text next to one carries its meaning. */
export function Icon({ name, size = 24, tone = 'accent' }: IconProps) {
  const { tones, onFill, text } = useTheme();
  const colors = {
    onFill,
    text,
    accent: tones.accent.graphic,
    muted: tones.muted.graphic,
    // Thin strokes in the bright status colours are too faint on a light page.
    success: tones.success.text,
    warning: tones.warning.text,
    danger: tones.danger.text,
  };
  const Glyph = ICONS[name];
  return <Glyph aria-hidden size={size} color={colors[tone]} style={{ minWidth: size }} />;
}
