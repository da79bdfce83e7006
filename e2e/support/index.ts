import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { seedProject, type TestProject } from './project';
import { Server } from './server';
import { signUp, type TestUser } from './user';

export { expect };
export { INSECURE_HOST, launchOptions } from './browser';
export { expectAccessible, openTab, signIn, toast, waitUntilInstalled } from './pages';
export { type ActivitySeed, seedProject, type TestProject } from './project';
export { Server } from './server';
export { signUp, type TestUser } from './user';

interface Fixtures {
  /** This worker's server. A test may stop it: the next test finds it running again. */
  server: Server;
  /** A subscriber with no projects yet. */
  planner: TestUser;
  /** The planner's project: Concrete and Electrical, Level 1 and Level 2, the code 03-100, no activities. */
  project: TestProject;
  /** A page in another browser profile, with storage and cookies of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors of every page. Any fails the test. */
  pageErrors: string[];
}

const collectErrors = (context: BrowserContext, errors: string[]) =>
  context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));

export const test = base.extend<Fixtures, { workerServer: Server }>({
  workerServer: [
    async ({}, provide) => {
      const server = await Server.launch();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, provide) => {
    await workerServer.start();
    await provide(workerServer);
  },
  baseURL: ({ server }, provide) => provide(server.url),
  planner: async ({ server }, provide) => provide(await signUp(server.url, 'Maria Reyes', { subscribed: true })),
  project: async ({ planner }, provide) => provide(await seedProject(planner)),
  pageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  context: ({ context, pageErrors }, provide) => provide(collectErrors(context, pageErrors)),
  newDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = collectErrors(await browser.newContext(options), pageErrors);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
