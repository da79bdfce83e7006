import { LIMITS } from '@/constants/limits';
import {
  nameProblem,
  newEmailProblem,
  PASSWORD_MAX_BYTES,
  PASSWORD_MIN_LENGTH,
  passwordProblem,
} from '@/models/account';
import { invalidField } from './errors';

/** The rules that the forms apply, with the API's words for them. */
const UNSTORABLE = 'has a character that cannot be saved.';

export function checkName(field: string, name: string, maxLength: number = LIMITS.name): void {
  const problem = nameProblem(name, maxLength);
  if (problem)
    throw invalidField(field, problem === 'nameInvalid' ? UNSTORABLE : `must have 1 to ${maxLength} characters.`);
}

export function checkEmail(field: string, email: string): void {
  if (newEmailProblem(email)) throw invalidField(field, 'must be an address like name@example.com.');
}

export function checkPassword(field: string, password: string): void {
  const problem = passwordProblem(password);
  const length = `must have at least ${PASSWORD_MIN_LENGTH} characters and at most ${PASSWORD_MAX_BYTES} bytes.`;
  if (problem) throw invalidField(field, problem === 'passwordInvalid' ? UNSTORABLE : length);
}
