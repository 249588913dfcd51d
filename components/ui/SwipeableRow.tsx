import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card, Icon, IconButton, RowContent, Stack, Touchable } from '@/components/design';
import { RADIUS, SPACING } from '@/constants/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useTheme } from '@/hooks/use-theme';

interface SwipeableRowProps extends Omit<ComponentProps<typeof RowContent>, 'trailing'> {
  onEdit?(): void;
  onDelete(): void;
}

/** Swiping left is a shortcut: tapping the row edits, and a visible button deletes. */
export function SwipeableRow({ onEdit, onDelete, ...content }: SwipeableRowProps) {
  const { t } = useLocalizer();
  const { tones } = useTheme();

  function renderTile(icon: 'edit' | 'delete', onPress: () => void, swipeable: SwipeableMethods) {
    const backgroundColor = tones[icon === 'edit' ? 'accent' : 'danger'].graphic;
    const handlePress = () => {
      swipeable.close();
      onPress();
    };
    return (
      <Touchable tabIndex={-1} style={[styles.tile, { backgroundColor }]} onPress={handlePress}>
        <Icon name={icon} tone="onFill" />
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Stack aria-hidden gap="sm" style={styles.tiles}>
          {onEdit && renderTile('edit', onEdit, swipeable)}
          {renderTile('delete', onDelete, swipeable)}
        </Stack>
      )}
    >
      <Card style={styles.row}>
        <Card onPress={onEdit} style={styles.content}>
          <RowContent {...content} />
        </Card>
        <IconButton
          icon="delete"
          label={t('common.deleteItem', { name: content.title })}
          onPress={onDelete}
        />
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: SPACING.xs },
  content: { flex: 1, paddingRight: 0 },
  tiles: { flexDirection: 'row', paddingLeft: SPACING.sm },
  tile: { width: 56, alignItems: 'center', borderRadius: RADIUS.card },
});
