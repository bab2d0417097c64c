import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../config';

const SELF = "'self'";

export function addSecurityHeaders(server: FastifyInstance, settings: Settings): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR decoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Photos and PDFs are fetched with the sign-in token and shown from memory.
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        frameSrc: [SELF, 'blob:'],
        objectSrc: ['blob:'],
        workerSrc: [SELF, 'blob:'],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });
  server.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done())
  );
}
