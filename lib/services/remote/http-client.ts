import type { ZodType, ZodTypeDef } from 'zod/v3';

import { AppError, throwIfAborted } from '@/lib/core/errors';
import { SECOND_MS } from '@/lib/core/time/range';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
/** Several times the largest expected response, which is a month of quarter-hour prices. */
const MAX_BODY_BYTES = 8 * 1024 * 1024;

interface HttpRequest {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  query?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: string;
}

export type SendRequest = (url: string, request?: HttpRequest) => Promise<HttpResponse>;

async function readBody(response: Response): Promise<string> {
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let body = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_BODY_BYTES) {
      throw new AppError('invalid-response', `body exceeds ${MAX_BODY_BYTES} bytes`);
    }
    body += decoder.decode(chunk.value, { stream: true });
  }
  return body;
}

/** Creates the app's only HTTP function. It reaches only the origins of `allowedUrls`. */
export function createHttpClient(
  allowedUrls: readonly string[],
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SendRequest {
  const allowedOrigins = new Set(allowedUrls.map((url) => new URL(url).origin));

  return async (url, { query, signal, ...init } = {}) => {
    const { origin } = new URL(url);
    if (!allowedOrigins.has(origin)) {
      throw new AppError('unexpected', `origin ${origin} is not allowed`);
    }
    throwIfAborted(signal);

    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(
        query ? `${url}?${new URLSearchParams(query).toString()}` : url,
        {
          ...init,
          signal: controller.signal,
          credentials: 'omit',
          // A redirect could carry the request, and the key, to another host.
          redirect: 'error',
        },
      );
      return { status: response.status, headers: response.headers, body: await readBody(response) };
    } catch (error) {
      throwIfAborted(signal);
      if (error instanceof AppError) throw error;
      throw controller.signal.aborted
        ? new AppError('timeout', `${origin} did not respond within ${timeoutMs} ms`)
        : new AppError('network', `request to ${origin} failed`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
      // Releases the connection when the body was not read to its end.
      abortRequest();
    }
  };
}

export function parseJsonResponse<Body>(
  { status, body }: HttpResponse,
  schema: ZodType<Body, ZodTypeDef, unknown>,
): Body {
  if (status !== 200) throw new AppError('service-error', `status is ${status}, expected 200`);
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new AppError('invalid-response', 'body is not JSON of the expected shape');
  }
}
