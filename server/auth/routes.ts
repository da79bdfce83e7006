import type { FastifyReply } from 'fastify';
import type { User } from '@/models/types';
import { getUser, type NewAccount } from '../accounts/users';
import type { Routes } from '../context';
import { HttpError, invalidField } from '../http/errors';
import { noContent, object, text, userSchema } from '../http/schemas';
import { checkCredentials, signUp, type Credentials } from './credentials';
import { rememberAddress, rememberBrowser } from './known-devices';
import { isWebRedirect } from './redirects';
import { clearRefreshCookie, readRefreshCookie, requireOwnOrigin, setRefreshCookie } from './refresh-cookie';
import { endSession, refreshSession, startSession, type Tokens } from './sessions';
import { spendSignInCode, type CodeGrant } from './sign-in-codes';

interface SessionAnswer {
  accessToken: string;
  refreshToken?: string;
  user: User;
}
type WithRefreshToken = { Body: { refreshToken?: string } };

const sessionResponse = { 200: object({ accessToken: text, user: userSchema }, { refreshToken: text }) };
const refreshBody = object(
  {},
  { refreshToken: { ...text, description: 'Left out by the web app, which has it in a cookie.' } },
);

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

  app.post<{ Body: NewAccount & { invite?: string } }>(
    '/auth/sign-up',
    {
      schema: {
        summary: 'Create an account',
        security: [],
        body: object(
          { email: text, password: text, displayName: text },
          { invite: { ...text, description: 'Needed, and spent, only where sign-up is by invite.' } },
        ),
        response: sessionResponse,
      },
    },
    async (request, reply) =>
      answer(await startSession(db, await signUp(context, request, request.body), clock.now()), reply),
  );

  app.post<{ Body: Partial<Credentials & CodeGrant> }>(
    '/auth/sign-in',
    {
      schema: {
        summary: 'Sign in with email and password, or with a code from the sign-in page',
        security: [],
        body: {
          ...object({}, { email: text, password: text, code: text, codeVerifier: text, redirectUri: text }),
          dependencies: { email: ['password'], code: ['codeVerifier', 'redirectUri'] },
        },
        response: sessionResponse,
      },
    },
    async (request, reply) => {
      if (request.body.code !== undefined) return signInWithCode(request.body as CodeGrant, reply);
      if (request.body.email !== undefined) return signInWithPassword(request.body as Credentials, reply);
      throw invalidField('email', 'and password, or code, codeVerifier and redirectUri, are required.');
    },
  );

  app.post<WithRefreshToken>(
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

  app.post<WithRefreshToken>(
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
