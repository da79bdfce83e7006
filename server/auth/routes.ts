import type { FastifyReply } from 'fastify';
import { Type, type Static } from '@sinclair/typebox';
import { User } from '@/models/schemas/setup';
import { Text } from '@/models/schemas/values';
import { getUser } from '../accounts/users';
import type { Routes } from '../context';
import { HttpError, invalidField } from '../http/errors';
import { noContent } from '../http/schemas';
import { checkCredentials, signUp, type Credentials } from './credentials';
import { rememberAddress, rememberBrowser } from './known-devices';
import { isWebRedirect } from './redirects';
import { clearRefreshCookie, readRefreshCookie, requireOwnOrigin, setRefreshCookie } from './refresh-cookie';
import { endSession, refreshSession, startSession, type Tokens } from './sessions';
import { spendSignInCode, type CodeGrant } from './sign-in-codes';

const sessionSchema = Type.Object({ accessToken: Text, user: User, refreshToken: Type.Optional(Text) });
type SessionAnswer = Static<typeof sessionSchema>;

const sessionResponse = { 200: sessionSchema };
const refreshBody = Type.Object({
  refreshToken: Type.Optional(Type.String({ description: 'Left out by the web app, which has it in a cookie.' })),
});

export const authRoutes: Routes = (app, context) => {
  const { db, settings, clock, live } = context;

  /** For the web app, the refresh token goes where no script can read it. */
  async function answer(
    { userId, accessToken, refreshToken }: Tokens,
    reply: FastifyReply,
    onWeb: boolean = false,
  ): Promise<SessionAnswer> {
    const user = await getUser(db, userId);
    await rememberAddress(db, reply.request, userId, clock.now());
    if (!onWeb) return { accessToken, refreshToken, user };
    setRefreshCookie(reply, refreshToken);
    await rememberBrowser(db, reply, userId, clock.now());
    return { accessToken, user };
  }

  async function signInWithCode(grant: CodeGrant, reply: FastifyReply): Promise<SessionAnswer> {
    const onWeb = isWebRedirect(grant.redirectUri);
    if (onWeb) requireOwnOrigin(reply.request, settings);
    const userId = await spendSignInCode(db, grant, clock.now());
    if (!userId) throw new HttpError('unauthorized', 'This sign-in has expired or was already used. Sign in again.');
    return answer(await startSession(db, userId, clock.now()), reply, onWeb);
  }

  async function signInWithPassword(credentials: Credentials, reply: FastifyReply): Promise<SessionAnswer> {
    const userId = await checkCredentials(context, reply.request, credentials);
    if (!userId) throw new HttpError('unauthorized', 'Wrong email or password.');
    return answer(await startSession(db, userId, clock.now()), reply);
  }

  app.post(
    '/auth/sign-up',
    {
      schema: {
        summary: 'Create an account',
        security: [],
        body: Type.Object({
          email: Text,
          password: Text,
          displayName: Text,
          invite: Type.Optional(Type.String({ description: 'Needed, and spent, only where sign-up is by invite.' })),
        }),
        response: sessionResponse,
      },
    },
    async (request, reply) =>
      answer(await startSession(db, await signUp(context, request, request.body), clock.now()), reply),
  );

  app.post(
    '/auth/sign-in',
    {
      schema: {
        summary: 'Sign in with email and password, or with a code from the sign-in page',
        security: [],
        body: Type.Partial(
          Type.Object({ email: Text, password: Text, code: Text, codeVerifier: Text, redirectUri: Text }),
          {
            dependencies: { email: ['password'], code: ['codeVerifier', 'redirectUri'] },
          },
        ),
        response: sessionResponse,
      },
    },
    async (request, reply) => {
      const { email, password = '', code, codeVerifier = '', redirectUri = '' } = request.body;
      if (code !== undefined) return signInWithCode({ code, codeVerifier, redirectUri }, reply);
      if (email !== undefined) return signInWithPassword({ email, password }, reply);
      throw invalidField('email', 'and password, or code, codeVerifier and redirectUri, are required.');
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Trade a refresh token for new tokens',
        security: [],
        body: refreshBody,
        response: sessionResponse,
      },
    },
    async (request, reply) => {
      const fromBody = request.body.refreshToken;
      const token = fromBody ?? readRefreshCookie(request, settings);
      const tokens = token && (await refreshSession(db, token, clock.now()));
      if (!tokens) throw new HttpError('unauthorized', 'This session has ended. Sign in again.');
      return answer(tokens, reply, !fromBody);
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End a session', security: [], body: refreshBody, response: noContent } },
    async (request, reply) => {
      const fromBody = request.body.refreshToken;
      const token = fromBody ?? readRefreshCookie(request, settings);
      if (token) live.endSessions(await endSession(db, token));
      if (token && !fromBody) clearRefreshCookie(reply);
      return reply.code(204).send();
    },
  );
};
