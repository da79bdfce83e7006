export interface ApiRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** From the server's root, such as `/projects`. */
  path: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
  /** Called with the bytes received so far. */
  onProgress?: (bytes: number) => void;
}

/**
 * Calls the server as one signed-in user, and refreshes the token once on a 401.
 * Resolves to the text of a 2xx answer, which may still be a Wi-Fi portal's page; rejects with an `ApiError`.
 */
export type Api = (request: ApiRequest) => Promise<string>;

export class ApiError extends Error {
  constructor(
    /** Our server's error code, or `unreachable` when no answer of its own came (no signal, a timeout, a portal). */
    readonly code: string,
    /** 0 when `unreachable`. */
    readonly status: number = 0,
    message: string = code,
    readonly retryAfterMs: number = 0,
    /** Beside `not_found`, when the server knows for certain: `removed` or `deleted`. */
    cause?: unknown,
  ) {
    super(message);
    this.cause = cause;
  }
}
