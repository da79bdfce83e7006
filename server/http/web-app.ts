import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    prefix: '/app/',
    preCompressed: true,
    dotfiles: 'ignore',
    suppressWarning: true,
    setHeaders(reply, file) {
      reply.header('cache-control', NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
      // So that the server's bare address opens the app with no signal too.
      if (path.basename(file).startsWith('sw.js')) reply.header('service-worker-allowed', '/');
    },
  });

  for (const url of ['/', '/app']) app.get(url, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));

  // A page's address gets the app. A missing file must not, or a browser would cache the page as that script.
  app.setNotFoundHandler((request, reply) => {
    const [address] = request.url.split('?');
    const isPage = ['GET', 'HEAD'].includes(request.method) && address.startsWith('/app/') && !path.extname(address);
    if (isPage && existsSync(path.join(root, 'index.html'))) return reply.sendFile('index.html');
    throw new HttpError('not_found', isPage ? 'The web app is not built. Run npm start.' : 'Check the address.');
  });
}
