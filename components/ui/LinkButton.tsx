import { Button } from '@/components/design';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';

import { ErrorBanner } from './ErrorBanner';

interface LinkButtonProps {
  label: string;
  url: string;
  variant?: 'outlined' | 'muted';
}

export function LinkButton({ label, url, variant = 'outlined' }: LinkButtonProps) {
  const { systemUi } = useServices();
  const { runTask, errorCode } = useTask();
  return (
    <>
      <Button
        variant={variant}
        icon="externalLink"
        label={label}
        onPress={() => runTask(() => systemUi.openUrl(url))}
      />
      <ErrorBanner errorCode={errorCode} />
    </>
  );
}
