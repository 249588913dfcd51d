import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, type Tone } from '@/constants/design';
import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** Tints a disc behind the icon. Without it the icon stands alone. */
  tone?: Tone;
  onPress(): void;
}

export function IconButton({ icon, label, tone, onPress }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {tone ? (
        <IconDisc icon={icon} tone={tone} size={MIN_TOUCH_TARGET} />
      ) : (
        <Icon name={icon} size={22} tone={icon === 'back' ? 'text' : 'muted'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
