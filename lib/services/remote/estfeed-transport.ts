import { Mutex } from 'async-mutex';
import { z } from 'zod/v3';

import { AppError } from '@/lib/core/errors';
import { MINUTE_MS, SECOND_MS } from '@/lib/core/time/range';
import type { ApiKey } from '@/types/consumption';
import type { Instant } from '@/types/time';

import type { Clock } from '../interfaces';
import { parseJsonResponse, type HttpResponse, type SendRequest } from './http-client';

const REQUEST_INTERVAL_MS = 5 * SECOND_MS;
const MAX_RATE_LIMIT_RETRIES = 3;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;
const TOKEN_EXPIRY_MARGIN_MS = 20 * SECOND_MS;
const KEY_REJECTION_STATUSES = [400, 401, 403];

const tokenSchema = z.object({ access_token: z.string().min(1), expires_in: z.number() });

export interface EstfeedConfig {
  sendRequest: SendRequest;
  clock: Clock;
  tokenUrl: string;
  estfeedUrl: string;
}

/** The credentials and cancellation of one download. The token is not kept beyond it. */
export interface EstfeedCaller {
  key: ApiKey;
  signal: AbortSignal | undefined;
  token: { value: string; expiresAt: Instant } | null;
}

/** `Retry-After` is a number of seconds or an HTTP date. Returns 0 when it is absent. */
function parseRetryAfterMs(response: HttpResponse, now: Instant): number {
  const header = response.headers.get('retry-after') ?? '0';
  return /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now || 0;
}

/** Returns a function that sends authorised Estfeed requests within the API's rate limit. */
export function createEstfeedTransport({
  sendRequest,
  clock,
  tokenUrl,
  estfeedUrl,
}: EstfeedConfig) {
  const requestLock = new Mutex();
  let nextRequestAt = 0;

  async function requestToken({ key, signal }: EstfeedCaller) {
    const form = {
      grant_type: 'client_credentials',
      client_id: key.clientId,
      client_secret: key.clientSecret,
    };
    const response = await sendRequest(tokenUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(form).toString(),
      signal,
    });
    if (KEY_REJECTION_STATUSES.includes(response.status)) {
      throw new AppError('key-rejected', `token endpoint returned status ${response.status}`);
    }
    const body = parseJsonResponse(response, tokenSchema);
    const expiresAt = clock.getTime() + body.expires_in * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS;
    return { value: body.access_token, expiresAt };
  }

  async function sendThrottled(caller: EstfeedCaller, path: string, query: Record<string, string>) {
    const waitMs = Math.min(nextRequestAt - clock.getTime(), REQUEST_INTERVAL_MS);
    if (waitMs > 0) await clock.sleep(waitMs, caller.signal);
    if (!caller.token || caller.token.expiresAt <= clock.getTime()) {
      caller.token = await requestToken(caller);
    }
    // `no-store` keeps readings out of the system's HTTP cache, which deleting all data does not reach.
    const headers = { Authorization: `Bearer ${caller.token.value}`, 'Cache-Control': 'no-store' };
    try {
      return await sendRequest(`${estfeedUrl}/${path}`, { query, headers, signal: caller.signal });
    } finally {
      nextRequestAt = clock.getTime() + REQUEST_INTERVAL_MS;
    }
  }

  return async function sendAuthorized(
    caller: EstfeedCaller,
    path: string,
    query: Record<string, string>,
  ) {
    let hasRenewedToken = false;
    let rateLimitRetryCount = 0;
    for (;;) {
      const response = await requestLock.runExclusive(() => sendThrottled(caller, path, query));
      if (response.status === 401 && !hasRenewedToken) {
        hasRenewedToken = true;
        caller.token = null;
      } else if (response.status === 401 || response.status === 403) {
        throw new AppError('key-rejected', `${path} returned status ${response.status}`);
      } else if (response.status === 429) {
        const delayMs = parseRetryAfterMs(response, clock.getTime());
        rateLimitRetryCount++;
        if (rateLimitRetryCount > MAX_RATE_LIMIT_RETRIES || delayMs > MAX_RETRY_DELAY_MS) {
          throw new AppError(
            'rate-limited',
            `${path} returned status 429 on attempt ${rateLimitRetryCount}`,
          );
        }
        if (delayMs > 0) await clock.sleep(delayMs, caller.signal);
      } else {
        return response;
      }
    }
  };
}
