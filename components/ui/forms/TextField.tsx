import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Card, Text } from '@/components/design';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends Pick<
  TextInputProps,
  'keyboardType' | 'secureTextEntry' | 'autoCapitalize'
> {
  name: string;
  label: string;
  hint?: string;
  unit?: string;
}

const { fontFamily, fontSize, maxScale } = TYPOGRAPHY.body;

export function TextField({ name, label, hint, unit, ...inputProps }: TextFieldProps) {
  const theme = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });
  const borderColor = fieldState.error ? theme.tones.danger.graphic : theme.card;

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Card style={[styles.box, { borderColor }]}>
        <TextInput
          ref={ref}
          aria-label={unit ? `${label}, ${unit}` : label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={maxScale}
          style={[styles.input, { color: theme.text }]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text aria-hidden variant="explanation" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    fontFamily,
    fontSize,
  },
  unit: { paddingHorizontal: SPACING.md },
});
