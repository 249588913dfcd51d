import type { ApiKey } from '@/types/consumption';

/** The only key that the fake grid operator accepts. */
export const TEST_KEY: ApiKey = { clientId: 'sample-client', clientSecret: 'sample-secret' };
