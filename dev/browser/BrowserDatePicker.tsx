import type { DatePickerProps } from '@/lib/services/interfaces';

const INPUT_STYLE = {
  colorScheme: 'light dark',
  font: '17px sans-serif',
  minHeight: 44,
  padding: '0 16px',
  borderRadius: 12,
};

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      required
      min="2000-01-01"
      max="2099-12-31"
      aria-label={label}
      defaultValue={value}
      style={INPUT_STYLE}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
