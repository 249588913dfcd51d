import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/ui/forms/FormScreen';
import { TextField } from '@/components/ui/forms/TextField';
import { PortalSteps } from '@/components/ui/import/PortalSteps';
import { useLocalizer } from '@/hooks/use-localizer';
import { createApiKeySchema } from '@/lib/forms/api-key-form';
import { replaceApiKey } from '@/lib/store/thunks/api-key-thunks';

export function ApiKeyScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useForm({
    resolver: zodResolver(createApiKeySchema(localizer)),
    defaultValues: { clientId: '', clientSecret: '' },
  });
  return (
    <FormScreen title={t('apiKey.title')} form={form} createSaveThunk={replaceApiKey}>
      <PortalSteps route="key" />
      <TextField name="clientId" label={t('apiKey.clientId')} autoCapitalize="none" />
      <TextField
        name="clientSecret"
        label={t('apiKey.clientSecret')}
        hint={t('apiKey.storageHint')}
        autoCapitalize="none"
        secureTextEntry
      />
    </FormScreen>
  );
}
