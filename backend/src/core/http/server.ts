import { UPLOAD_MAX_BYTES } from '@after-sales/contract';
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Settings } from '../config';
import { Refusal } from '../errors';
import { sendError } from './error-reply';
import { addSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const BODY_MAX_BYTES = 1024 * 1024;

/** The HTTP server with everything but the modules' routes. */
export async function createServer(settings: Settings): Promise<FastifyInstance> {
  const server = Fastify({
    // At this level requests are not logged, so no token or private link can be.
    logger: { level: 'warn' },
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: BODY_MAX_BYTES,
    frameworkErrors: sendError,
  });
  server.decorateRequest('actor', undefined);
  // The router validates with zod itself; Fastify's schemas only feed the OpenAPI document.
  server.setValidatorCompiler(() => () => true);
  server.setSerializerCompiler(() => (data) => JSON.stringify(data));
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) =>
    sendError(new Refusal('not_found'), request, reply)
  );

  // Many clients label a request as JSON even when it has no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => void parseJson(request, body || '{}', done)
  );

  addSecurityHeaders(server, settings);
  await server.register(formbody);
  await server.register(multipart, { limits: { fileSize: UPLOAD_MAX_BYTES, parts: 50 } });
  await server.register(websocket, { options: { maxPayload: 1024 } });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Machine After Sales Service', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await serveWebApp(server);
  server.addHook('onRoute', ({ url, config }) => {
    if (!config?.contract) throw new Error(`${url} has no entry in the contract`);
  });
  return server;
}
