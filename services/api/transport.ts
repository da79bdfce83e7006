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

function refusalIn({ status, text, retryAfter }: Reply): ApiError {
  // A reverse proxy refuses a large body with a page of its own. Waiting would not help there; sending less does.
  if (status === 413) return new ApiError('too_large', status);
  const body = parseAnswer<{ error?: unknown; message?: unknown } | null>(text);
  if (typeof body?.error !== 'string' || typeof body.message !== 'string') return unreachable();
  return new ApiError(body.error, status, body.message, (Number(retryAfter) || 0) * 1000);
}

/** Resolves to the text of our server's answer. A Wi-Fi portal's page is `unreachable`, whatever its status. */
export async function send(transport: Transport, request: ApiRequest, accessToken?: string): Promise<string> {
  const reply = await transport(request, accessToken).catch(() => Promise.reject(unreachable()));
  if (reply.status >= 300) throw refusalIn(reply);
  if (reply.status !== 204 && !reply.text.startsWith('{')) throw unreachable();
  return reply.text;
}
