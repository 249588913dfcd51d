import { z } from 'zod/v3';

import type { Endpoints } from '@/constants/endpoints';

import type { Clock, RemoteServices } from '../interfaces';
import { parseCatalogue } from './catalogue-parser';
import { createPriceClient } from './elering-prices';
import { createConsumptionClient } from './estfeed-consumption';
import { createHttpClient, parseJsonResponse } from './http-client';

export function createRemoteServices(
  endpoints: Endpoints,
  clock: Clock,
  timeoutMs?: number,
): RemoteServices {
  const { pricesUrl, tokenUrl, estfeedUrl, catalogueUrl } = endpoints;
  const sendRequest = createHttpClient(Object.values(endpoints), timeoutMs);
  return {
    gridOperator: {
      ...createPriceClient(sendRequest, pricesUrl),
      ...createConsumptionClient({ sendRequest, clock, tokenUrl, estfeedUrl }),
    },
    catalogueSource: {
      async getCatalogue() {
        return parseCatalogue(parseJsonResponse(await sendRequest(catalogueUrl), z.unknown()));
      },
    },
  };
}
