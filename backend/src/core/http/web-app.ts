import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webAppDir } from '../../paths';
import { Refusal } from '../errors';

/** Serves the exported Expo app under /app/. */
export async function serveWebApp(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
  });
  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app']) server.get(path, hidden, (_, reply) => reply.redirect('/app/'));
  server.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw new Refusal('not_found');
    const isScreen = !/\.\w+$/.test(path);
    const nameHoldsHash = /[0-9a-f]{32}/.test(path);
    return isScreen
      ? reply.sendFile('index.html', webAppDir)
      : reply.sendFile(path, webAppDir, nameHoldsHash ? { maxAge: '1y', immutable: true } : {});
  });
}
