import { LIMITS } from '@/constants/limits';
import { cleanText, composeAccents, isStorableText } from './text';

export const PASSWORD_MIN_LENGTH = 8;
/** bcrypt ignores everything past this, so a longer password would be weaker than it looks. */
export const PASSWORD_MAX_BYTES = 72;
const EMAIL_MAX_LENGTH = 254;

export const INVITE_CODE_LENGTH = 8;
/** With any spaces and hyphens. */
const TYPED_CODE_MAX_LENGTH = 200;
/** Without 0, O, 1, I and L: codes are read aloud and copied from other people's screens. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export type EmailProblem = 'emailInvalid';
export type PasswordProblem = 'passwordTooShort' | 'passwordTooLong' | 'passwordInvalid';
export type NameProblem = 'nameRequired' | 'nameTooLong' | 'nameInvalid';

export function normaliseEmail(typed: string): string {
  return cleanText(typed.toLowerCase());
}

/** Keyboards disagree on whether "ñ" is one code point or two. Spaces are part of a password. */
export function normalisePassword(typed: string): string {
  return composeAccents(typed);
}

export function normaliseInviteCode(typed: string): string {
  return typed
    .slice(0, TYPED_CODE_MAX_LENGTH)
    .normalize('NFKC')
    .replace(/[\s\u200b\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
}

export function isInviteCode(typed: string): boolean {
  const code = normaliseInviteCode(typed);
  return code.length === INVITE_CODE_LENGTH && [...code].every((letter) => INVITE_ALPHABET.includes(letter));
}

/** The two parts of an invite link, also in the middle of a pasted message. The first release put the code in the path. */
export function splitInviteLink(text: string): { address: string; code: string } | null {
  const link = /(?:^|[\s(<"“«])([^\s(<"“«]*)\/app\/join\/?[/#]([a-z\d-]+)/i.exec(text);
  return link && { address: link[1], code: link[2] };
}

/** Lenient, since it guards signing in, and accounts exist that `newEmailProblem` would refuse. */
export function emailProblem(typed: string): EmailProblem | null {
  const email = normaliseEmail(typed);
  const valid = email.length <= EMAIL_MAX_LENGTH && isStorableText(email) && /^[^\s@\p{C}]+@[^\s@\p{C}]+$/u.test(email);
  return valid ? null : 'emailInvalid';
}

const MAILBOX = /^[^.,;:<>()[\]\\"]+$/;
const DOMAIN_LABEL = /^[\p{L}\p{M}\p{N}-]+$/u;

/** Nobody can correct the address of an account, so a slip such as a comma for a dot must not make one. */
export function newEmailProblem(typed: string): EmailProblem | null {
  if (emailProblem(typed)) return 'emailInvalid';
  const [mailbox, domain] = normaliseEmail(typed)
    .split('@')
    .map((side) => side.split('.'));
  const valid =
    mailbox.every((part) => MAILBOX.test(part)) && domain.length > 1 && domain.every((part) => DOMAIN_LABEL.test(part));
  return valid ? null : 'emailInvalid';
}

export function passwordProblem(typed: string): PasswordProblem | null {
  const password = normalisePassword(typed);
  if (!isStorableText(password)) return 'passwordInvalid';
  if (new TextEncoder().encode(password).length > PASSWORD_MAX_BYTES) return 'passwordTooLong';
  return [...password].length < PASSWORD_MIN_LENGTH ? 'passwordTooShort' : null;
}

export function nameProblem(typed: string, maxLength: number = LIMITS.name): NameProblem | null {
  if (!isStorableText(typed)) return 'nameInvalid';
  const { length } = [...cleanText(typed)];
  if (length === 0) return 'nameRequired';
  return length > maxLength ? 'nameTooLong' : null;
}
