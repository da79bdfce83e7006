import { expect, test } from 'vitest';
import { createProject, ok, PASSWORD } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { pageUrl } from '../testing/sign-in-page';

const FORM = { 'content-type': 'application/x-www-form-urlencoded' };
const ana = { displayName: 'Ana', email: 'ana@example.com', password: PASSWORD };

test.each([
  'ana@gmail,com',
  'ana@gmail',
  'ana@gmail..com',
  'ana@gmail.com.',
  'ana@.com',
  'ana@gmail.com;',
  'ana,ruiz@gmail.com',
  '<ana@gmail.com>',
  'mailto:ana@gmail.com',
])('%s makes no account, but one that has it still signs in', async (email) => {
  const { call, db, signUp } = await serverForTest();
  expect((await call('POST', '/auth/sign-up', { ...ana, email })).body.message).toMatch(/^email /);
  const page = await call('POST', `${pageUrl()}&prompt=create`, `${new URLSearchParams({ ...ana, email })}`, FORM);
  expect(page.body).toContain('Enter an email address');

  await db
    .updateTable('users')
    .set({ email })
    .where('id', '=', (await signUp()).id)
    .execute();
  await ok(call('POST', '/auth/sign-in', { email, password: PASSWORD }));
});

test.each(["o'neil+site@mail.example.co.uk", 'josé.peña@obra-norte.es', '王@例え.jp', 'राम@उदाहरण.भारत'])(
  '%s makes an account',
  async (email) => {
    const { signUp } = await serverForTest();
    expect((await signUp('Ana', email)).email).toBe(email);
  },
);

test('the form takes a pasted invite link, and tells the app which code was used', async () => {
  const { database, signUp } = await serverForTest();
  const owner = await signUp();
  const { id } = await createProject(owner);
  const { code } = await ok(owner.call('POST', `/projects/${id}/invites`, { role: 'viewer' }));
  const { call } = await serverForTest({ database, settings: { signUp: 'invite' } });
  const form = new URLSearchParams({ ...ana, invite: `Join us: https://plan.example.com/app/join#${code}` });
  const { status, headers } = await call('POST', `${pageUrl()}&prompt=create`, String(form), FORM);
  expect(status).toBe(303);
  expect(new URL(headers.location).hash).toBe(`#invite=${code}`);
});
