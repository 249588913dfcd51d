import { Banner } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { ErrorCode } from '@/lib/core/errors';

interface ErrorBannerProps {
  errorCode: ErrorCode | null;
  title?: string;
  onRetry?(): void;
}

export function ErrorBanner({ errorCode, title, onRetry }: ErrorBannerProps) {
  const { t } = useLocalizer();
  if (!errorCode) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return (
    <Banner
      tone={onRetry ? 'warning' : 'danger'}
      title={title}
      message={t(`errors.${errorCode}`)}
      action={action}
    />
  );
}
