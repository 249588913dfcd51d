import { Badge } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';

export function ProBadge() {
  return <Badge icon="lock" label={useLocalizer().t('common.pro')} />;
}
