import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { subscriptionRoutes } from './accounts/subscription-routes';
import { requireAccessToken } from './auth/authenticate';
import { createGuessLimits } from './auth/guess-limits';
import { signInPageRoutes } from './auth/page/routes';
import { createPasswords } from './auth/passwords';
import { authRoutes } from './auth/routes';
import { MINUTE, type Clock } from './clock';
import type { Context, Routes } from './context';
import type { Db } from './db/tables';
import { sendError } from './http/errors';
import { healthRoutes } from './http/health';
import { registerOpenApi } from './http/openapi';
import { registerPlugins } from './http/plugins';
import { serveWebApp } from './http/web-app';
import { attachLive, type Live } from './live/live';
import { changeRoutes } from './plan/writing/change-routes';
import { readRoutes } from './plan/reading/read-routes';
import { inviteRoutes } from './projects/invite-routes';
import { memberRoutes } from './projects/member-routes';
import { projectRoutes } from './projects/routes';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyInstance {
    live: Live;
  }
}

export interface ServerOptions {
  db: Db;
  settings: Settings;
  clock?: Clock;
  bcryptCost?: number;
}

/** A route that takes more, such as a batch of changes, sets its own `bodyLimit`. */
const BODY_LIMIT = 64 * 1024;

const PUBLIC_ROUTES: Routes[] = [healthRoutes, authRoutes];
const SIGNED_IN_ROUTES: Routes[] = [
  accountRoutes,
  subscriptionRoutes,
  projectRoutes,
  inviteRoutes,
  memberRoutes,
  changeRoutes,
  readRoutes,
];

/** The whole server, not yet listening. Closing it leaves `db` open. */
export async function buildServer({ db, settings, clock = Date, bcryptCost }: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    // A request is logged by its route's pattern: addresses hold sign-in and invite codes.
    logger: {
      level: settings.logLevel,
      serializers: { req: ({ method, routeOptions, ip }) => ({ method, url: routeOptions.url, ip }) },
    },
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT,
    // A full batch over a poor link takes minutes; a connection that never finishes must not stay for ever.
    requestTimeout: 10 * MINUTE,
    // No coercion, which would read null as 0 or "". Query parameters are therefore always text.
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false } },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  await registerPlugins(app);
  await registerOpenApi(app);
  await serveWebApp(app, settings.webDir);

  const live = attachLive(app, { db, settings, clock });
  const context: Context = {
    db,
    settings,
    clock,
    live,
    passwords: createPasswords(bcryptCost),
    guesses: createGuessLimits(app),
  };
  app.decorate('live', live);

  // Each list has a scope of its own, so that only the sign-in page reads forms and only the last needs a token.
  for (const group of [PUBLIC_ROUTES, [signInPageRoutes], [requireAccessToken, ...SIGNED_IN_ROUTES]]) {
    app.register(async (scope) => {
      scope.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
      for (const routes of group) routes(scope.withTypeProvider(), context);
    });
  }
  return app;
}
