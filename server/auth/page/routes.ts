import { createHash } from 'node:crypto';
import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Type, type Static } from '@sinclair/typebox';
import { normaliseInviteCode, splitInviteLink } from '@/models/account';
import { OneOf, Text } from '@/models/schemas/values';
import type { Routes } from '../../context';
import { rememberBrowser } from '../known-devices';
import { isAllowedRedirect, isWebRedirect } from '../redirects';
import { issueSignInCode } from '../sign-in-codes';
import { renderBadLink, renderForm, type Field, type Problems } from './render';
import { SCRIPT } from './script';
import { STYLE } from './style';
import { submitForm, type Values } from './submit';
import { pickLanguage, type Language } from './texts';

const querystring = Type.Object({
  client_id: OneOf(['weekboard']),
  response_type: OneOf(['code']),
  redirect_uri: Text,
  code_challenge: Type.String({ pattern: '^[A-Za-z0-9_-]{43}$' }),
  code_challenge_method: OneOf(['S256']),
  state: Type.Optional(Text),
  ui_locales: Type.Optional(Text),
  prompt: Type.Optional(Type.String({ description: '`create` opens "Create account".' })),
});
type PageRequest = FastifyRequest<{ Querystring: Static<typeof querystring> }>;

const sourceOf = (code: string): string => `'sha256-${createHash('sha256').update(code).digest('base64')}'`;
const SOURCES = `style-src ${sourceOf(STYLE)}; script-src ${sourceOf(SCRIPT)}`;

/** The authorization endpoint of OAuth's code flow with PKCE. */
export const signInPageRoutes: Routes = (app, context) => {
  const { db, settings, clock } = context;
  app.register(formbody);

  async function refuseBadLink(request: PageRequest, reply: FastifyReply): Promise<FastifyReply | undefined> {
    if (!request.validationError && isAllowedRedirect(request.query.redirect_uri, request, settings)) return undefined;
    return sendPage(reply.code(400), renderBadLink(languageOf(request)));
  }

  function sendForm(
    request: PageRequest,
    reply: FastifyReply,
    values: Partial<Values>,
    problems: Problems,
  ): FastifyReply {
    const { prompt, ...query } = request.query;
    const creating = prompt === 'create';
    const fields: Field[] = creating ? ['displayName', 'email', 'password'] : ['email', 'password'];
    const needsInvite = settings.signUp === 'invite';
    if (creating && needsInvite) fields.push('invite');
    const otherUrl = `?${new URLSearchParams(creating ? query : { ...query, prompt: 'create' })}`;
    const html = renderForm({
      language: languageOf(request),
      creating,
      fields,
      values,
      problems,
      otherUrl,
      needsInvite,
    });
    return sendPage(reply, html, query.redirect_uri);
  }

  const shared = { attachValidation: true, preHandler: refuseBadLink };
  const page = { description: 'The page.', content: { 'text/html': { schema: Text } } };

  app.get(
    '/auth/authorize',
    { ...shared, schema: { summary: 'Show the sign-in page', security: [], querystring, response: { 200: page } } },
    async (request, reply) => sendForm(request, reply, {}, {}),
  );

  app.post(
    '/auth/authorize',
    {
      ...shared,
      schema: {
        hide: true,
        querystring,
        body: Type.Partial(Type.Object({ displayName: Text, email: Text, password: Text, invite: Text })),
      },
    },
    async (request, reply) => {
      const { redirect_uri: redirectUri, code_challenge: challenge, state, prompt } = request.query;
      const values = { displayName: '', email: '', password: '', invite: '', ...request.body };
      const invite = normaliseInviteCode(splitInviteLink(values.invite)?.code ?? values.invite);
      const result = await submitForm(context, request, { ...values, invite }, prompt === 'create');
      if (typeof result !== 'string') {
        return sendForm(request, reply.code(result.status).headers(result.headers ?? {}), values, result.problems);
      }
      await rememberBrowser(db, reply, result, clock.now());
      const target = new URL(redirectUri);
      target.searchParams.set(
        'code',
        await issueSignInCode(db, { userId: result, challenge, redirectUri }, clock.now()),
      );
      if (state !== undefined) target.searchParams.set('state', state);
      // It may be another code than that of the link with which the visit began.
      if (invite) target.hash = String(new URLSearchParams({ invite }));
      return reply.redirect(target.href, 303);
    },
  );
};

function languageOf({ query, headers }: PageRequest): Language {
  return pickLanguage(`${query.ui_locales ?? ''} ${headers['accept-language'] ?? ''}`);
}

function sendPage(reply: FastifyReply, html: string, redirectUri?: string): FastifyReply {
  // Browsers apply form-action to the redirect that follows the form, too.
  const target = redirectUri ? new URL(redirectUri)[isWebRedirect(redirectUri) ? 'origin' : 'protocol'] : '';
  const policy = `default-src 'none'; ${SOURCES}; img-src 'self'; base-uri 'none'; frame-ancestors 'none'; form-action 'self' ${target}`;
  return reply.header('content-security-policy', policy).type('text/html; charset=utf-8').send(html);
}
