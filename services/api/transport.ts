import { ApiError, type ApiRequest } from './types';

export interface Reply {
  status: number;
  text: string;
  /** The `Retry-After` header, in seconds. */
  retryAfter?: string;
}

/** Carries one request to one server. Resolves to whatever answered, with any status; rejects when nothing did. */
export type Transport = (request: ApiRequest, accessToken?: string) => Promise<Reply>;

export const unreachable = (): ApiError => new ApiError('unreachable');

export const hasCode = (error: unknown, code: string): boolean => error instanceof ApiError && error.code === code;

/** Every answer of our server is a JSON object, so anything else was cut off or came from somebody else. */
export function parseAnswer<Answer>(text: string): Answer {
  try {
    return JSON.parse(text) as Answer;
  } catch {
    throw unreachable();
  }
}

function errorBodyIn(text: string): { error: string; message: string; cause?: unknown } | undefined {
  try {
    const body = JSON.parse(text);
    return typeof body.error === 'string' && typeof body.message === 'string' ? body : undefined;
  } catch {
    return undefined;
  }
}

/** What a reverse proxy means when it answers with a page of its own. Any other status may be a Wi-Fi portal's. */
const PROXY_CODES: Record<number, string | undefined> = {
  400: 'invalid_request',
  413: 'too_large',
  429: 'rate_limited',
  500: 'server_error',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

function errorIn({ status, text, retryAfter }: Reply): ApiError {
  const body = errorBodyIn(text);
  const code = body?.error ?? PROXY_CODES[status];
  if (!code) return unreachable();
  return new ApiError(code, status, body?.message, (Number(retryAfter) || 0) * 1000, body?.cause);
}

/** Resolves to the text of our server's answer. A Wi-Fi portal's page is `unreachable`. */
export async function send(transport: Transport, request: ApiRequest, accessToken?: string): Promise<string> {
  const reply = await transport(request, accessToken).catch((error: unknown) => {
    // No network fails like this: it is a fault of our own.
    throw error instanceof TypeError ? error : unreachable();
  });
  if (reply.status >= 300) throw errorIn(reply);
  if (reply.status !== 204 && !reply.text.startsWith('{')) throw unreachable();
  return reply.text;
}
