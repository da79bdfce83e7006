import { expect, test } from 'vitest';
import {
  emailProblem,
  isInviteCode,
  nameProblem,
  normaliseEmail,
  normaliseInviteCode,
  passwordProblem,
} from './account';

test('an email address ignores case, outer spaces and how its accents were composed', () => {
  expect(normaliseEmail('  JOSE\u0301@Example.COM\n')).toBe('josé@example.com');
  expect(emailProblem(' 王@例え.jp ')).toBeNull();
});

test.each(['', 'ana', 'ana@', 'a b@example.com', 'a@b@c', 'a\0@example.com', `${'a'.repeat(250)}@b.es`.repeat(2)])(
  '%j is not an email address',
  (typed) => expect(emailProblem(typed)).toBe('emailInvalid'),
);

test.each([
  ['1234567', 'passwordTooShort'],
  ['🔨'.repeat(4), 'passwordTooShort'],
  ['a'.repeat(72), null],
  ['a'.repeat(73), 'passwordTooLong'],
  ['n\u0303'.repeat(36), null],
  ['ñ'.repeat(37), 'passwordTooLong'],
  ['password\ud83d', 'passwordInvalid'],
])('the password %j gives %s', (typed, problem) => expect(passwordProblem(typed)).toBe(problem));

test.each([
  ['  ', 'nameRequired'],
  [` ${'🔨'.repeat(80)} `, null],
  ['a'.repeat(81), 'nameTooLong'],
  ['a\0', 'nameInvalid'],
])('the name %j gives %s', (typed, problem) => expect(nameProblem(typed)).toBe(problem));

test.each(['abcd-2345', ' AB CD 23 45 ', 'abcd–2345', 'ａｂｃｄ２３４５'])('%j is an invite code', (typed) => {
  expect(normaliseInviteCode(typed)).toBe('ABCD2345');
  expect(isInviteCode(typed)).toBe(true);
});

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD2340'])('%j is not an invite code', (typed) =>
  expect(isInviteCode(typed)).toBe(false),
);
