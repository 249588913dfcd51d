import { LIGHT_THEME } from '@/constants/design';
import { Pressable, StyleSheet, Text } from 'react-native';

interface PanelButtonProps {
  label: string;
  accessibleName?: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({ label, accessibleName, isSelected, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text style={isSelected && styles.selectedLabel}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', padding: 8, borderRadius: 6, backgroundColor: LIGHT_THEME.page },
  selected: { backgroundColor: LIGHT_THEME.filledButton },
  selectedLabel: { color: LIGHT_THEME.onFill },
});
