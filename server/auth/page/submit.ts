import type { FastifyRequest } from 'fastify';
import { emailProblem, nameProblem, newEmailProblem, passwordProblem } from '@/models/account';
import type { Context } from '../../context';
import { HttpError, type ErrorCode } from '../../http/errors';
import { checkCredentials, signUp } from '../credentials';
import type { Field, Problems } from './render';

export type Values = Record<Field, string>;
export interface FormError {
  status: number;
  problems: Problems;
  headers?: Record<string, string>;
}

const PROBLEMS_BY_ERROR: Partial<Record<ErrorCode, Problems>> = {
  email_taken: { email: 'emailTaken' },
  forbidden: { invite: 'inviteHint' },
  invite_invalid: { invite: 'inviteInvalid' },
  rate_limited: { form: 'tooManyAttempts' },
};

/** Resolves to the user's id, or to what the form should say. */
export async function submitForm(
  context: Context,
  request: FastifyRequest,
  values: Values,
  creating: boolean,
): Promise<string | FormError> {
  const problems: Problems = { email: (creating ? newEmailProblem : emailProblem)(values.email) ?? undefined };
  if (creating) {
    problems.displayName = nameProblem(values.displayName) ?? undefined;
    problems.password = passwordProblem(values.password) ?? undefined;
  }
  if (Object.values(problems).some(Boolean)) return { status: 400, problems };

  try {
    const userId = await (creating ? signUp : checkCredentials)(context, request, values);
    return userId ?? { status: 401, problems: { form: 'wrongCredentials' } };
  } catch (error) {
    const known = error instanceof HttpError && PROBLEMS_BY_ERROR[error.code];
    if (known) return { status: error.status, problems: known, headers: error.headers };
    request.log.error({ err: error }, 'The sign-in page failed');
    return { status: 500, problems: { form: 'serverFault' } };
  }
}
