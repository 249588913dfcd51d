import { useController } from 'react-hook-form';

import { SwitchRow } from '@/components/design';

interface SwitchFieldProps {
  name: string;
  title: string;
  subtitle?: string;
}

export function SwitchField({ name, ...row }: SwitchFieldProps) {
  const { field } = useController<Record<string, boolean>>({ name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}
