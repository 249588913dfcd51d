import type { Localizer } from '@/lib/i18n/localizer';
import type { ApiKey } from '@/types/consumption';

import { createFormSchema } from './form-schema';

const MAX_CREDENTIAL_LENGTH = 500;

export function createApiKeySchema(localizer: Localizer) {
  return createFormSchema<ApiKey, ApiKey>(localizer, ({ readRequiredText }) => ({
    clientId: readRequiredText('clientId', MAX_CREDENTIAL_LENGTH),
    clientSecret: readRequiredText('clientSecret', MAX_CREDENTIAL_LENGTH),
  }));
}
