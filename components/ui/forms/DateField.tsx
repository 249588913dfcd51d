import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Card, IconButton, RowContent, Stack } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/lib/store/selectors/app-selectors';
import type { CalendarDay } from '@/types/time';

import { FieldFrame } from './FieldFrame';

interface DateFieldProps {
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

export function DateField({ name, label, hint, isOptional }: DateFieldProps) {
  const { DatePicker } = useServices().systemUi;
  const { t, locale, formatDay } = useLocalizer();
  const today = useAppSelector(selectToday);
  const { field, fieldState } = useController<Record<string, CalendarDay | null>>({ name });
  const [isOpen, setIsOpen] = useState(false);
  const text = field.value ? formatDay(field.value) : t('form.chooseDate');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    field.onChange(null);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Stack direction="row" gap="sm">
        <Stack isFlexible>
          <Card aria-label={`${label}: ${text}`} aria-expanded={isOpen} onPress={togglePicker}>
            <RowContent icon="calendar" title={text} />
          </Card>
        </Stack>
        {isOptional && field.value !== null && (
          <IconButton icon="close" label={t('form.clearDate')} onPress={clearDate} />
        )}
      </Stack>
      {isOpen && (
        <DatePicker
          label={label}
          locale={locale}
          value={field.value ?? today}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
