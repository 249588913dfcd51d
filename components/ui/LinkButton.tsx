import { Button } from '@/components/design';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import type { BrowserKind } from '@/lib/services/interfaces';

import { ErrorBanner } from './ErrorBanner';

interface LinkButtonProps {
  label: string;
  url: string;
  browser?: BrowserKind;
  variant?: 'outlined' | 'muted';
}

export function LinkButton({
  label,
  url,
  browser = 'in-app',
  variant = 'outlined',
}: LinkButtonProps) {
  const { systemUi } = useServices();
  const { runTask, errorCode } = useTask();
  return (
    <>
      <Button
        variant={variant}
        icon="externalLink"
        label={label}
        onPress={() => runTask(() => systemUi.openUrl(url, browser))}
      />
      <ErrorBanner errorCode={errorCode} />
    </>
  );
}
