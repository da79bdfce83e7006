import { finished } from 'node:stream/promises';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';

const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  subscription_lapsed: 403,
  wrong_password: 403,
  too_many_projects: 403,
  too_many_invites: 403,
  not_found: 404,
  invite_invalid: 409,
  email_taken: 409,
  changed_meanwhile: 409,
  update_needed: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_CODE;

/** Throw one from a route to answer `{error, message}`. The message says what to do. */
export class HttpError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}

/** Why a project that was the caller's no longer is. */
export const GONE_CAUSES = ['removed', 'deleted'] as const;
export type GoneCause = (typeof GONE_CAUSES)[number];

/** The only answer on which a device may delete its copy of a project. */
export class ProjectGone extends HttpError {
  constructor(override readonly cause: GoneCause) {
    super(
      'not_found',
      cause === 'deleted' ? 'This project has been deleted.' : 'You are no longer a member of this project.',
    );
  }
}

export const invalidField = (field: string, advice: string): HttpError =>
  new HttpError('invalid_request', `${field} ${advice}`);

/** Error codes of SQLite, of the network and of PostgreSQL (classes 08, 53 and 57) that pass with time. */
const DATABASE_OUTAGE = /^(SQLITE_(FULL|IOERR|BUSY)|ECONN|EPIPE|(08|53|57)\w{3}$)/;
/** pg gives a broken connection no code. */
const CONNECTION_LOST = /^Connection terminated|is not queryable$|when trying to connect$/;

const UPLOAD_GRACE = 1_000;

export async function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const { status, headers, code, message } = error instanceof HttpError ? error : translate(error, request);
  // The route's pattern, not its address: an address can hold a code.
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const cause = error instanceof ProjectGone ? error.cause : undefined;
  if (request.raw.complete === false) await discardUpload(request, reply);
  await reply.code(status).headers(headers).type('application/json').send({ error: code, message, cause });
}

/** Hanging up on a sender in mid-upload gives it a broken pipe, or a proxy's 502, in place of our answer. */
async function discardUpload({ raw }: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.removeHeader('connection');
  await finished(raw.unpipe().resume(), { signal: AbortSignal.timeout(UPLOAD_GRACE) }).catch(() => {});
}

function translate(error: FastifyError & { sqliteCodeName?: string }, request: FastifyRequest): HttpError {
  const status = error.statusCode ?? 500;
  if (error.validation) return describe(error.validation[0], error.validationContext ?? 'body');
  if (status === 413) {
    return new HttpError('too_large', `Send at most ${request.routeOptions.bodyLimit} bytes in one request.`);
  }
  if (status < 500) return new HttpError('invalid_request', error.message);
  if (DATABASE_OUTAGE.test(error.sqliteCodeName ?? error.code) || CONNECTION_LOST.test(error.message)) {
    return new HttpError('unavailable', 'The database is out of reach or out of space. Try again later.');
  }
  return new HttpError('server_error', 'Something went wrong on the server. Try again later.');
}

function describe({ instancePath, keyword, params, message }: FastifySchemaValidationError, part: string): HttpError {
  const steps = [...instancePath.split('/'), params.missingProperty, params.additionalProperty];
  const field = steps.filter(Boolean).join('.') || part;
  if (keyword === 'required') return invalidField(field, 'is required.');
  if (keyword === 'enum')
    return invalidField(field, `must be one of: ${(params.allowedValues as string[]).join(', ')}.`);
  if (keyword === 'maxItems') return new HttpError('too_large', `Send at most ${params.limit} ${field} at a time.`);
  return invalidField(field, `${message}.`);
}
