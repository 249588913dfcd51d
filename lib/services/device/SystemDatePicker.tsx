import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { fromDeviceDate, toDeviceDate } from '@/lib/core/time/calendar-day';

import type { DatePickerProps } from '../interfaces';

/** An inline calendar on iOS. On Android it is a dialog, which closes once a day is chosen. */
export function SystemDatePicker({ label, value, locale, onChange, onClose }: DatePickerProps) {
  const isInline = Platform.OS === 'ios';
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={isInline ? 'inline' : 'default'}
      locale={locale}
      value={toDeviceDate(value)}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (!isInline) onClose();
        onChange(fromDeviceDate(date));
      }}
    />
  );
}
